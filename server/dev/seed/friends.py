"""The demo's users are friends, except that Alex is waiting for Ines to accept."""

from itertools import combinations

from dev.seed.demo import Demo
from emcee_server.database import db
from emcee_server.friends.models import FriendRequest
from emcee_server.friends.service import add_friendship


def add_demo_data(demo: Demo) -> None:
    alex, ines = demo.users["Alex"], demo.users["Ines"]
    for user, other_user in combinations(demo.users.values(), 2):
        if {user, other_user} != {alex, ines}:
            add_friendship(user.id, other_user.id)
    db.session.add(FriendRequest(sender_id=alex.id, recipient_id=ines.id))
