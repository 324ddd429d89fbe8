from uuid import uuid4

from dev.seed.demo import Demo
from emcee_server.polls.models import PollOption
from emcee_server.polls.service import create_poll, set_votes
from emcee_server.polls.time_search_service import create_time_search, set_participation


def add_demo_data(demo: Demo) -> None:
    locked_chat, users = demo.chats["Book swap"], demo.users
    options = [PollOption(text=title) for title in ("Piranesi", "Circe", "The Hobbit")]
    poll = create_poll(locked_chat, users["Noor"].id, uuid4(), "What do we read next?", options)
    for name, index in {"Noor": 1, "Ines": 1, "Alex": 0}.items():
        set_votes(locked_chat, poll, users[name].id, {options[index].id})
    search = create_time_search(locked_chat, users["Ines"].id, uuid4())
    for name in ("Ines", "Noor"):
        set_participation(locked_chat, search, users[name].id, is_participating=True)
