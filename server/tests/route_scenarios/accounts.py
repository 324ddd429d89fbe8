from uuid import uuid4

from tests.billing.test_app_store import sign_transaction
from tests.factories import create_user
from tests.passkeys.authenticator import Authenticator
from tests.route_scenarios.client import Client
from tests.route_scenarios.group import Group
from tests.support.attachments import encode_image
from tests.support.smtp import read_mails

AVATAR = encode_image(size=(1024, 1024))


def read_public_routes(group: Group) -> None:
    Client(group.session).get("/health")
    Client(group.session).get("/readiness")
    Client(group.session).get("/legal-links")
    for file_name in ("apple-app-site-association", "assetlinks.json"):
        group.session.send_request("GET", f"/.well-known/{file_name}")


def sign_in_by_mail(group: Group) -> None:
    visitor, email = Client(group.session), f"{uuid4().hex}@example.com"
    visitor.post("/auth/codes", email=email)
    mail = read_mails(group.services.mail_directory, email)[-1]
    session = visitor.post("/auth/sessions", email=email, code=mail["Subject"].split()[0])
    renewal = Client(group.session, session["token"]).post("/auth/session/renewal")
    Client(group.session, renewal["token"]).delete("/auth/session")


def sign_in_by_passkey(group: Group) -> None:
    visitor, authenticator = Client(group.session), Authenticator()
    credential = authenticator.create_credential(group.owner.post("/me/passkey-challenges"))
    passkey = group.owner.post("/me/passkeys", **credential)
    answer = authenticator.sign_challenge(visitor.post("/auth/passkey-challenges"))
    second_device = Client(group.session, visitor.post("/auth/passkey-sessions", **answer)["token"])
    group.owner.delete(f"/me/devices/{second_device.get('/me/devices')['currentDeviceId']}")
    group.owner.get("/me/passkeys")
    group.owner.delete(f"/me/passkeys/{passkey['id']}")


def edit_profile(group: Group) -> None:
    owner = group.owner
    owner.get("/me")
    owner.patch("/me", displayName="Samira")
    owner.get(owner.send_request("PUT", "/me/avatar", data=AVATAR)["avatarUrl"])
    owner.delete("/me/avatar")
    owner.put("/me/push-token", platform="ios", value=uuid4().hex * 2)
    owner.get("/me/notification-settings")
    owner.patch("/me/notification-settings", category="games", isEnabled=False)


def subscribe_to_tier(group: Group) -> None:
    chain = group.services.app_store_chain
    proof = sign_transaction(chain, group.users[0], originalTransactionId=uuid4().hex)
    group.owner.get("/tiers")
    group.owner.post("/me/purchases", store="appStore", proof=proof)
    payload = chain.sign_claims({"data": {"signedTransactionInfo": proof}})
    Client(group.session).post("/store-notifications?store=appStore", signedPayload=payload)
    group.owner.get("/me/billing")
    group.owner.get("/me/usage")


def manage_friends(group: Group) -> None:
    owner, stranger = group.owner, create_user()
    stranger_client = group.sign_in(stranger)
    owner.put("/me/friend-link")
    link_path = f"/friend-links/{owner.post('/me/friend-link/reset')['code']}"
    stranger_client.get(link_path)
    stranger_client.post(f"{link_path}/request")
    owner.put(f"/friends/{stranger.id}")
    owner.get("/friends")
    owner.delete(f"/friends/{stranger.id}")
    group.member.post(f"{group.chat_path}/members/{group.user_ids[2]}/friend-request")
    owner.create(f"/users/{group.user_ids[2]}/reports", reason="spam", details="Advertising")
    owner.put(f"/blocks/{group.user_ids[2]}")
    owner.delete(f"/blocks/{group.user_ids[2]}")


def delete_account(group: Group) -> None:
    """Runs last in a round, when the owner has data of every feature."""
    group.owner.get("/me/export")
    group.owner.get(group.owner.post("/me/archive-links")["url"])
    group.owner.delete("/me")


SCENARIOS = [
    read_public_routes,
    sign_in_by_mail,
    sign_in_by_passkey,
    edit_profile,
    subscribe_to_tier,
    manage_friends,
    delete_account,
]
