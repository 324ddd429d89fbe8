from sqlalchemy import select

from dev.seed import seed_database
from emcee_server.accounts.models import User
from emcee_server.chat_list.schemas import ChatSummarySchema
from emcee_server.chat_list.service import list_chat_summaries
from emcee_server.database import db
from emcee_server.messages.models import Message
from emcee_server.messages.schemas import EXCERPT_LENGTH, MessageExcerptSchema
from tests.factories import create_chat, create_message
from tests.support.clients import ApiClient


def dump_with_schema(summary):
    """Dump the summary, with the stored message in place of the columns selected for it."""
    message = summary.last_message.id and db.session.get_one(Message, summary.last_message.id)
    return ChatSummarySchema().dump(summary._asdict() | {"last_message": message})


def test_demo_chats_equal_the_dump_of_their_schema(app):
    seed_database()
    user = db.session.scalars(select(User).filter_by(display_name="Sam")).one()
    create_chat(user, name="No messages")

    chats = ApiClient(user).get("/chats").json["chats"]

    assert chats == [dump_with_schema(summary) for summary in list_chat_summaries(user.id)]


def test_long_last_message_is_cut_like_a_quote(sam):
    message = create_message(create_chat(sam), sam, "é🙌" * EXCERPT_LENGTH)

    [chat] = ApiClient(sam).get("/chats").json["chats"]

    assert chat["lastMessage"] == MessageExcerptSchema().dump(message)
