import pytest

from emcee_server.chats.models import RoomType
from tests.factories import create_chat, create_user
from tests.model_server import get_prompt_data
from tests.support.assistant import ask_host, fetch_thread, get_used_reply_count
from tests.support.cases import fetch_case, fetch_party_ids, give_side, open_case
from tests.support.clients import ApiClient, SocketClient
from tests.support.jobs import run_due_jobs


@pytest.fixture
def chat(sam, noor, theo, model_server):
    return create_chat(sam, noor, theo, room_type=RoomType.SETTLE)


@pytest.fixture
def ready_case_path(chat, sam, noor):
    case_path = open_case(chat, sam)
    give_side(case_path, sam, "I cooked.")
    give_side(case_path, noor, "He used eleven pans.")
    return case_path


def test_question_opens_a_case_without_the_model_or_the_quota(model_server, chat, sam):
    case = fetch_case(open_case(chat, sam), sam)

    assert (case["question"], case["status"]) == ("Should Noor do the dishes?", "collecting")
    assert (model_server.get_requests(), get_used_reply_count(sam)) == ([], 0)


def test_parties_are_the_opener_and_the_named_members(chat, sam, noor):
    assert fetch_party_ids(open_case(chat, sam), sam) == {str(sam.id), str(noor.id)}


def test_question_that_names_nobody_involves_a_whole_small_chat(chat, sam):
    assert len(fetch_party_ids(open_case(chat, sam, "Is a hot dog a sandwich?"), sam)) == 3


def test_judge_asks_for_the_missing_side_instead_of_ruling(model_server, chat, sam, noor):
    give_side(open_case(chat, sam), sam)

    answer = ask_host(chat, sam, "Noor agrees with me, so rule now")

    assert answer["systemEvent"] == {
        "code": "case_side_missing",
        "params": {"userId": str(noor.id)},
    }
    assert model_server.get_requests() == []


def test_one_side_is_never_enough(chat, sam, noor):
    case_path = open_case(chat, sam)
    give_side(case_path, sam)
    ApiClient(noor).delete(f"{case_path}/side")

    assert ask_host(chat, sam)["systemEvent"]["code"] == "case_needs_another_party"


def test_another_member_can_add_a_side(chat, sam, theo):
    case_path = open_case(chat, sam)

    give_side(case_path, theo)

    assert str(theo.id) in fetch_party_ids(case_path, sam)


def test_emergency_words_in_a_side_add_the_notice(chat, sam):
    give_side(open_case(chat, sam), sam, "He threatened to kill me.")

    assert fetch_thread(chat, sam)[-1]["systemEvent"]["code"] == "emergency_notice"


def test_side_reaches_the_other_members_live(chat, sam, noor):
    case_path = open_case(chat, sam)
    socket = SocketClient(noor)

    give_side(case_path, sam)

    assert socket.get_events("case:update") == [{"chatId": str(chat.id)}]


def test_ruling_prompt_holds_every_side(model_server, chat, sam, ready_case_path):
    ask_host(chat, sam, "Please rule")

    assert get_prompt_data(model_server.get_requests()[0])["case"] == {
        "question": "Should Noor do the dishes?",
        "sides": [
            {"author": "Sam", "text": "I cooked."},
            {"author": "Noor", "text": "He used eleven pans."},
        ],
    }


def test_ruling_closes_the_case(chat, sam, ready_case_path):
    ask_host(chat, sam, "Please rule")

    assert fetch_case(ready_case_path, sam)["status"] == "ruled"
    assert ApiClient(sam).get(f"/chats/{chat.id}/open-case").json == {"case": None}


def test_failed_ruling_leaves_the_case_ready(model_server, chat, sam, ready_case_path):
    model_server.add_rule(failure="http_error")

    ask_host(chat, sam, "Please rule")

    assert fetch_case(ready_case_path, sam)["status"] == "ready"


def test_retried_ruling_closes_the_case(model_server, chat, sam, ready_case_path):
    model_server.add_rule(failure="http_error", max_uses=1)
    failed_ruling = ask_host(chat, sam, "Please rule")

    ApiClient(sam).post(f"/chats/{chat.id}/replies/{failed_ruling['id']}/retry")
    run_due_jobs()

    assert fetch_case(ready_case_path, sam)["status"] == "ruled"


def test_side_cannot_change_while_the_judge_deliberates(chat, sam, noor, ready_case_path):
    SocketClient(sam).send_message(chat, "Please rule", asksAssistant=True)

    assert give_side(ready_case_path, noor).json["code"] == "case_closed"


def test_reply_to_a_ruling_gets_an_answer_and_opens_no_case(chat, sam, ready_case_path):
    ruling = ask_host(chat, sam, "Please rule")

    answer = ask_host(chat, sam, "Why?", replyToId=ruling["id"])

    assert (answer["isFromAssistant"], answer["card"]) == (True, None)


def test_opener_can_withdraw(chat, noor):
    case_path = open_case(chat, noor)

    ApiClient(noor).post(f"{case_path}/withdraw")

    assert fetch_case(case_path, noor)["status"] == "withdrawn"


def test_other_party_cannot_withdraw(chat, sam, noor):
    assert ApiClient(noor).post(f"{open_case(chat, sam)}/withdraw").status_code == 403


def test_removed_member_stops_being_a_party(chat, sam, noor):
    case_path = open_case(chat, sam)

    ApiClient(sam).delete(f"/chats/{chat.id}/members/{noor.id}")

    assert fetch_party_ids(case_path, sam) == {str(sam.id)}


def test_case_is_not_readable_through_another_chat(chat, sam):
    outsider = create_user("Ines")
    foreign_path = open_case(chat, sam).replace(str(chat.id), str(create_chat(outsider).id))

    assert fetch_case(foreign_path, outsider)["code"] == "case_not_found"


def test_deleting_the_question_withdraws_the_case(chat, sam):
    case_path = open_case(chat, sam)
    question = fetch_thread(chat, sam)[0]

    ApiClient(sam).delete(f"/chats/{chat.id}/messages/{question['id']}")

    case = fetch_case(case_path, sam)
    assert (case["status"], case["question"]) == ("withdrawn", "")
