import pytest

from emcee_server.games import hosting
from emcee_server.games.rules.state import HostRequest
from emcee_server.model_client.prompt import DISCLAIMER
from tests.model_server import get_prompt_data, get_prompt_text
from tests.support.assistant import get_used_reply_count
from tests.support.jobs import run_due_jobs

QUESTION = {"question": "Who is the shark?", "answer": "Bruce", "wrong_answers": ["A", "B", "C"]}
RULING = {
    "first_side_summary": "Sam sips.",
    "second_side_summary": "Noor spoons.",
    "reasoning": "The spoon carries it.",
    "winner": "second",
}


def test_model_writes_questions_for_custom_topic(game_chat, model_server):
    model_server.add_rule(marker="90s films", reply={"questions": [QUESTION]})

    game_chat.start_answering(topic="90s films")

    view = game_chat.read_game()["views"]["trivia"]
    assert (view["source"], view["round"]["question"]) == ("model", "Who is the shark?")


def test_written_questions_use_no_quota(game_chat, model_server, sam):
    model_server.add_rule(marker="90s films", reply={"questions": [QUESTION]})

    game_chat.start_answering(topic="90s films")

    assert get_used_reply_count(sam) == 0


@pytest.mark.parametrize(
    "rule",
    [
        {"failure": "http_error"},
        {"reply": "not JSON"},
        {"reply": {"questions": []}},
        {"reply": {"questions": [QUESTION, QUESTION]}},
        {"reply": {"questions": [QUESTION | {"wrong_answers": ["bruce", "B", "C"]}]}},
    ],
)
def test_invalid_questions_fall_back_to_packs(game_chat, model_server, rule):
    model_server.add_rule(marker="90s films", **rule)

    game_chat.start_answering(topic="90s films")

    view = game_chat.read_game()["views"]["trivia"]
    assert (view["source"], len(view["round"]["options"])) == ("fallback", 4)


def test_custom_topic_without_model_falls_back_to_packs(game_chat):
    game_chat.start_answering(topic="90s films")

    assert game_chat.read_game()["views"]["trivia"]["source"] == "fallback"


def test_game_starts_while_model_is_writing(game_chat, model_server):
    game_chat.create_game(topic="90s films")

    game = game_chat.send_command("start").json

    assert (game["state"], game["views"]["trivia"]["source"]) == ("prompt", "writing")


def test_typed_title_of_pack_topic_needs_no_model(game_chat, model_server):
    game_chat.start_answering(topic="film and tv")

    assert (game_chat.read_game()["topic"], model_server.get_requests("")) == ("film-tv", [])


def test_second_game_on_topic_names_earlier_questions(game_chat, model_server):
    model_server.add_rule(marker="90s films", reply={"questions": [QUESTION]})
    game_chat.start_answering(topic="90s films")
    game_chat.send_command("end")

    game_chat.start_answering(topic="90s films")

    request = model_server.get_requests("90s films")[-1]
    assert get_prompt_data(request)["earlier_questions"] == ["Who is the shark?"]


def test_rate_limited_chat_falls_back_to_packs(game_chat, model_server, monkeypatch):
    monkeypatch.setitem(hosting.RATE_LIMITS, HostRequest.QUESTIONS, "1 per hour")
    model_server.add_rule(marker="90s films", reply={"questions": [QUESTION]})
    game_chat.start_answering(topic="90s films")
    game_chat.send_command("end")

    game_chat.start_answering(topic="90s films")

    assert game_chat.read_game()["views"]["trivia"]["source"] == "fallback"


def reveal_would_you_rather(game_chat):
    game_chat.start_answering("wyr", rounds=2)
    for member, side in zip(game_chat.members, (0, 0, 1), strict=True):
        game_chat.submit(member, optionIndex=side)


def test_host_comments_on_reveal(game_chat, model_server):
    model_server.add_rule(reply={"comment": "Theo stands alone."})
    reveal_would_you_rather(game_chat)

    run_due_jobs()

    assert game_chat.get_last_event()["hostComment"] == "Theo stands alone."


def test_comment_prompt_names_players_and_holds_disclaimer(game_chat, model_server):
    reveal_would_you_rather(game_chat)

    run_due_jobs()

    [request] = model_server.get_requests("")
    assert get_prompt_data(request)["reveal"]["options"][1]["player_ids"] == ["Theo"]
    assert DISCLAIMER in get_prompt_text(request)


def test_comment_for_finished_reveal_is_not_requested(game_chat, model_server):
    reveal_would_you_rather(game_chat)
    for member in game_chat.members:
        game_chat.submit(member, isReady=True)

    run_due_jobs()

    assert model_server.get_requests("") == []


def hear_case(game_chat):
    sam, noor, theo = game_chat.members
    game_chat.start_answering("court")
    game_chat.submit(sam, text="You can sip it.")
    game_chat.submit(noor, text="It needs a spoon.")
    game_chat.submit(theo, optionIndex=0)
    run_due_jobs()
    return game_chat.get_last_event()["views"]["court"]


def test_judge_summarizes_each_side_and_rules(game_chat, model_server):
    model_server.add_rule(marker="It needs a spoon.", reply=RULING)

    view = hear_case(game_chat)

    assert [side["summary"] for side in view["sides"]] == ["Sam sips.", "Noor spoons."]
    assert game_chat.get_scores() == {"Sam": 50, "Noor": 100, "Theo": 0}


def test_jury_decides_when_ruling_lacks_summary(game_chat, model_server):
    model_server.add_rule(marker="It needs a spoon.", reply=RULING | {"second_side_summary": " "})

    view = hear_case(game_chat)

    assert view["verdict"] == {"source": "jury", "winningSide": 0, "reasoning": None}


def test_host_raises_stakes_of_story(game_chat, model_server, sam):
    model_server.add_rule(marker="A goose arrived.", reply={"twist": "It had a lawyer."})
    game_chat.start_answering("escalated", rounds=2)
    game_chat.submit(sam, text="A goose arrived.")

    while game_chat.get_last_event()["round"] == 1:
        game_chat.pass_deadline()

    [story] = game_chat.get_last_event()["views"]["escalated"]["stories"]
    assert story["lines"][-1] == {"text": "It had a lawyer.", "authorId": None}
