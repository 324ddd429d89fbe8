from uuid import uuid4

from emcee_server.chats.models import Visibility
from tests.factories import create_chat
from tests.support.clients import ApiClient


def create_private_chat(owner, *members, **fields):
    return create_chat(owner, *members, visibility=Visibility.PRIVATE, **fields)


def create_link(chat, creator, max_uses=200):
    body = {"clientId": str(uuid4()), "maxUses": max_uses}
    return ApiClient(creator).post(f"/chats/{chat.id}/invites", body).json


def join_by_link(user, link):
    return ApiClient(user).post(f"/invites/{link['code']}/join").json


def get_join_status(user, link):
    return ApiClient(user).get(f"/invites/{link['code']}/state").json["status"]


def decide_request(chat, decider, requester, *, is_approved):
    path = f"/chats/{chat.id}/join-requests/{requester.id}"
    return ApiClient(decider).put(path, {"isApproved": is_approved})


def list_requester_names(chat, owner):
    requests = ApiClient(owner).get(f"/chats/{chat.id}/join-requests").json["requests"]
    return [request["user"]["displayName"] for request in requests]


def is_member(chat, user):
    return ApiClient(user).get(f"/chats/{chat.id}").status_code == 200
