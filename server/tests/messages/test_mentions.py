import pytest

from tests.factories import create_chat, create_message, create_user
from tests.support.clients import ApiClient, SocketClient


def send_and_get_mentions(author, chat, text):
    return SocketClient(author).send_message(chat, text)["data"]["mentionedUserIds"]


@pytest.mark.parametrize("text", ["@Noor", "hi @noor!", "(@Noor) and @Noor's friend"])
def test_member_named_after_at_sign_is_mentioned(sam, noor, text):
    assert send_and_get_mentions(sam, create_chat(sam, noor), text) == [str(noor.id)]


@pytest.mark.parametrize("text", ["Noor", "@Noora", "mail@noor.example", "@Theo"])
def test_other_text_and_non_members_are_not_mentions(sam, noor, theo, text):
    assert send_and_get_mentions(sam, create_chat(sam, noor), text) == []


def test_longest_matching_name_is_mentioned(sam, noor):
    noor_ali = create_user("Noor Ali")
    chat = create_chat(sam, noor, noor_ali)

    assert send_and_get_mentions(sam, chat, "@Noor Ali hi") == [str(noor_ali.id)]


def test_name_with_regex_syntax_is_matched_literally(sam):
    member = create_user("🦊 (K.*")
    chat = create_chat(sam, member)

    assert send_and_get_mentions(sam, chat, "@🦊 (K.* hi") == [str(member.id)]


def test_edit_replaces_mentions(sam, noor, theo):
    chat = create_chat(sam, noor, theo)
    message = create_message(chat, sam, "@Noor")

    response = ApiClient(sam).patch(f"/chats/{chat.id}/messages/{message.id}", {"text": "@Theo"})

    assert response.json["mentionedUserIds"] == [str(theo.id)]
