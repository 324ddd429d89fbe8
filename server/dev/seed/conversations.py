from dataclasses import dataclass
from datetime import timedelta

from emcee_server.chats.models import RoomType

HOST_NAME = "Emcee"


@dataclass(frozen=True)
class Conversation:
    name: str
    room_type: RoomType
    # The first member owns the chat and has `unread_count` unread messages.
    member_names: list[str]
    age: timedelta
    lines: list[tuple[str, str]]
    unread_count: int = 0


CONVERSATIONS = [
    Conversation(
        "Friday crew",
        RoomType.FRIENDS,
        ["Sam", "Noor", "Theo", "Ines"],
        timedelta(minutes=2),
        [
            ("Ines", "I finally handed in the thesis 🎓"),
            ("Theo", "LEGEND"),
            ("Sam", "That calls for ramen. Friday?"),
            ("Noor", "I'm in, as long as there's a veggie broth"),
            ("Noor", "Can we do something after?"),
            ("Theo", "Only if it's indoors 🥶"),
            ("Sam", "@Emcee what works for all of us?"),
            (
                HOST_NAME,
                "Noor wants to keep going and Theo wants to stay warm, so I'd pick "
                "**a board game café**. Ines, you haven't said yet: does that suit you?",
            ),
            ("Ines", "Perfect. I intend to win everything"),
        ],
        unread_count=2,
    ),
    Conversation(
        "Who does the dishes",
        RoomType.SETTLE,
        ["Sam", "Theo"],
        timedelta(hours=2),
        [
            ("Sam", "Whoever cooks doesn't wash up. That has always been the rule."),
            ("Theo", "You used eleven pans. For an omelette."),
        ],
        unread_count=1,
    ),
    Conversation(
        "Mia's schedule",
        RoomType.COPARENTING,
        ["Sam", "Alex"],
        timedelta(hours=5),
        [
            ("Alex", "Mia's swimming lesson moves to Thursday next week."),
            ("Alex", "Could you do that pickup? I'm working until six."),
            ("Sam", "Thursday at 5 works. I'll bring her towel."),
        ],
    ),
    Conversation(
        "Us two",
        RoomType.RELATIONSHIPS,
        ["Sam", "Theo"],
        timedelta(days=1),
        [
            ("Theo", "I miss having one evening with no plans and no phones."),
            ("Sam", "Me too. @Emcee how do we make that stick?"),
            (
                HOST_NAME,
                "You both want the same thing, which is a good start. Try this:\n\n"
                "1. Pick **one fixed evening**, so nobody has to ask.\n"
                "2. Take turns choosing what you do.\n"
                "3. If it has to move, name the new day there and then.",
            ),
            ("Theo", "Tuesdays. I'll go first ❤️"),
        ],
    ),
    Conversation(
        "Bedtime help",
        RoomType.PARENTING,
        ["Sam", "Alex", "Noor"],
        timedelta(days=3),
        [
            ("Sam", "@Emcee Mia gets out of bed five times a night. Ideas?"),
            (
                HOST_NAME,
                "Three things to try:\n\n"
                "- The same short routine every night\n"
                "- No screens in the last hour\n"
                "- Walk her back calmly, with few words\n\n"
                "The American Academy of Pediatrics and the NHS both publish guides on children's "
                "sleep. This isn't medical advice, so ask her doctor if it goes on.",
            ),
        ],
    ),
    Conversation(
        "Book swap",
        RoomType.GENERAL,
        ["Sam", "Noor", "Ines", "Alex"],
        timedelta(days=9),
        [
            ("Noor", "Who has my copy of Piranesi?"),
            ("Alex", "Define “has”"),
            ("Ines", "It's holding up his desk"),
        ],
    ),
    Conversation(
        "Lake weekend",
        RoomType.FRIENDS,
        ["Sam", "Noor", "Theo", "Ines", "Alex"],
        timedelta(hours=7),
        [
            ("Sam", "Lake trip this year? I'm offline today, decide without me"),
            ("Noor", "Dangerous words"),
            ("Theo", "Annecy or Aiguebelette?"),
            ("Ines", "Aiguebelette is warmer"),
            ("Alex", "And cheaper"),
            ("Noor", "Aiguebelette it is"),
            ("Theo", "Last weekend of May?"),
            ("Ines", "Works for me"),
            ("Alex", "Same, Mia is at her grandparents'"),
            ("Noor", "Cabin or tents?"),
            ("Theo", "Cabin. I have a back"),
            ("Ines", "The cabins are all booked"),
            ("Theo", "I love tents"),
            ("Noor", "Sam, can you bring the big one?"),
            ("Alex", "I'll do the food shop"),
            ("Noor", "No secret bacon this time"),
            ("Alex", "It was one salad"),
            ("Ines", "There's a train at 8:10"),
            ("Theo", "On a Saturday??"),
            ("Ines", "The next one is at noon"),
            ("Noor", "Sam, do you still have the camping stove?"),
            ("Theo", "Fine. 8:10 at Part-Dieu, and I'm sleeping on the way"),
        ],
        unread_count=21,
    ),
]
