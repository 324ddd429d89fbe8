"""The production web entry, plus the routes that e2e/support/ arranges and inspects state with."""

import os

from flask import request

from emcee_server.accounts.service import get_or_create_user
from emcee_server.accounts.sessions import start_session
from emcee_server.blueprints import allow_signed_out
from emcee_server.chats.models import Membership
from emcee_server.database import db
from tests.support.smtp import read_mails
from wsgi import app


@app.post("/test/sessions")
@allow_signed_out
def create_session():
    """Sign in as `email`, creating the account if needed, and set the `User` fields given."""
    user = get_or_create_user(request.json["email"])
    for name, value in request.json["fields"].items():
        setattr(user, name, value)
    return {"id": user.id, "displayName": user.display_name, "token": start_session(user.id)}


@app.post("/test/chats/<uuid:chat_id>/members/<uuid:user_id>")
@allow_signed_out
def add_member(chat_id, user_id):
    """Add a member without an invite and without a system message."""
    db.session.add(Membership(chat_id=chat_id, user_id=user_id))
    return {}


@app.get("/test/mail")
@allow_signed_out
def list_mail():
    """Return the mail for `recipient`, oldest first."""
    mails = read_mails(os.environ["TEST_MAIL_DIRECTORY"], request.args["recipient"])
    return [
        {"subject": mail["Subject"], "text": mail.get_body(["plain"]).get_content()}
        for mail in mails
    ]
