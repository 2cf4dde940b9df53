from unicodedata import normalize

import pytest

from civar.catalog.matching import match_services


def list_slugs(query):
    return [service.slug for service in match_services(query)]


@pytest.mark.parametrize(
    ("query", "clean_query"),
    [
        ("tesistçı", "tesisatçı"),
        ("elektirikçi", "elektrikçi"),
        ("kuvaför", "kuaför"),
        ("çamaşır makinası", "çamaşır makinesi"),
        ("plummer", "plumber"),
        ("electrican", "electrician"),
    ],
)
def test_misspelling_gives_the_correct_spellings_services(query, clean_query):
    assert list_slugs(query) == list_slugs(clean_query) != []


@pytest.mark.parametrize(
    ("query", "clean_query"),
    [
        ("bahçemi", "bahçe"),
        ("camları", "cam"),
        ("koltuğumu", "koltuk"),
        ("dolabım", "dolap"),
        ("elektrikçiye", "elektrikçi"),
        ("painters", "painter"),
    ],
)
def test_inflected_word_gives_its_stems_services(query, clean_query):
    assert list_slugs(query) == list_slugs(clean_query) != []


@pytest.mark.parametrize(
    ("query", "clean_query"),
    [
        ("en yakın çilingir", "çilingir"),
        ("bir kuaför lazım", "kuaför"),
        ("kombi ustası", "kombi"),
        ("I need a plumber", "plumber"),
    ],
)
def test_stop_words_do_not_change_the_services(query, clean_query):
    assert list_slugs(query) == list_slugs(clean_query) != []


def test_stop_word_alone_is_matched():
    assert "tiling" in list_slugs("usta")


def test_decomposed_text_with_other_whitespace_gives_the_same_services():
    assert list_slugs(normalize("NFD", "su\u00a0kaçağı\t")) == list_slugs("su kaçağı") != []


def test_services_of_a_matching_category_come_first():
    assert list_slugs("bahçe")[0] == "garden-maintenance"


@pytest.mark.parametrize("query", ["avukat", "doktor", "lawyer", "pizza"])
def test_word_for_no_catalog_service_is_not_corrected(query):
    assert list_slugs(query) == []
