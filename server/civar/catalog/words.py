"""Splits a search into words, and undoes their inflections and misspellings."""

import re
from collections.abc import Set
from difflib import get_close_matches

from civar.core.text import split_folded_words

# Words around a service's name that do not narrow the search, as in "en yakın çilingir lazım".
STOP_WORDS = frozenset(
    split_folded_words(
        "acil arıyorum bana bir biri da de en gerek gerekiyor için ile istiyorum iyi lazım ucuz "
        "usta ustası uygun ve yakın yakınımda "
        "a an and best cheap find fix for good i im in looking me my near nearby need of please "
        "someone the to urgent want"
    )
)
# After folding: the Turkish plural, possessive and case suffixes, or the English plural.
INFLECTION = re.compile(r"(l[ae]r)?([iu]?m([iu]z)?|s?[iu])?([yn]?[aeiu]|[dt][ae]n?)?|s")
MIN_STEM_LENGTH = 3
# A Turkish stem's last consonant is voiced before a vowel: "musluk" becomes "musluğum".
UNVOICED_CONSONANTS = str.maketrans("bdg", "ptk")
MIN_MISSPELLING_LENGTH = 5
MIN_MISSPELLING_SIMILARITY = 0.82


def split_search_words(text: str) -> tuple[str, ...]:
    """Return the folded words of `text`, without stop words unless it has no others."""
    words = split_folded_words(text)
    return tuple([word for word in words if word not in STOP_WORDS] or words)


def list_completions(prefix: str, vocabulary: Set[str]) -> set[str]:
    return {word for word in vocabulary if word.startswith(prefix)}


def list_stems(word: str, vocabulary: Set[str]) -> list[str]:
    """Return the known words that `word` extends, shortest first."""
    prefixes = [word[:length] for length in range(MIN_STEM_LENGTH, len(word))]
    return [
        stem
        for prefix in prefixes
        for stem in (prefix, prefix[:-1] + prefix[-1].translate(UNVOICED_CONSONANTS))
        if stem in vocabulary
    ]


def list_corrections(word: str, vocabulary: Set[str]) -> list[str]:
    """Return the similar known words with the same first letter, most similar first."""
    if len(word) < MIN_MISSPELLING_LENGTH:
        return []
    candidates = list_completions(word[0], vocabulary)
    return get_close_matches(word, candidates, cutoff=MIN_MISSPELLING_SIMILARITY)


def normalize_word(word: str, vocabulary: Set[str]) -> str:
    """Replace a `word` that begins no known word with the one that it most likely stands for."""
    if list_completions(word, vocabulary):
        return word
    stems = list_stems(word, vocabulary)
    inflected_stems = [stem for stem in stems if INFLECTION.fullmatch(word[len(stem) :])]
    # These are followed by another suffix or word, as in "badanacılık" or "halıyıkama".
    long_stems = [stem for stem in reversed(stems) if len(stem) > MIN_STEM_LENGTH]
    candidates = inflected_stems or list_corrections(word, vocabulary) or long_stems
    return candidates[0] if candidates else word
