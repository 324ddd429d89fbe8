"""Shared notes and an open Settle It case."""

from uuid import uuid4

from dev.seed.demo import Demo
from emcee_server.cases.service import give_side, open_case
from emcee_server.messages.service import send_message
from emcee_server.notes.service import add_note

_NOTES = {
    "Noor": "Noor is vegetarian",
    "Theo": "Theo works late on Wednesdays",
    "Ines": "Keep dinners under €25 each",
}


def add_demo_data(demo: Demo) -> None:
    for name, text in _NOTES.items():
        add_note(demo.chats["Friday crew"], demo.users[name].id, uuid4(), text)
    _add_open_case(demo)


def _add_open_case(demo: Demo) -> None:
    locked_chat, theo_id = demo.chats["Who does the dishes"], demo.users["Theo"].id
    question = send_message(locked_chat, theo_id, uuid4(), "@Emcee does the cook ever wash up?")
    case = open_case(locked_chat, theo_id, question.message)
    give_side(locked_chat, case, theo_id, "I accept the rule, but it needs a limit on pans.")
