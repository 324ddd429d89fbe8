"""Sequences of successful requests that together call every operation of the OpenAPI file.

A scenario is a function of a `Group`. The fuzzer varies each request and the routes benchmark times
it, so a new operation needs a request in one of them.
"""

from tests.route_scenarios import accounts, assistant, chats, games, gifts, plans

SCENARIOS = [
    scenario
    for module in (chats, assistant, games, gifts, plans, accounts)
    for scenario in module.SCENARIOS
]
