from datetime import UTC, datetime, timedelta

import pytest
import time_machine

from civar.core.clock import get_today
from tests.builders.accounts import create_customer
from tests.builders.catalog import get_service_id
from tests.builders.photos import upload_photo
from tests.builders.quote_requests import (
    build_required_answers,
    create_quote_request,
    post_quote_request,
)
from tests.harness import read_json

MALFORMED_NUMBER = "Enter a number without a unit or thousands separator, such as 1200 or 2.5."
CHOICE_ANSWERS = {"leak_location": "kitchen", "is_water_shut_off": "yes"}


def read_field_errors(response):
    assert response.status_code == 422, response.text
    return response.json()["fieldErrors"]


def get_date(day_offset):
    return (get_today() + timedelta(days=day_offset)).isoformat()


@pytest.mark.parametrize(
    "description",
    ["Leak, help", " " * 20, "💧" * 10, " " + "a" * 19 + " ", "\u200b" * 20, "s\u0327" * 10],
)
def test_a_short_description_is_refused_and_creates_nothing(customer, description):
    response = post_quote_request(customer, description=description)

    assert read_field_errors(response) == {"description": "Write at least 20 characters."}
    assert read_json(customer.get("/requests"))["items"] == []


@pytest.mark.parametrize("description", ["a" * 20, "💧" * 1000, "'); DROP TABLE quotes; <b>"])
def test_a_valid_description_is_stored_unchanged(customer, description):
    assert create_quote_request(customer, description=description)["description"] == description


@pytest.mark.parametrize(
    ("field_name", "value"),
    [
        ("description", "a" * 1001),
        ("address", "a" * 201),
        ("budgetTry", 0),
        ("budgetTry", -5),
        ("budgetTry", 2.4),
        ("budgetTry", "1.500"),
        ("budgetTry", 10_000_001),
        ("lat", 52.5),
        ("district", "Atlantis"),
        ("dateFrom", "31.02.2027"),
    ],
)
def test_an_invalid_value_gives_an_error_for_its_field(customer, field_name, value):
    response = post_quote_request(customer, **{field_name: value})

    assert list(read_field_errors(response)) == [field_name]


def test_a_decomposed_description_is_stored_composed(customer):
    quote_request = create_quote_request(customer, description="g\u0306" * 1000)

    assert quote_request["description"] == "ğ" * 1000


def test_seven_photos_are_refused(customer):
    response = post_quote_request(customer, photoUrls=[upload_photo(customer) for _ in range(7)])

    assert read_field_errors(response) == {"photoUrls": "Add at most 6."}


@pytest.mark.parametrize(
    ("from_offset", "to_offset", "field_name"),
    [(-1, 3, "dateFrom"), (3, 2, "dateTo"), (0, 731, "dateTo")],
)
def test_an_invalid_date_range_is_refused(customer, from_offset, to_offset, field_name):
    response = post_quote_request(
        customer, dateFrom=get_date(from_offset), dateTo=get_date(to_offset)
    )

    assert list(read_field_errors(response)) == [field_name]


def test_an_urgent_request_must_start_today(customer):
    response = post_quote_request(customer, isUrgent=True, dateFrom=get_date(1))

    assert read_field_errors(response) == {"dateFrom": "An urgent request must start today."}


@pytest.mark.parametrize(("date", "expected_status"), [("2030-03-12", 201), ("2030-03-11", 422)])
def test_today_is_the_date_in_istanbul_just_after_midnight(server, date, expected_status):
    with time_machine.travel(datetime(2030, 3, 11, 21, 30, tzinfo=UTC)):
        response = post_quote_request(create_customer(server), dateFrom=date, dateTo=date)

    assert response.status_code == expected_status


def test_answers_are_returned_with_their_texts_in_question_order(customer):
    answers = {"is_water_shut_off": "not_sure", "leak_count": 2, "leak_location": "kitchen"}

    details = create_quote_request(customer, answers=answers)["answerDetails"]

    assert [(each["questionText"]["en"], each["optionText"]) for each in details] == [
        ("Where is the leak?", {"tr": "Mutfak", "en": "Kitchen"}),
        ("How many leaks are there?", None),
        ("Is the water shut off?", {"tr": "Emin değilim", "en": "Not sure"}),
    ]


def test_blank_optional_answers_are_left_out(customer):
    answers = {**CHOICE_ANSWERS, "leak_count": None, "fixture_brand": "  "}

    assert create_quote_request(customer, answers=answers)["answers"] == CHOICE_ANSWERS


@pytest.mark.parametrize("value", [2.5, "2,5", " 2.5 "])
def test_a_measure_accepts_either_decimal_separator(customer, value):
    service_slug, question_id = "interior-painting", "floor_area"
    answers = {**build_required_answers(get_service_id(service_slug)), question_id: value}

    quote_request = create_quote_request(customer, service_slug=service_slug, answers=answers)

    assert quote_request["answers"][question_id] == 2.5


@pytest.mark.parametrize(
    ("question_id", "value", "expected_message"),
    [
        ("leak_location", None, "Choose one of the options."),
        ("leak_location", "attic", "Choose one of the options."),
        ("leak_count", "many", MALFORMED_NUMBER),
        ("leak_count", "1.500", MALFORMED_NUMBER),
        ("leak_count", 2.5, "Enter a whole number."),
        ("leak_count", -1, "Enter a number from 0 to 1,000,000."),
        ("fixture_brand", "a" * 201, "Write at most 200 characters."),
        ("pet_name", "Pamuk", "This service has no such question."),
    ],
)
def test_an_invalid_answer_gives_an_error_for_its_question(
    customer, question_id, value, expected_message
):
    response = post_quote_request(customer, answers={**CHOICE_ANSWERS, question_id: value})

    assert read_field_errors(response) == {f"answers.{question_id}": expected_message}
