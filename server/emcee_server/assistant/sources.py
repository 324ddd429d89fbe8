"""The organizations that the host may name as sources in a Parenting chat."""

from dataclasses import dataclass


@dataclass(frozen=True)
class Source:
    name: str
    url: str
    topics: str


PARENTING_SOURCES = (
    Source(
        "American Academy of Pediatrics",
        "https://www.healthychildren.org",
        "child health, sleep, feeding, screen time, discipline",
    ),
    Source("NHS", "https://www.nhs.uk", "babies, common illnesses, when to see a doctor"),
    Source("CDC", "https://www.cdc.gov", "developmental milestones, safety"),
    Source("World Health Organization", "https://www.who.int", "nutrition, physical activity"),
    Source("UNICEF Parenting", "https://www.unicef.org/parenting", "early learning, wellbeing"),
    Source("Zero to Three", "https://www.zerotothree.org", "infants, toddlers, tantrums"),
    Source(
        "Raising Children Network",
        "https://raisingchildren.net.au",
        "behavior and routines from birth to the teenage years",
    ),
    Source("Child Mind Institute", "https://childmind.org", "anxiety, attention, learning"),
    Source("Common Sense Media", "https://www.commonsensemedia.org", "games, films, phones"),
)
