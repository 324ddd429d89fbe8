import re
from datetime import timedelta

import pytest
import time_machine
from sqlalchemy import select

from emcee_server.accounts.models import SignInCode
from emcee_server.accounts.sign_in import CODE_LIFETIME_MINUTES, MAX_CODE_ATTEMPTS
from emcee_server.clock import get_current_time
from emcee_server.database import db
from tests.support.clients import ApiClient

EMAIL = "sam@example.com"


@pytest.fixture
def request_code(mailer):
    def request_and_read_code(email=EMAIL):
        ApiClient().post("/auth/codes", {"email": email})
        return re.search(r"\d{6}", mailer.mails[-1].body).group()

    return request_and_read_code


def verify_code(code, email=EMAIL):
    return ApiClient().post("/auth/sessions", {"email": email, "code": code})


def test_mailed_code_gives_a_working_token(request_code):
    token = verify_code(request_code()).json["token"]

    assert ApiClient(token=token).get("/me").json["email"] == EMAIL


def test_address_spelling_and_pasted_code_resolve_to_one_account(request_code):
    first_account = verify_code(request_code()).json["account"]
    code = request_code(" Sam@Example.com ")

    second_account = verify_code(f"{code[:3]} {code[3:]}").json["account"]

    assert second_account["id"] == first_account["id"]


def test_new_account_is_not_named_after_its_address(request_code):
    email = "zebediah@example.com"

    account = verify_code(request_code(email), email).json["account"]

    assert "zebediah" not in account["displayName"].lower()


def test_code_is_stored_hashed(request_code):
    code = request_code()

    assert db.session.scalar(select(SignInCode.code_hash)) != code


def test_code_works_once(request_code):
    code = request_code()
    verify_code(code)

    assert verify_code(code).json["code"] == "code_expired"


def test_code_expires(request_code):
    code = request_code()

    with time_machine.travel(get_current_time() + timedelta(minutes=CODE_LIFETIME_MINUTES)):
        assert verify_code(code).json["code"] == "code_expired"


def test_incorrect_code_is_refused(request_code):
    request_code()

    assert verify_code("1").json["code"] == "code_incorrect"


def test_correct_code_is_refused_after_too_many_attempts(request_code):
    code = request_code()
    for _ in range(MAX_CODE_ATTEMPTS):
        verify_code("1")

    assert verify_code(code).json["code"] == "code_expired"


def test_code_request_does_not_reveal_whether_an_account_exists(sam):
    known = ApiClient().post("/auth/codes", {"email": sam.email})
    unknown = ApiClient().post("/auth/codes", {"email": "nobody@example.com"})

    assert (known.status_code, known.data) == (unknown.status_code, unknown.data) == (204, b"")


def test_code_requests_are_limited_per_address(app):
    responses = [ApiClient().post("/auth/codes", {"email": EMAIL}) for _ in range(6)]

    assert [response.status_code for response in responses] == [204] * 5 + [429]


def test_code_requests_are_limited_per_ip(app):
    responses = [
        ApiClient().post("/auth/codes", {"email": f"user{index}@example.com"})
        for index in range(61)
    ]

    assert [response.status_code for response in responses] == [204] * 60 + [429]


@pytest.mark.parametrize("email", ["sam", "sam@", "sam@example.com\nBcc: noor@example.com"])
def test_malformed_address_is_refused(app, email):
    response = ApiClient().post("/auth/codes", {"email": email})

    assert "email" in response.json["details"]["fields"]["json"]
