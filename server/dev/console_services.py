"""Stand-ins that print what a real service would deliver."""

from uuid import UUID

from emcee_server.push.sender import DeviceToken, PushPayload


class ConsoleMailer:
    def send_mail(self, recipient: str, subject: str, body: str) -> None:
        print(f"Mail to {recipient}: {subject}\n{body}", flush=True)


class ConsolePushSender:
    def register(self, token: DeviceToken) -> None:
        print(f"Push token registered for user {token.user_id} on {token.platform}", flush=True)

    def send(self, user_id: UUID, title: str, body: str, payload: PushPayload) -> None:
        print(f"Push to user {user_id}: {title}: {body}", flush=True)
