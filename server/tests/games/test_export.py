import pytest

from emcee_server.games.export import list_game_answers
from tests.support.clients import ApiClient


def download_choices(user):
    [row] = ApiClient(user).get("/me/export").json["sections"]["gameAnswers"]
    return row["choices"]


@pytest.mark.parametrize("game_type", ["fillin", "whosaid", "court", "escalated"])
def test_export_holds_only_the_players_own_text(game_chat, sam, noor, game_type):
    game_chat.start_answering(game_type)
    game_chat.submit(sam, text="A goose")
    game_chat.submit(noor, text="A lawyer")

    [row] = list_game_answers(sam.id)

    assert row["texts"] == ["A goose"]


def test_export_holds_all_three_statements(game_chat, sam):
    game_chat.start_answering("twotruths")
    game_chat.submit(sam, statements=["One", "Two", "Three"])

    [row] = list_game_answers(sam.id)

    assert sorted(row["texts"]) == ["One", "Three", "Two"]


def test_export_omits_a_game_that_the_member_did_not_join(game_chat, sam, noor, theo):
    game_chat.start_answering("wyr", players=[sam, noor])

    assert list_game_answers(theo.id) == []


def test_export_holds_only_the_players_own_option(game_chat, sam, noor):
    game_chat.start_answering("trivia")
    view = game_chat.read_game(sam)["views"]["trivia"]["round"]
    game_chat.submit(sam, optionIndex=2)
    game_chat.submit(noor, optionIndex=3)

    assert download_choices(sam) == [
        {"round": 1, "question": view["question"], "answer": view["options"][2]["text"]}
    ]


def test_export_keeps_a_choice_after_the_game_ends(game_chat, sam):
    game_chat.start_answering("wyr")
    option = game_chat.read_game(sam)["views"]["wyr"]["options"][1]
    game_chat.submit(sam, optionIndex=1)
    game_chat.finish_game()

    assert [choice["answer"] for choice in download_choices(sam)] == [option["text"]]


def test_export_names_the_player_who_got_the_vote(game_chat, sam, noor):
    game_chat.start_answering("mostlikely")
    game_chat.submit(sam, playerId=str(noor.id))

    assert [choice["answer"] for choice in download_choices(sam)] == ["Noor"]


def test_export_does_not_name_a_deleted_player(game_chat, sam, noor):
    game_chat.start_answering("mostlikely")
    game_chat.submit(sam, playerId=str(noor.id))
    ApiClient(noor).delete("/me")

    assert [choice["answer"] for choice in download_choices(sam)] == ["Deleted user"]
