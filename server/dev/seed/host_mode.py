"""The result of a game of Charades on one phone, posted to the friends' chat."""

from uuid import uuid4

from dev.seed.demo import Demo
from emcee_server.chats.models import RoomType
from emcee_server.host_mode.models import HostGameType
from emcee_server.host_mode.service import post_result


def add_demo_data(demo: Demo) -> None:
    locked_chat = next(
        chat for chat in demo.chats.values() if chat.chat.room_type is RoomType.FRIENDS
    )
    local_players = [
        {"name": "Theo", "score": 700},
        {"name": "Mamie Odette", "score": 1100},
        {"name": "Lou", "score": 900},
    ]
    post_result(
        locked_chat, locked_chat.member_ids[2], uuid4(), HostGameType.CHARADES, local_players
    )
