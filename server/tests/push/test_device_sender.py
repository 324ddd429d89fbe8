import json
from datetime import timedelta
from urllib.parse import parse_qs

import jwt
import pytest
from sqlalchemy import select

from emcee_server.clock import get_current_time
from emcee_server.database import db
from emcee_server.jobs.models import Job
from emcee_server.push.models import PushToken
from emcee_server.push.service import Notification, NotificationCategory, notify_users
from tests.support.clients import ApiClient
from tests.support.jobs import run_due_jobs
from tests.support.keys import GOOGLE_PRIVATE_KEY
from tests.support.loopback import serve_nothing

for_each_platform = pytest.mark.parametrize("platform", ["ios", "android"])

UNREGISTERED_RESPONSES = {
    "ios": (410, {"reason": "Unregistered"}),
    "android": (404, {"error": {"details": [{"errorCode": "UNREGISTERED"}]}}),
}


def register_device(user, platform):
    client = ApiClient(user)
    client.put("/me/push-token", {"platform": platform, "value": f"{platform}-token"})
    return client


def push_to(user, body="Friday at 19:30"):
    notify_users([user.id], Notification(NotificationCategory.PLANS, "Ramen", body, "/plans/1"))
    run_due_jobs()


def get_pending_job():
    return db.session.scalar(select(Job))


def test_apns_gets_the_alert_and_route(push_services, sam):
    register_device(sam, "ios")

    push_to(sam)

    [request] = push_services["ios"].requests
    assert request.path == "/3/device/ios-token"
    assert request.headers["apns-topic"] == "com.example.emcee"
    assert request.json["aps"]["alert"] == {"title": "Ramen", "body": "Friday at 19:30"}
    assert request.json["body"] == {"route": "/plans/1"}


def test_apns_provider_token_is_signed_and_reused(push_services, apns_key, sam):
    register_device(sam, "ios")

    push_to(sam)
    push_to(sam)

    [header] = {request.headers["authorization"] for request in push_services["ios"].requests}
    public_key = jwt.Key.load(apns_key.public_key(), "ES256")
    assert jwt.decode(header.removeprefix("bearer "), public_key, ["ES256"])["iss"] == "TEAM123"


def test_fcm_gets_the_notification_and_route(push_services, sam):
    register_device(sam, "android")

    push_to(sam)

    [request] = push_services["android"].requests
    message = request.json["message"]
    assert request.path == "/v1/projects/emcee-test/messages:send"
    assert request.headers["authorization"] == "Bearer access-token"
    assert message["notification"] == {"title": "Ramen", "body": "Friday at 19:30"}
    assert json.loads(message["data"]["body"]) == {"route": "/plans/1"}


def test_fcm_access_token_comes_from_one_signed_assertion(push_services, sam):
    fcm = push_services["android"]
    register_device(sam, "android")

    push_to(sam)
    push_to(sam)

    [assertion] = [parse_qs(request.body)[b"assertion"][0] for request in fcm.token_requests]
    public_key = jwt.Key.load(GOOGLE_PRIVATE_KEY.public_key(), "RS256")
    claims = jwt.decode(assertion, public_key, ["RS256"], audience=f"{fcm.base_url}/token")
    assert claims["scope"].endswith("firebase.messaging")


@for_each_platform
def test_long_text_fits_the_payload_limit(push_services, sam, platform):
    register_device(sam, platform)

    push_to(sam, "🦊" * 8000)

    assert len(push_services[platform].requests[0].body) <= 4096


@for_each_platform
def test_unregistered_token_is_deleted(push_services, sam, platform):
    push_services[platform].response = UNREGISTERED_RESPONSES[platform]
    register_device(sam, platform)

    push_to(sam)

    assert db.session.scalar(select(PushToken)) is None


@for_each_platform
def test_rejected_push_is_not_retried_and_keeps_the_token(push_services, sam, platform):
    push_services[platform].response = (400, {"reason": "BadDeviceToken"})
    register_device(sam, platform)

    push_to(sam)

    assert get_pending_job() is None
    assert db.session.scalar(select(PushToken)) is not None


@for_each_platform
def test_rate_limited_push_is_retried_after_a_minute(push_services, sam, platform):
    push_services[platform].response = (429, {})
    register_device(sam, platform)
    start_time = get_current_time()

    push_to(sam)

    assert get_pending_job().due_at >= start_time + timedelta(minutes=1)


@for_each_platform
def test_timed_out_push_is_retried(install_sender, sam, platform):
    with serve_nothing() as base_url:
        install_sender(base_url, base_url, timeout_seconds=0.1)
        register_device(sam, platform)

        push_to(sam)

    assert get_pending_job().attempt_count == 1


def test_failure_on_one_device_does_not_stop_another(push_services, sam):
    push_services["ios"].response = (503, {})
    register_device(sam, "ios")
    register_device(sam, "android")

    push_to(sam)

    assert len(push_services["android"].requests) == 1


def test_signed_out_device_gets_no_push(push_services, sam):
    register_device(sam, "ios").delete("/auth/session")

    push_to(sam)

    assert push_services["ios"].requests == []


def test_device_of_a_deleted_account_gets_no_push(push_services, sam):
    register_device(sam, "ios")
    ApiClient(sam).delete("/me")

    push_to(sam)

    assert push_services["ios"].requests == []


def test_device_taken_over_by_another_account_gets_no_push_for_the_first(push_services, sam, noor):
    register_device(sam, "ios")
    register_device(noor, "ios")

    push_to(sam)

    assert push_services["ios"].requests == []
