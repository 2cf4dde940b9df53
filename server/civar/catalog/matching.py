"""Type-ahead matching of service and category names and synonyms, in both languages."""

from dataclasses import dataclass
from functools import cache

from civar.catalog.entries import CategoryEntry, ServiceEntry
from civar.catalog.loader import get_catalog
from civar.catalog.words import list_completions, normalize_word, split_search_words
from civar.core.text import split_folded_words

Phrase = tuple[str, ...]


@dataclass(frozen=True)
class SearchableService:
    service: ServiceEntry
    own_phrases: list[Phrase]
    category_phrases: list[Phrase]
    words: frozenset[str]


def list_texts(entry: ServiceEntry | CategoryEntry) -> list[str]:
    return [entry.name.tr, entry.name.en, *entry.synonyms.tr, *entry.synonyms.en]


def collect_words(entry: ServiceEntry | CategoryEntry) -> frozenset[str]:
    return frozenset(split_folded_words(" ".join(list_texts(entry))))


@cache
def list_searchable_services() -> list[SearchableService]:
    return [
        SearchableService(
            service=service,
            own_phrases=[split_search_words(text) for text in list_texts(service)],
            category_phrases=[split_search_words(text) for text in list_texts(category)],
            words=collect_words(service) | collect_words(category),
        )
        for category in get_catalog().categories.values()
        for service in category.services
    ]


@cache
def get_vocabulary() -> frozenset[str]:
    return frozenset().union(*(searchable.words for searchable in list_searchable_services()))


def score_phrases(phrases: list[Phrase], typed_words: Phrase, matches: list[set[str]]) -> int:
    if typed_words in phrases:
        return 2
    return any(all(not match.isdisjoint(phrase) for match in matches) for phrase in phrases)


def match_services(query: str) -> list[ServiceEntry]:
    """Return the services that match the most words of `query`, best first."""
    vocabulary = get_vocabulary()
    typed_words = tuple(normalize_word(word, vocabulary) for word in split_search_words(query))
    matches = [list_completions(word, vocabulary) for word in typed_words]

    def count_matched_words(searchable: SearchableService) -> int:
        return sum(not match.isdisjoint(searchable.words) for match in matches)

    def calculate_rank(searchable: SearchableService) -> tuple[int, int]:
        own_score = score_phrases(searchable.own_phrases, typed_words, matches)
        category_score = score_phrases(searchable.category_phrases, typed_words, matches)
        return max(own_score, category_score), own_score + category_score

    searchable_services = list_searchable_services()
    best_count = max(map(count_matched_words, searchable_services))
    if best_count == 0:
        return []
    candidates = [each for each in searchable_services if count_matched_words(each) == best_count]
    return [each.service for each in sorted(candidates, key=calculate_rank, reverse=True)]
