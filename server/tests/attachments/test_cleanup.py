import time_machine

from emcee_server.account_data.closure import close_account
from emcee_server.account_data.erasure import erase_account
from emcee_server.attachments.cleanup import UNCOMMITTED_LIFETIME, UNSENT_LIFETIME
from emcee_server.attachments.processing import process_upload
from emcee_server.attachments.service import save_attachment_files
from emcee_server.clock import get_current_time
from tests.support.attachments import encode_image, list_stored_files, send_file, upload_file
from tests.support.clients import ApiClient
from tests.support.jobs import run_due_jobs, run_in_worker_context, run_periodic_task


def run_sweep():
    run_periodic_task("attachments.sweep")
    run_due_jobs()


def test_deleting_a_message_deletes_its_files(chat, sam, tmp_path):
    message = send_file(chat, sam, encode_image())

    response = ApiClient(sam).delete(f"/chats/{chat.id}/messages/{message['id']}")
    run_due_jobs()

    assert response.json["attachment"] is None
    assert list_stored_files(tmp_path) == []


def test_deleting_a_chat_deletes_its_files(chat, sam, tmp_path):
    send_file(chat, sam, encode_image())

    ApiClient(sam).delete(f"/chats/{chat.id}")
    run_sweep()

    assert list_stored_files(tmp_path) == []


def test_erasing_an_account_deletes_only_its_files(chat, sam, noor, tmp_path):
    send_file(chat, sam, b"from Sam")
    send_file(chat, noor, b"from Noor")
    close_account(noor.id)

    run_in_worker_context(erase_account, noor.id)
    run_due_jobs()

    assert [path.read_bytes() for path in list_stored_files(tmp_path)] == [b"from Sam"]


def test_sweep_deletes_only_expired_unsent_uploads(chat, sam, tmp_path):
    send_file(chat, sam, b"sent")
    upload_file(chat, sam, b"expired")

    with time_machine.travel(get_current_time() + UNSENT_LIFETIME):
        upload_file(chat, sam, b"recent")
        run_sweep()

    assert {path.read_bytes() for path in list_stored_files(tmp_path)} == {b"sent", b"recent"}


def test_file_whose_row_was_never_committed_is_deleted(chat, sam, tmp_path):
    send_file(chat, sam, b"committed")
    source_path = tmp_path / "upload"
    source_path.write_bytes(b"uncommitted")
    run_in_worker_context(save_attachment_files, process_upload(source_path), chat.id, "notes")

    with time_machine.travel(get_current_time() + UNCOMMITTED_LIFETIME):
        run_due_jobs()

    assert [path.read_bytes() for path in list_stored_files(tmp_path)] == [b"committed"]
