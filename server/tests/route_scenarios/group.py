"""The users and the chat that one round of scenarios shares."""

from itertools import cycle, islice

from emcee_server.accounts.models import Interest, User
from emcee_server.accounts.sessions import start_session
from emcee_server.chats.locking import lock_chat
from emcee_server.chats.models import Chat, RoomType
from emcee_server.messages.models import Message
from emcee_server.messages.service import post_message
from tests.factories import create_chat
from tests.friends.helpers import create_friendships
from tests.route_scenarios.client import Client, Session
from tests.route_scenarios.outside_services import OutsideServices
from tests.weekly_ideas.factories import create_resident

MEMBER_NAMES = ["Sam", "Noor", "Theo", "Ines", "Alex", "Maya", "Omar", "Lena"]
FREE_TIMES = [{"day": day, "start": "18:00", "end": "23:00"} for day in (3, 4, 5)]
MESSAGE_COUNT = 50
MESSAGE_TEXT = "Who is up for ramen on Friday, and should we book a table this time?"


class Group:
    """New users, who are friends of the first one and members of that user's chat."""

    def __init__(self, session: Session, services: OutsideServices) -> None:
        self.session = session
        self.services = services
        self.users: list[User] = [
            create_resident(name, interests=[Interest.FOOD, Interest.GAMES], free_times=FREE_TIMES)
            for name in MEMBER_NAMES
        ]
        self.user_ids = [str(user.id) for user in self.users]
        create_friendships(*self.users)
        self.owner, self.member = self.sign_in(self.users[0]), self.sign_in(self.users[1])
        self.chat = self.create_chat_with_history(RoomType.FRIENDS, self.users)
        self.chat_path = f"/chats/{self.chat.id}"

    def sign_in(self, user: User) -> Client:
        return Client(self.session, start_session(user.id))

    def create_chat_with_history(self, room_type: RoomType, members: list[User]) -> Chat:
        chat: Chat = create_chat(*members, room_type=room_type)
        locked_chat = lock_chat(chat.id)
        for author in islice(cycle(members), MESSAGE_COUNT):
            post_message(locked_chat, Message(author_id=author.id, text=MESSAGE_TEXT))
        return chat
