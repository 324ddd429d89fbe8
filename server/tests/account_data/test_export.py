from uuid import uuid4

from sqlalchemy import select

from dev.seed import seed_database
from emcee_server.accounts.models import User
from emcee_server.chats.models import RoomType
from emcee_server.database import db
from emcee_server.friends.models import Block
from tests.factories import create_chat, create_message
from tests.support.clients import ApiClient


def test_export_holds_the_profile(sam):
    assert ApiClient(sam).get("/me/export").json["account"]["email"] == sam.email


def test_export_holds_only_the_callers_messages(sam, noor):
    chat = create_chat(sam, noor)
    own_message = create_message(chat, sam, "Ramen?")
    create_message(chat, noor, "Yes please")

    [message] = ApiClient(sam).get("/me/export").json["sections"]["messages"]

    assert (message["text"], message["chatId"]) == ("Ramen?", str(chat.id))
    assert message["createdAt"] == own_message.created_at.isoformat()


def test_export_holds_a_row_of_answers_for_each_game(sam):
    chat = create_chat(sam)
    body = {"clientId": str(uuid4()), "type": "fillin", "rounds": 1}
    ApiClient(sam).post(f"/chats/{chat.id}/games", body)

    [game] = ApiClient(sam).get("/me/export").json["sections"]["gameAnswers"]

    assert (game["chatId"], game["type"], game["texts"]) == (str(chat.id), "fillin", [])


def test_export_keeps_the_name_that_a_removed_parent_last_saw(sam, noor):
    chat = create_chat(sam, noor, name="Our kids", room_type=RoomType.COPARENTING)
    ApiClient(sam).delete(f"/chats/{chat.id}/members/{noor.id}")
    ApiClient(sam).patch(f"/chats/{chat.id}", {"name": "Renamed later"})

    [exported_chat] = ApiClient(noor).get("/me/export").json["sections"]["chats"]

    assert exported_chat["name"] == "Our kids"


def test_sixth_export_in_an_hour_is_refused(sam):
    client = ApiClient(sam)

    statuses = [client.get("/me/export").status_code for _ in range(6)]

    assert statuses == [200] * 5 + [429]


def test_export_does_not_reveal_who_blocked_the_caller(sam, noor):
    db.session.add(Block(blocker_id=noor.id, blocked_id=sam.id))

    assert "Noor" not in ApiClient(sam).get("/me/export").text


def test_export_of_a_demo_account_covers_its_activity(app):
    seed_database()
    user = db.session.scalars(select(User).filter_by(display_name="Sam")).one()

    sections = ApiClient(user).get("/me/export").json["sections"]

    filled_sections = {name for name, rows in sections.items() if rows}
    assert filled_sections >= {"chats", "messages", "friends", "planAnswers"}
