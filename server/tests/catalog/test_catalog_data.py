import re
from pathlib import Path

import pytest

from civar.catalog.entries import NOT_SURE_OPTION_ID, QuestionType
from civar.catalog.loader import DATA_DIRECTORY, check_categories, get_catalog, read_category

ARTWORK_DIRECTORY = Path(__file__).parents[3] / "assets" / "artwork"
SEARCH_SIGNATURE_BIT_COUNT = 384

CATEGORIES = [read_category(path) for path in DATA_DIRECTORY.glob("categories/*.yaml")]
SERVICES = [service for category in CATEGORIES for service in category.services]
QUESTIONS = [question for service in SERVICES for question in service.questions]


def has_duplicates(values):
    return len(values) != len(set(values))


def test_catalog_has_at_least_24_categories_and_150_services():
    assert len(CATEGORIES) >= 24
    assert len(SERVICES) >= 150


def test_categories_fill_exactly_the_four_groups():
    assert {each.group for each in CATEGORIES} == {group.slug for group in get_catalog().groups}


@pytest.mark.parametrize("entries", [CATEGORIES, SERVICES], ids=["categories", "services"])
def test_slugs_are_unique(entries):
    assert not has_duplicates([entry.slug for entry in entries])


def test_each_entry_has_its_own_bit_in_the_search_index():
    bits = [entry.number % SEARCH_SIGNATURE_BIT_COUNT for entry in CATEGORIES + SERVICES]

    assert not has_duplicates(bits)


@pytest.mark.parametrize("field_name", ["slug", "number"])
def test_repeated_slug_or_number_is_refused_by_name(field_name):
    category = CATEGORIES[0].model_copy(deep=True)
    repeated_value = getattr(category.services[0], field_name)
    setattr(category.services[1], field_name, repeated_value)

    with pytest.raises(ValueError, match=f"share a {field_name}: .*{repeated_value}"):
        check_categories([category])


def test_every_artwork_is_in_the_app():
    entries = get_catalog().groups + CATEGORIES + SERVICES
    available_names = {path.stem for path in ARTWORK_DIRECTORY.iterdir()}

    assert {entry.artwork for entry in entries} - available_names == set()


def test_question_ids_are_unique_within_a_service():
    assert [s.slug for s in SERVICES if has_duplicates([q.id for q in s.questions])] == []


def test_option_ids_are_unique_within_a_question():
    assert [q.id for q in QUESTIONS if has_duplicates([option.id for option in q.options])] == []


def test_choice_questions_have_two_options_and_not_sure():
    choices = [question for question in QUESTIONS if question.type is QuestionType.CHOICE]

    assert min(len(question.options) for question in choices) >= 3
    assert {question.options[-1].id for question in choices} == {NOT_SURE_OPTION_ID}


def test_every_text_is_in_both_languages():
    texts = [entry.name for entry in CATEGORIES + SERVICES]
    texts += [question.text for question in QUESTIONS]
    texts += [option.text for question in QUESTIONS for option in question.options]

    assert [text for text in texts if not (text.tr.strip() and text.en.strip())] == []


def test_no_question_asks_for_a_diagnosis():
    pattern = re.compile(r"diagnos|symptom|medication|illness|disease", re.IGNORECASE)
    health_services = [each for each in SERVICES if each.category_slug in ("health", "care")]

    texts = [question.text.en for service in health_services for question in service.questions]

    assert list(filter(pattern.search, texts)) == []
