"""Multiple-choice questions, as Trivia and Bet On Me ask them."""

from random import Random

from pydantic import BaseModel, ConfigDict, Field


class Question(BaseModel):
    model_config = ConfigDict(validate_by_name=True)

    question: str
    answer: str
    wrong_answers: list[str] = Field(validation_alias="wrongAnswers")


def shuffle_options(question: Question, random: Random) -> list[str]:
    options = [question.answer, *question.wrong_answers]
    random.shuffle(options)
    return options
