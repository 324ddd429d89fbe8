from emcee_server.database import db
from emcee_server.friends.service import add_friendship
from tests.support.clients import ApiClient


def create_friendships(user, *friends):
    for friend in friends:
        add_friendship(user.id, friend.id)
    db.session.commit()


def get_friend_code(user):
    return ApiClient(user).put("/me/friend-link").json["code"]


def send_request(sender, recipient):
    return ApiClient(sender).post(f"/friend-links/{get_friend_code(recipient)}/request")


def list_names(user, list_name):
    """Return the display names in one list of the user's friend overview."""
    return [profile["displayName"] for profile in ApiClient(user).get("/friends").json[list_name]]
