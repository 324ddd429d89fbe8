from tests.factories import create_user, create_weekly_idea
from tests.places.factories import LYON
from tests.plans.factories import build_plan_body
from tests.route_scenarios.group import Group


def browse_places(group: Group) -> None:
    owner = group.owner
    owner.get("/cities", query="Lyo")
    owner.get("/cities/nearest", **LYON)
    place_path = f"/places/{owner.get('/places', **LYON)['suggestions'][0]['place']['id']}"
    owner.get(place_path)
    owner.get(f"{place_path}/opening-hours")
    owner.get(f"/shows/{owner.get('/shows', **LYON)['shows'][0]['id']}")


def host_plan(group: Group) -> None:
    owner, member, guest = group.owner, group.member, group.sign_in(create_user())
    owner.post("/event-drafts", occasion="birthday", title="Dinner", placeName="Nori")
    body = build_plan_body(*group.users[1:-1], chatId=str(group.chat.id))
    path = f"/plans/{owner.post('/plans', **body)['id']}"
    owner.patch(path, title="Late dinner", venue=body["venue"], startsAt=body["startsAt"])
    owner.post(f"{path}/invitees", inviteeIds=group.user_ids[-1:])
    member.put(f"{path}/answer", answer="yes")

    item = owner.create(f"{path}/checklist", text="Cake")["checklist"][-1]
    member.patch(f"{path}/checklist/{item['id']}", isClaimed=True)
    member.get("/plans")
    member.get(path)
    member.get(f"{path}/calendar")
    owner.delete(f"{path}/checklist/{item['id']}")

    invite_path = f"/plan-invites/{owner.post(f'{path}/link')['url'].rpartition('/')[2]}"
    guest.get(invite_path)
    guest.post(f"{invite_path}/answer", answer="yes")
    owner.delete(f"{path}/link")
    owner.post(f"{path}/cancel")


def accept_weekly_idea(group: Group) -> None:
    path = f"/weekly-ideas/{create_weekly_idea(*group.users[:2]).id}"
    group.owner.get("/weekly-ideas")
    for client in (group.owner, group.member):
        client.put(f"{path}/answer", answer="yes")
    group.owner.post(f"{path}/plan")


def vote_in_poll(group: Group) -> None:
    polls_path = f"{group.chat_path}/polls"
    poll = group.owner.create(
        polls_path, question="When?", options=["Friday", "Saturday"], allowsMultiple=True
    )
    path = f"{polls_path}/{poll['id']}"
    group.member.put(f"{path}/votes", optionIds=[option["id"] for option in poll["options"]])
    group.member.get(path)
    group.owner.post(f"{path}/close")


def find_time(group: Group) -> None:
    path = group.owner.create_path(f"{group.chat_path}/time-searches")
    for client in (group.owner, group.member):
        client.put(f"{path}/participation", isParticipating=True)
    group.owner.get(path)
    group.owner.post(f"{path}/poll")


SCENARIOS = [browse_places, host_plan, accept_weekly_idea, vote_in_poll, find_time]
