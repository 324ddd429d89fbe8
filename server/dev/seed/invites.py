"""Sam has one join request to decide on."""

from dev.seed.demo import Demo
from emcee_server.chats.models import Visibility
from emcee_server.database import db
from emcee_server.invites.models import JoinRequest


def add_demo_data(demo: Demo) -> None:
    chat = demo.chats["Book swap"].chat
    chat.visibility = Visibility.PRIVATE
    db.session.add(JoinRequest(chat_id=chat.id, user_id=demo.users["Theo"].id))
