"""A surprise for Ines in Friday crew, which her own login does not show."""

from uuid import uuid4

from dev.seed.demo import Demo
from emcee_server.gifts import ideas, splits, wishes
from emcee_server.gifts.access import Caller

# Author, title, price in cents, voters.
_IDEAS = [
    ("Theo", "Film camera", 8500, ["Theo"]),
    ("Noor", "Pottery class for two", 10000, ["Noor", "Theo", "Sam"]),
]
# Author, title, price in cents, link, claimant.
_WISHES = [
    ("Ines", "Watercolor travel set", 3400, "https://atelier.example/watercolor", "Theo"),
    ("Ines", "Salsa night tickets", 4500, None, None),
    ("Noor", "Pour-over kettle", 5900, None, "Sam"),
    ("Sam", "Ramen cookbook", 2450, None, "Ines"),
]


def add_demo_data(demo: Demo) -> None:
    chat = demo.chats["Friday crew"]
    callers = {name: Caller(user.id, chat) for name, user in demo.users.items()}
    _add_ideas(callers)
    _add_wishes(callers)
    _add_split(callers)


def _add_ideas(callers: dict[str, Caller]) -> None:
    for author, title, price, voters in _IDEAS:
        values = {"title": title, "price": price, "currency_code": "EUR"}
        idea = ideas.add_idea(callers[author], uuid4(), callers["Ines"].id, **values)
        for voter in voters:
            ideas.set_vote(callers[voter], idea.id, has_voted=True)


def _add_wishes(callers: dict[str, Caller]) -> None:
    for author, title, price, url, claimant in _WISHES:
        values = {"title": title, "price": price, "currency_code": "EUR", "url": url}
        wish = wishes.add_wish(callers[author], uuid4(), **values)
        if claimant:
            wishes.set_claim(callers[claimant], wish.id, is_claimed=True)


def _add_split(callers: dict[str, Caller]) -> None:
    collector = callers["Noor"]
    payer_ids = [callers[name].id for name in ("Noor", "Theo", "Sam")]
    terms = splits.SplitTerms("Pottery class for two", 10000, "EUR", collector.id, payer_ids)
    split = splits.add_split(collector, uuid4(), callers["Ines"].id, terms)
    for share in split.shares[:2]:
        splits.record_payment(collector, split.id, share.id, share.amount)
