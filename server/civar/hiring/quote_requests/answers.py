"""Answers to a service's questions: validation on input, and their texts on output."""

import re
from collections.abc import Mapping
from uuid import UUID

from civar.catalog.entries import QuestionEntry, QuestionType
from civar.catalog.loader import get_catalog
from civar.core.errors import InvalidFieldsError
from civar.core.localization import LocalizedText, localize_integer
from civar.core.schemas import InvalidValueError
from civar.core.validation import (
    CHOICE,
    INVALID,
    MESSAGES_BY_ERROR_TYPE,
    WHOLE_NUMBER,
)
from civar.hiring.quote_requests.schemas import Answer, AnswerValue

MAX_NUMBER = 1_000_000
MAX_TEXT_LENGTH = 200
# Three digits after the separator could be a thousands group, so such a text is refused.
DECIMAL_TEXT = re.compile(r"[0-9]{1,7}([.,][0-9]{1,2})?")

UNKNOWN_QUESTION = LocalizedText(
    tr="Bu hizmette böyle bir soru yok.", en="This service has no such question."
)
MALFORMED_NUMBER = LocalizedText(
    tr="Birim ve binlik ayırıcı olmadan bir sayı gir: 1200 ya da 2,5 gibi.",
    en="Enter a number without a unit or thousands separator, such as 1200 or 2.5.",
)
NUMBER_OUT_OF_RANGE = LocalizedText(
    tr="0 ile {limit} arasında bir sayı gir.", en="Enter a number from 0 to {limit}."
).format(limit=localize_integer(MAX_NUMBER))
TEXT_TOO_LONG = MESSAGES_BY_ERROR_TYPE["string_too_long"].format(max_length=MAX_TEXT_LENGTH)


def parse_number(question: QuestionEntry, value: str | float) -> float:
    if isinstance(value, str):
        if not DECIMAL_TEXT.fullmatch(value):
            raise InvalidValueError(MALFORMED_NUMBER)
        value = float(value.replace(",", "."))
    if not 0 <= value <= MAX_NUMBER:
        raise InvalidValueError(NUMBER_OUT_OF_RANGE)
    if question.unit is None and value % 1:
        raise InvalidValueError(WHOLE_NUMBER)
    return value


def parse_answer(question: QuestionEntry, value: AnswerValue) -> AnswerValue:
    """Return the value to store, or None if an optional question is unanswered."""
    if question.type is QuestionType.CHOICE:
        if value not in [option.id for option in question.options]:
            raise InvalidValueError(CHOICE)
        return value
    if value is None or value == "":
        return None
    if question.type is QuestionType.NUMBER:
        return parse_number(question, value)
    if not isinstance(value, str):
        raise InvalidValueError(INVALID)
    if len(value) > MAX_TEXT_LENGTH:
        raise InvalidValueError(TEXT_TOO_LONG)
    return value


def parse_answers(service_id: UUID, values: Mapping[str, AnswerValue]) -> dict[str, str | float]:
    questions = {question.id: question for question in get_catalog().services[service_id].questions}
    errors = dict.fromkeys(values.keys() - questions.keys(), UNKNOWN_QUESTION)
    answers = {}
    for question_id, question in questions.items():
        try:
            if (answer := parse_answer(question, values.get(question_id))) is not None:
                answers[question_id] = answer
        except InvalidValueError as error:
            errors[question_id] = error.user_message
    if errors:
        raise InvalidFieldsError({f"answers.{key}": message for key, message in errors.items()})
    return answers


def describe_answers(service_id: UUID, answers: Mapping[str, str | float]) -> list[Answer]:
    """Pair `answers` with the catalog's current texts, in the order of the questions."""
    return [
        Answer(
            question_id=question.id,
            question_text=question.text,
            type=question.type,
            value=answers[question.id],
            option_text=next(
                (option.text for option in question.options if option.id == answers[question.id]),
                None,
            ),
            unit=question.unit,
        )
        for question in get_catalog().services[service_id].questions
        if question.id in answers
    ]
