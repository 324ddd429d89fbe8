"""Outside services that record what they are asked to deliver."""

from typing import NamedTuple


class Mail(NamedTuple):
    recipient: str
    subject: str
    body: str


class Push(NamedTuple):
    user_id: object
    title: str
    body: str
    payload: object


class RecordingMailer:
    def __init__(self):
        self.mails = []

    def send_mail(self, recipient, subject, body):
        self.mails.append(Mail(recipient, subject, body))


class RecordingPushSender:
    def __init__(self):
        self.tokens = []
        self.pushes = []

    def register(self, token):
        self.tokens.append(token)

    def send(self, user_id, title, body, payload):
        self.pushes.append(Push(user_id, title, body, payload))
