from functools import partial
from types import SimpleNamespace

import pytest

from dev.fake_images import FakeImageGenerator
from emcee_server.generated_images.generator import (
    OpenAICompatibleImageGenerator,
    image_generator_slot,
)
from tests.factories import create_chat
from tests.support.assistant import fetch_system_event_codes, fetch_thread
from tests.support.attachments import download_file
from tests.support.clients import ApiClient, SocketClient, run_concurrently
from tests.support.image_service import respond_to_image_request
from tests.support.jobs import run_due_jobs
from tests.support.loopback import serve_http


@pytest.fixture
def chat(sam, noor):
    return create_chat(sam, noor)


@pytest.fixture
def prompts(app):
    """What a loopback image service, called through the real client, has been asked for."""
    received_prompts = []

    def respond(request):
        received_prompts.append(request.json["prompt"])
        return respond_to_image_request(request)

    with serve_http(respond) as base_url:
        generator = OpenAICompatibleImageGenerator(base_url=base_url, model_name="test")
        image_generator_slot.install(app, generator)
        yield received_prompts


def request_image(chat, user, prompt="a fox", **fields):
    acknowledgement = SocketClient(user).send_message(chat, f"/image {prompt}", **fields)
    run_due_jobs()
    return acknowledgement


def get_used_image_count(user):
    return ApiClient(user).get("/me/usage").json["images"]["usedCount"]


def retry_last_image(chat, user):
    message_id = fetch_thread(chat, user)[-1]["id"]
    return ApiClient(user).post(f"/chats/{chat.id}/generated-images/{message_id}/retry")


def test_every_member_gets_the_generated_image(prompts, chat, sam, noor):
    noor_socket = SocketClient(noor)

    request_image(chat, sam, "a fox")

    [reply] = noor_socket.get_events("message:update")
    assert prompts == ["a fox"]
    assert (reply["status"], reply["isFromAssistant"]) == ("complete", True)
    assert download_file(noor, reply).content_type == "image/jpeg"


def test_acceptance_6_free_user_gets_no_third_image(prompts, chat, sam):
    request_image(chat, sam, "first")
    request_image(chat, sam, "second")

    error = request_image(chat, sam, "third")["error"]

    assert (error["code"], error["details"]["quota"]) == ("quota_exceeded", "images")
    assert prompts == ["first", "second"]
    assert len(fetch_thread(chat, sam)) == 4


def test_ten_concurrent_requests_with_one_left_make_one_image(prompts, chat, sam):
    request_image(chat, sam)
    # A thread must not load the attributes of a row from the test's session.
    chats = [SimpleNamespace(id=create_chat(sam).id) for _ in range(10)]
    senders = [partial(SocketClient(sam).send_message, chat, "/image an owl") for chat in chats]

    run_concurrently(senders)
    run_due_jobs()

    assert prompts.count("an owl") == 1


def test_resend_is_charged_once(prompts, chat, sam):
    client_id = request_image(chat, sam)["data"]["clientId"]

    request_image(chat, sam, clientId=client_id)

    assert get_used_image_count(sam) == 1


@pytest.mark.parametrize(
    ("prompt", "code"), [("broken", "image_failed"), ("forbidden", "image_refused")]
)
def test_failure_is_shown_and_refunded(prompts, chat, sam, prompt, code):
    request_image(chat, sam, prompt)

    reply = fetch_thread(chat, sam)[-1]
    assert (reply["status"], reply["systemEvent"]["code"]) == ("failed", code)
    assert get_used_image_count(sam) == 0


def test_request_deleted_before_its_job_is_not_generated(prompts, chat, sam):
    request = SocketClient(sam).send_message(chat, "/image a fox")["data"]
    ApiClient(sam).delete(f"/chats/{chat.id}/messages/{request['id']}")

    run_due_jobs()

    assert prompts == []
    assert get_used_image_count(sam) == 0


def test_retry_charges_the_member_who_asks_for_it(prompts, chat, sam, noor):
    request_image(chat, sam, "broken")

    response = retry_last_image(chat, noor)

    assert response.json["status"] == "pending"
    assert (get_used_image_count(sam), get_used_image_count(noor)) == (0, 1)


def test_retry_of_a_complete_image_is_not_charged(prompts, chat, sam):
    request_image(chat, sam)

    retry_last_image(chat, sam)

    assert get_used_image_count(sam) == 1


@pytest.mark.parametrize("prompt", ["", "x" * 1001], ids=["empty", "too long"])
def test_invalid_prompt_is_refused(prompts, chat, sam, prompt):
    assert request_image(chat, sam, prompt)["error"]["code"] == "image_prompt_invalid"


@pytest.mark.parametrize("text", ["/images of us", "try /image a fox"])
def test_other_text_is_not_an_image_request(prompts, chat, sam, text):
    SocketClient(sam).send_message(chat, text)

    assert len(fetch_thread(chat, sam)) == 1


def test_request_is_refused_without_an_image_service(chat, sam):
    assert request_image(chat, sam)["error"]["code"] == "images_not_configured"


def test_emergency_words_get_the_notice_without_an_image_service(chat, sam):
    request_image(chat, sam, "I can't breathe")

    assert fetch_system_event_codes(chat, sam) == ["emergency_notice"]


def test_development_generator_completes_a_request(app, chat, sam):
    image_generator_slot.install(app, FakeImageGenerator(delay_seconds=0))

    request_image(chat, sam)

    assert fetch_thread(chat, sam)[-1]["attachment"]["width"] == 1024
