import time
from io import BytesIO
from unittest.mock import Mock

import gevent
import pytest

from emcee_server.attachments.store import DiskAttachmentStore
from emcee_server.attachments.threads import run_in_thread
from tests.support.attachments import list_stored_files


@pytest.fixture
def store(tmp_path):
    return DiskAttachmentStore(tmp_path / "attachments")


def test_failed_write_leaves_no_file(store, tmp_path):
    content = Mock(read=Mock(side_effect=[b"start", OSError("Read failed")]))

    with pytest.raises(OSError, match="Read failed"):
        store.save_file("abc", content)

    assert list_stored_files(tmp_path) == []


@pytest.mark.parametrize("key", ["", "../abc", "abc/def", "abc\n"])
def test_key_that_is_not_a_plain_name_is_refused(store, key):
    with pytest.raises(ValueError, match="does not match"):
        store.save_file(key, BytesIO(b"content"))


def test_other_greenlets_run_during_run_in_thread():
    greenlet = gevent.spawn(lambda: None)

    def wait_for_greenlet():
        deadline = time.monotonic() + 10
        while not greenlet.ready() and time.monotonic() < deadline:
            time.sleep(0.001)
        return greenlet.ready()

    assert run_in_thread(wait_for_greenlet)
