from uuid import uuid4

import pytest

from emcee_server.chats.models import RoomType
from tests.factories import create_chat, create_message
from tests.gifts.client import GiftsClient
from tests.invites.helpers import create_link
from tests.places.factories import create_place, create_show
from tests.plans.factories import create_plan
from tests.support.attachments import send_file
from tests.support.clients import ApiClient
from tests.test_access_control import create_weekly_idea


@pytest.fixture
def known_ids(sam, noor):
    """Ids of Sam's resources by camelCase name, and link codes by their path's first segment."""
    client = ApiClient(sam)
    chat = create_chat(sam, noor, room_type=RoomType.FRIENDS)
    plan = create_plan(sam, noor)

    def create_resource(path, **body):
        response = client.post(path, {"clientId": str(uuid4()), **body})
        assert response.status_code < 300, response.json
        return response.json

    poll = create_resource(
        f"/chats/{chat.id}/polls", question="When?", options=["Now", "Later"], allowsMultiple=True
    )
    checklist = create_resource(f"/plans/{plan['id']}/checklist", text="Cake")["checklist"]
    invite = create_link(chat, sam)
    plan_link = client.post(f"/plans/{plan['id']}/link").json
    gifts = GiftsClient(chat, sam)
    split = gifts.add_split([sam, noor])
    ids = {
        "invites": invite["code"],
        "plan-invites": plan_link["url"].rpartition("/")[2],
        "friend-links": ApiClient(noor).put("/me/friend-link").json["code"],
        "attachmentId": send_file(chat, sam)["attachment"]["id"],
        "chatId": chat.id,
        "gameId": create_resource(f"/chats/{chat.id}/games", type="trivia", rounds=1)["id"],
        "giftIdeaId": gifts.add_idea()["id"],
        "ideaId": create_weekly_idea(sam, noor).id,
        "inviteId": invite["id"],
        "itemId": checklist[-1]["id"],
        "noteId": create_resource(f"/chats/{chat.id}/notes", text="No nuts")["id"],
        "optionId": poll["options"][0]["id"],
        "placeId": create_place().id,
        "pollId": poll["id"],
        "searchId": create_resource(f"/chats/{chat.id}/time-searches")["id"],
        "shareId": split["shares"][1]["id"],
        "showId": create_show().id,
        "splitId": split["id"],
        "wishId": gifts.add_wish()["id"],
        **dict.fromkeys(["messageId", "replyToId"], create_message(chat, sam).id),
        **dict.fromkeys(["planId", "pinnedPlanId"], plan["id"]),
        **dict.fromkeys(["userId", "inviteeId", "ownerId", "payerId", "collectorId"], noor.id),
    }
    return {name: str(value) for name, value in ids.items()}
