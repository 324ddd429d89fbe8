import pytest

from emcee_server.safety_words import contains_emergency_words


@pytest.mark.parametrize(
    "text",
    [
        "I can't breathe",
        "I CAN’T\nBREATHE",
        "help, she's choking",
        "the baby swallowed a button battery",
        "I want to kill myself",
        "I've been feeling suicidal",
        "he threatened to kill me",
        "Dad is having a stroke",
        "someone call an ambulance",
    ],
)
def test_emergency_is_detected(text):
    assert contains_emergency_words(text)


@pytest.mark.parametrize(
    "text",
    [
        "This quiz is killing me",
        "I'm dying of laughter",
        "Let's watch Suicide Squad",
        "Theo is drowning in homework",
        "You nearly gave me a heart attack",
        "Noor is beating me at trivia",
        "I want to diet",
        "We are in danger of missing the film",
    ],
)
def test_figure_of_speech_is_not_detected(text):
    assert not contains_emergency_words(text)
