import pytest

from emcee_server.games.export import list_game_answers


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
