import pytest
import time_machine

from dev.fake_images import FakeImageGenerator
from emcee_server.chats.models import RoomType
from emcee_server.clock import get_current_time
from emcee_server.friends.blocks import block_user
from emcee_server.generated_images.generator import image_generator_slot
from emcee_server.notifications.delivery import DISCREET_BODY
from emcee_server.notifications.message_pushes import READ_GRACE_PERIOD
from tests.factories import create_chat
from tests.support.assistant import ask_host
from tests.support.clients import ApiClient, SocketClient
from tests.support.jobs import run_due_jobs, run_periodic_task


@pytest.fixture
def collect_bodies_for_sam(collect_pushes, sam):
    return lambda: [push.body for push in collect_pushes() if push.user_id == sam.id]


def test_reply_is_pushed_once_to_its_requester(collect_bodies_for_sam, model_server, chat, sam):
    model_server.add_rule(reply="Ramen.")

    ask_host(chat, sam)

    assert collect_bodies_for_sam() == ["Emcee: Ramen."]


def test_reply_that_completes_after_the_sweep_is_pushed(
    collect_bodies_for_sam, model_server, chat, sam
):
    model_server.add_rule(reply="Ramen.")
    SocketClient(sam).send_message(chat, "Dinner?", asksAssistant=True)
    with time_machine.travel(get_current_time() + READ_GRACE_PERIOD):
        run_periodic_task("notifications.unread_messages")

    run_due_jobs()

    assert collect_bodies_for_sam() == ["Emcee: Ramen."]


def test_generated_image_is_pushed_to_its_requester(app, collect_bodies_for_sam, chat, sam):
    image_generator_slot.install(app, FakeImageGenerator(delay_seconds=0))

    ask_host(chat, sam, "/image a fox")

    assert collect_bodies_for_sam() == ["Emcee: Photo"]


def test_reply_that_was_read_is_not_pushed(collect_bodies_for_sam, model_server, chat, sam):
    reply = ask_host(chat, sam)

    ApiClient(sam).post(f"/chats/{chat.id}/read", {"sequenceNumber": reply["sequenceNumber"]})

    assert collect_bodies_for_sam() == []


def test_reply_to_a_deleted_request_is_not_pushed(collect_bodies_for_sam, model_server, chat, sam):
    reply = ask_host(chat, sam)

    ApiClient(sam).delete(f"/chats/{chat.id}/messages/{reply['replyTo']['id']}")

    assert collect_bodies_for_sam() == []


def test_reply_is_pushed_without_markdown(collect_bodies_for_sam, model_server, chat, sam):
    model_server.add_rule(reply="## Ask the **[NHS](https://www.nhs.uk)**")

    ask_host(chat, sam)

    assert collect_bodies_for_sam() == ["Emcee: Ask the NHS"]


def test_reply_in_a_sensitive_room_shows_no_text(collect_bodies_for_sam, model_server, sam, noor):
    ask_host(create_chat(sam, noor, room_type=RoomType.RELATIONSHIPS), sam)

    assert collect_bodies_for_sam() == [DISCREET_BODY]


def test_reply_to_a_blocked_user_is_not_pushed_to_the_blocker(
    collect_bodies_for_sam, model_server, chat, sam, noor
):
    block_user(sam.id, noor.id)

    ask_host(chat, noor, "Tell Sam to answer me")

    assert collect_bodies_for_sam() == []


def test_reply_is_not_pushed_to_a_requester_who_was_removed(
    collect_bodies_for_sam, model_server, sam, noor
):
    chat = create_chat(noor, sam)
    SocketClient(sam).send_message(chat, "Dinner?", asksAssistant=True)
    ApiClient(noor).delete(f"/chats/{chat.id}/members/{sam.id}")

    run_due_jobs()

    assert collect_bodies_for_sam() == []
