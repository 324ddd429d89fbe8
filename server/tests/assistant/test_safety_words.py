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
        "i cant breath",
        "I can\u00b4t breathe",
        "cant breatheee",
        "i can't fucking breathe",
        "he can barely breathe",
        "*can't* breathe",
        "shes choking",
        "hes not waking up",
        "dad just collapsed",
        "mum is having a heartattack",
        "I took all my sleeping pills",
        "he od'd on something",
        "i want to killll my self",
        "im gonna kms",
        "i wanna end it all",
        "I don't want to be here anymore",
        "i dont want to live.",
        "everyone would be better off without me",
        "self-harming again",
        "he hit me",
        "hes hitting me",
        "someone's breaking into the house",
        "our house's on fire",
        "CALL AMBULANCE",
        "call the police!!",
        "EMERGENCY!!!",
        "im in danger",
        "I can't bre\u200bathe",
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
        "The app is unresponsive",
        "It is only 5 kms away",
        "I don't want to live in Paris",
        "She hit me up yesterday",
        "My idea got shot down",
        "Who is the emergency contact?",
        "I cut myself a slice",
    ],
)
def test_figure_of_speech_is_not_detected(text):
    assert not contains_emergency_words(text)
