from uuid import UUID

from emcee_server.games.service import join_game
from tests.route_scenarios.group import MEMBER_NAMES, Group


def play_game(group: Group) -> None:
    owner, chat_path = group.owner, group.chat_path
    game = owner.create(f"{chat_path}/games", type="wyr", rounds=5)
    for user in group.users[1:]:
        join_game(group.chat.id, UUID(game["id"]), user.id)
    path = f"{chat_path}/games/{game['id']}"
    owner.post(f"{path}/start")
    owner.get(f"{chat_path}/active-game")
    owner.get(path)
    group.member.post(f"{path}/leave")
    owner.post(f"{path}/end")
    owner.get(f"{chat_path}/leaderboard")


def share_host_mode_result(group: Group) -> None:
    players = [{"name": name, "score": index} for index, name in enumerate(MEMBER_NAMES)]
    group.owner.get("/host-mode/content")
    path = group.owner.create_path(
        f"{group.chat_path}/host-mode-results", gameType="trivia", localPlayers=players
    )
    group.member.get(path)


SCENARIOS = [play_game, share_host_mode_result]
