"""The AI's draft of a hosted event's invite text and checklist."""

import re

from pydantic import BaseModel, Field, field_validator

from emcee_server.database import db
from emcee_server.errors import UnavailableError
from emcee_server.model_client.interface import ModelError
from emcee_server.model_client.prompt import Prompt
from emcee_server.model_client.slot import model_client_slot
from emcee_server.plans.models import Occasion
from emcee_server.plans.schemas import MAX_CHECKLIST_TEXT_LENGTH, MAX_INVITE_TEXT_LENGTH
from emcee_server.text import normalize_line, normalize_text

# Below the app's request timeout of 15 s.
DRAFT_TIMEOUT_SECONDS = 12
MAX_DRAFT_ITEM_COUNT = 10

_INSTRUCTIONS = """
You help a host prepare an event for friends. Write in the language of the event's title.
`invite_text` is two or three warm sentences in the host's own voice. The app shows the date, the
time and the contact details beside it, so write no date, time, address, phone number or website.
`checklist` is four to eight things that a guest could bring or do, each of at most six words.
"""
_LINK_OR_PHONE_NUMBER = re.compile(r"https?:|www\.|\w\.(com|org|net)\b|(\d[\s().-]*){7}", re.I)


class EventDraft(BaseModel):
    invite_text: str = Field(min_length=1, max_length=MAX_INVITE_TEXT_LENGTH)
    checklist: list[str] = Field(min_length=1)

    @field_validator("invite_text")
    @classmethod
    def clean_invite_text(cls, value: str) -> str:
        return _reject_contact_details(normalize_text(value))

    @field_validator("checklist")
    @classmethod
    def clean_checklist(cls, values: list[str]) -> list[str]:
        texts = [normalize_line(value)[:MAX_CHECKLIST_TEXT_LENGTH] for value in values]
        return [_reject_contact_details(text) for text in texts if text][:MAX_DRAFT_ITEM_COUNT]


def draft_event(occasion: Occasion, title: str, place_name: str) -> EventDraft:
    """Raise UnavailableError if there is no usable draft. The app then offers its template."""
    model = model_client_slot.get()
    if model is None:
        raise UnavailableError("draft_unavailable", "No model is configured.")
    prompt = Prompt(_INSTRUCTIONS, {"occasion": occasion, "title": title, "place": place_name})
    db.session.commit()
    try:
        return model.generate_structured(prompt, EventDraft, timeout_seconds=DRAFT_TIMEOUT_SECONDS)
    except ModelError as error:
        raise UnavailableError("draft_unavailable", "The model gave no valid draft.") from error


def _reject_contact_details(text: str) -> str:
    if _LINK_OR_PHONE_NUMBER.search(text):
        raise ValueError("The model must not supply a website or a phone number.")
    return text
