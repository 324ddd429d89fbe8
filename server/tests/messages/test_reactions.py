import pytest

from emcee_server.messages.reactions import MAX_REACTIONS_PER_MEMBER
from tests.factories import create_chat, create_message
from tests.support.clients import ApiClient
from tests.support.queries import count_queries


@pytest.fixture
def message(sam, noor):
    return create_message(create_chat(sam, noor), sam)


def get_reactions_path(message):
    return f"/chats/{message.chat_id}/messages/{message.id}/reactions"


def add_reaction(user, message, emoji):
    return ApiClient(user).put(get_reactions_path(message), {"emoji": emoji})


def test_reaction_is_part_of_changes(sam, noor, message):
    version = message.thread_version

    add_reaction(noor, message, "🙌")

    changes = ApiClient(sam).get(f"/chats/{message.chat_id}/changes", after=version).json
    assert changes["messages"][0]["reactions"] == [{"emoji": "🙌", "userId": str(noor.id)}]


def test_repeated_reaction_changes_nothing(noor, message):
    first_response = add_reaction(noor, message, "🙌")

    assert add_reaction(noor, message, "🙌").json == first_response.json


def test_removal_keeps_reactions_of_other_members(sam, noor, message):
    add_reaction(sam, message, "🙌")
    add_reaction(noor, message, "🙌")

    response = ApiClient(noor).request(
        "DELETE", get_reactions_path(message), query_string={"emoji": "🙌"}
    )

    assert response.json["reactions"] == [{"emoji": "🙌", "userId": str(sam.id)}]


@pytest.mark.parametrize("emoji", ["❤️", "👍🏽", "👨‍👩‍👧‍👦", "🇫🇷", "1️⃣"])
def test_composed_emoji_is_accepted(noor, message, emoji):
    assert add_reaction(noor, message, emoji).json["reactions"][0]["emoji"] == emoji


@pytest.mark.parametrize("emoji", ["", "a", "1", "🙌🙌", "🙌 hi", "🙌\x00", "🙌" + "\u0301" * 40])
def test_text_other_than_one_emoji_is_refused(noor, message, emoji):
    assert add_reaction(noor, message, emoji).status_code == 422


def test_reaction_past_member_limit_is_refused(noor, message):
    for index in range(MAX_REACTIONS_PER_MEMBER):
        add_reaction(noor, message, chr(ord("😀") + index))

    assert add_reaction(noor, message, "🙌").json["code"] == "too_many_reactions"


def test_deletion_removes_reactions(sam, noor, message):
    add_reaction(noor, message, "🙌")

    response = ApiClient(sam).delete(f"/chats/{message.chat_id}/messages/{message.id}")

    assert response.json["reactions"] == []


def test_deleted_message_takes_no_reaction(sam, noor, message):
    ApiClient(sam).delete(f"/chats/{message.chat_id}/messages/{message.id}")

    assert add_reaction(noor, message, "🙌").json["code"] == "reaction_not_allowed"


def test_history_query_count_does_not_grow_with_reactions(sam):
    chat, client = create_chat(sam), ApiClient(sam)
    path = f"/chats/{chat.id}/messages"
    add_reaction(sam, create_message(chat, sam), "🙌")
    expected_query_count = count_queries(lambda: client.get(path))

    for _ in range(5):
        add_reaction(sam, create_message(chat, sam), "🙌")

    assert count_queries(lambda: client.get(path)) == expected_query_count
