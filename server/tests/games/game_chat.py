"""Plays a game through the HTTP API and sockets, with a clock that the test moves."""

from datetime import datetime
from uuid import uuid4

from tests.factories import create_chat
from tests.support.clients import ApiClient, SocketClient
from tests.support.jobs import run_due_jobs


class GameChat:
    """A chat whose members all have a connected socket. The first member owns it."""

    def __init__(self, clock, *members, **chat_fields):
        self.clock = clock
        self.members = members
        self.chat = create_chat(*members, **chat_fields)
        self.apis = {member: ApiClient(member) for member in members}
        self.sockets = {member: SocketClient(member) for member in members}
        self.chat_path = f"/chats/{self.chat.id}"
        self.game_id = None

    def create_game(self, game_type="trivia", user=None, **fields):
        body = {"clientId": str(uuid4()), "type": game_type, "rounds": 1} | fields
        response = self.apis[user or self.members[0]].post(f"{self.chat_path}/games", body)
        self.game_id = response.json.get("id", self.game_id)
        return response

    def join_game(self, user):
        return self.sockets[user].emit("game:join", {"gameId": self.game_id})

    def send_command(self, command, user=None):
        path = f"{self.chat_path}/games/{self.game_id}/{command}"
        return self.apis[user or self.members[0]].post(path)

    def read_game(self, user=None):
        path = f"{self.chat_path}/games/{self.game_id}"
        return self.apis[user or self.members[0]].get(path).json

    def start_answering(self, game_type="trivia", players=None, **fields):
        self.create_game(game_type, **fields)
        for user in players or self.members:
            self.join_game(user)
        run_due_jobs()
        self.send_command("start")
        self.pass_deadline()

    def submit(self, user, step=None, client_id=None, **action):
        game = self.get_last_event(user)
        payload = {
            "gameId": self.game_id,
            "clientId": client_id or str(uuid4()),
            "step": game["step"] if step is None else step,
            "action": action,
        }
        event_name = "game:answer" if game["state"] == "answering" else "game:vote"
        return self.sockets[user].emit(event_name, payload)

    def pass_deadline(self):
        self.clock.move_to(datetime.fromisoformat(self.get_last_event()["deadlineAt"]))
        run_due_jobs()

    def finish_game(self):
        while self.get_last_event()["state"] != "finished":
            self.pass_deadline()

    def get_last_event(self, user=None):
        return self.sockets[user or self.members[0]].get_events("game:state")[-1]

    def get_scores(self):
        return {player["displayName"]: player["score"] for player in self.read_game()["players"]}
