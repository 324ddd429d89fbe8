from tests.gifts.client import ITEM, build_terms
from tests.route_scenarios.group import Group


def organize_gift(group: Group) -> None:
    owner, member, path = group.owner, group.member, f"{group.chat_path}/gifts"
    recipient_id, terms = group.user_ids[-1], build_terms(group.users[:-1])
    owner.get(f"{path}/currencies")
    owner.post(f"{path}/suggestions", recipientId=recipient_id, budget=5000, currencyCode="EUR")

    idea_path = owner.create_path(f"{path}/ideas", recipientId=recipient_id, **ITEM)
    owner.put(idea_path, **ITEM | {"price": 9000})
    member.put(f"{idea_path}/vote")

    wish_path = owner.create_path(f"{path}/wishes", **ITEM)
    owner.put(wish_path, **ITEM | {"price": 9000})
    member.put(f"{wish_path}/claim")

    split_path = owner.create_path(f"{path}/splits", recipientId=recipient_id, **terms)
    share = owner.put(split_path, **terms | {"total": 7000})["shares"][1]
    owner.put(f"{split_path}/shares/{share['id']}/payment", paidAmount=1000)

    member.get(path)
    member.delete(f"{idea_path}/vote")
    member.delete(f"{wish_path}/claim")
    for entry_path in (idea_path, wish_path, split_path):
        owner.delete(entry_path)


SCENARIOS = [organize_gift]
