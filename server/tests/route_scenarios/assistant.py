from emcee_server.action_cards.models import ActionCard, ActionType
from emcee_server.cases.service import open_case
from emcee_server.chats.locking import lock_chat
from emcee_server.chats.models import RoomType
from emcee_server.database import db
from emcee_server.messages.models import MessageKind, MessageStatus
from tests.factories import create_chat, create_message
from tests.route_scenarios.group import Group


def retry_failed_replies(group: Group) -> None:
    for collection, kind, request_text in [
        ("replies", MessageKind.TEXT, "@Emcee where should we eat?"),
        ("generated-images", MessageKind.IMAGE, "/image a fox"),
    ]:
        request = create_message(group.chat, group.users[0], request_text)
        fields = {"kind": kind, "status": MessageStatus.FAILED, "reply_to": request}
        reply = create_message(group.chat, None, "", is_from_assistant=True, **fields)
        group.owner.post(f"{group.chat_path}/{collection}/{reply.id}/retry")


def summarize_chat(group: Group) -> None:
    group.member.post(f"{group.chat_path}/catch-up", afterSequenceNumber=0)


def accept_action_card(group: Group) -> None:
    card = ActionCard(chat_id=group.chat.id, type=ActionType.NOTE, content={"text": "No nuts"})
    db.session.add(card)
    db.session.flush()
    path = f"{group.chat_path}/action-cards/{card.id}"
    group.owner.get(path)
    group.owner.post(f"{path}/accept")


def edit_note(group: Group) -> None:
    path = group.owner.create_path(f"{group.chat_path}/notes", text="Noor is vegetarian")
    group.owner.put(path, text="Noor is vegan")
    group.owner.get(f"{group.chat_path}/notes")
    group.owner.delete(path)


def argue_case(group: Group) -> None:
    chat = create_chat(*group.users[:3], room_type=RoomType.SETTLE)
    question = create_message(chat, group.users[0], "Is a hot dog a sandwich?")
    case = open_case(lock_chat(chat.id), group.users[0].id, question)
    path = f"/chats/{chat.id}/cases/{case.id}"
    group.owner.put(f"{path}/side", statement="It is bread around a filling.")
    group.member.get(f"/chats/{chat.id}/open-case")
    group.member.get(path)
    group.member.create(f"{path}/sides/{group.user_ids[0]}/reports", reason="spam", details="")
    group.member.delete(f"{path}/side")
    group.owner.post(f"{path}/withdraw")


def use_coparenting_room(group: Group) -> None:
    path = f"/chats/{group.create_chat_with_history(RoomType.COPARENTING, group.users[:2]).id}"
    group.owner.post(f"{path}/heat-checks", draft="You are always late. Pickup is at five.")
    group.owner.get(f"{path}/rewrites")
    group.owner.get(f"{path}/record")


SCENARIOS = [
    retry_failed_replies,
    summarize_chat,
    accept_action_card,
    edit_note,
    argue_case,
    use_coparenting_room,
]
