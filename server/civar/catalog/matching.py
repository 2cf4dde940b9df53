"""Type-ahead matching of service and category names and synonyms, in both languages."""

from dataclasses import dataclass
from functools import cache

from civar.catalog.entries import CategoryEntry, ServiceEntry
from civar.catalog.loader import get_catalog
from civar.core.text import split_folded_words

# A typed word may extend a catalog word of this length with a suffix, as in "tesisatçısı".
MIN_STEM_LENGTH = 4

Phrase = tuple[str, ...]


@dataclass(frozen=True)
class SearchableService:
    service: ServiceEntry
    own_phrases: list[Phrase]
    category_phrases: list[Phrase]
    words: frozenset[str]


def list_phrases(entry: ServiceEntry | CategoryEntry) -> list[Phrase]:
    texts = [entry.name.tr, entry.name.en, *entry.synonyms.tr, *entry.synonyms.en]
    return [tuple(split_folded_words(text)) for text in texts]


@cache
def list_searchable_services() -> list[SearchableService]:
    searchable_services = []
    for category in get_catalog().categories.values():
        category_phrases = list_phrases(category)
        for service in category.services:
            own_phrases = list_phrases(service)
            words = frozenset(word for phrase in own_phrases + category_phrases for word in phrase)
            searchable_services.append(
                SearchableService(service, own_phrases, category_phrases, words)
            )
    return searchable_services


@cache
def get_vocabulary() -> frozenset[str]:
    return frozenset().union(*(searchable.words for searchable in list_searchable_services()))


def find_catalog_words(typed_word: str) -> set[str]:
    """Return the catalog words that `typed_word` begins, or else those that are its stem."""
    vocabulary = get_vocabulary()
    completions = {word for word in vocabulary if word.startswith(typed_word)}
    stems = {typed_word[:length] for length in range(MIN_STEM_LENGTH, len(typed_word))}
    return completions or stems & vocabulary


def score_phrases(phrases: list[Phrase], typed_words: Phrase, matches: list[set[str]]) -> int:
    if typed_words in phrases:
        return 2
    return any(all(not match.isdisjoint(phrase) for match in matches) for phrase in phrases)


def match_services(query: str) -> list[ServiceEntry]:
    """Return the services that match the most words of `query`, best first."""
    typed_words = tuple(split_folded_words(query))
    matches = [find_catalog_words(word) for word in typed_words]

    def count_matched_words(searchable: SearchableService) -> int:
        return sum(not match.isdisjoint(searchable.words) for match in matches)

    def calculate_rank(searchable: SearchableService) -> tuple[int, int]:
        own_score = score_phrases(searchable.own_phrases, typed_words, matches)
        category_score = score_phrases(searchable.category_phrases, typed_words, matches)
        return max(own_score, category_score), own_score

    searchable_services = list_searchable_services()
    best_count = max(map(count_matched_words, searchable_services))
    if best_count == 0:
        return []
    candidates = [each for each in searchable_services if count_matched_words(each) == best_count]
    return [each.service for each in sorted(candidates, key=calculate_rank, reverse=True)]
