from concurrent.futures import ThreadPoolExecutor

from emcee_server.chats import members
from emcee_server.chats.locking import lock_chat
from emcee_server.database import db
from tests.chats.locks import commit_when_blocked
from tests.factories import create_chat


def test_lock_sees_a_removal_committed_while_it_waited(app, sam, noor):
    chat_id = create_chat(sam, noor).id
    members.remove_member(chat_id, sam.id, noor.id)
    db.session.flush()

    def read_member_ids():
        with app.app_context():
            return lock_chat(chat_id).member_ids

    with ThreadPoolExecutor() as executor:
        member_ids = executor.submit(read_member_ids)
        commit_when_blocked(member_ids)

    assert member_ids.result() == [sam.id]
