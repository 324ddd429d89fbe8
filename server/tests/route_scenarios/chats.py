from uuid import uuid4

from tests.factories import create_message, create_user
from tests.route_scenarios.group import MESSAGE_COUNT, MESSAGE_TEXT, Group
from tests.support.attachments import encode_image

PHOTO = encode_image(size=(2048, 1536))


def read_chats(group: Group) -> None:
    owner, chat_path = group.owner, group.chat_path
    owner.get("/chats")
    owner.get("/chats/versions")
    owner.get(chat_path)
    owner.get(f"{chat_path}/messages")
    owner.get(f"{chat_path}/changes", after=0)
    owner.post(f"{chat_path}/read", sequenceNumber=MESSAGE_COUNT)
    owner.get("/messages/search", text="ramen")


def change_message(group: Group) -> None:
    message = create_message(group.chat, group.users[0], MESSAGE_TEXT)
    path = f"{group.chat_path}/messages/{message.id}"
    group.owner.patch(path, text="Ramen on Saturday?")
    group.member.put(f"{path}/reactions", emoji="👍")
    group.member.get(path)
    group.member.delete(f"{path}/reactions", emoji="👍")
    group.member.create(f"{path}/reports", reason="spam", details="Advertising")
    group.owner.delete(path)


def share_photo(group: Group) -> None:
    path = f"{group.chat_path}/attachments"
    query = {"clientId": str(uuid4()), "fileName": "photo.jpg"}
    attachment = group.owner.send_request("POST", path, params=query, data=PHOTO)
    create_message(group.chat, group.users[0], "", attachment_id=attachment["id"])
    group.member.get(group.member.get(f"{path}/{attachment['id']}/links")["url"])


def manage_chat(group: Group) -> None:
    owner = group.owner
    path = owner.create_path("/chats", name="Hikers", roomType="friends")
    owner.post(f"{path}/members", userIds=group.user_ids[1:])
    owner.patch(path, name="Sunday hikers")
    owner.patch(f"{path}/membership", isMuted=True)
    owner.delete(f"{path}/members/{group.user_ids[2]}")
    group.member.delete(f"{path}/membership")
    owner.delete(path)


def join_private_chat(group: Group) -> None:
    owner, stranger = group.owner, create_user()
    applicant = group.sign_in(stranger)
    chat = owner.create("/chats", name="Book club", roomType="friends", visibility="private")
    chat_path = f"/chats/{chat['id']}"
    owner.put(f"{chat_path}/invites/current")
    invite = owner.create(f"{chat_path}/invites", maxUses=10)
    invite_path = f"/invites/{invite['code']}"
    applicant.get(f"{invite_path}/kind")
    applicant.get(invite_path)
    applicant.post(f"{invite_path}/join")
    applicant.get("/me/join-requests")
    applicant.delete(f"/me/join-requests/{chat['id']}")
    applicant.post(f"{invite_path}/join")
    applicant.get(f"{invite_path}/state")
    owner.get(f"{chat_path}/join-requests")
    owner.put(f"{chat_path}/join-requests/{stranger.id}", isApproved=True)
    owner.get(f"{chat_path}/invites")
    owner.delete(f"{chat_path}/invites/{invite['id']}")


SCENARIOS = [read_chats, change_message, share_photo, manage_chat, join_private_chat]
