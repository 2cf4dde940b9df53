import re
import unicodedata


def fold_text(text: str) -> str:
    """Normalize `text` for matching, so that `KADIKÖY` and `kadikoy` are equal.

    `str.lower` mishandles the Turkish dotted and dotless i, and no collation equates them.
    """
    decomposed_text = unicodedata.normalize("NFKD", text.replace("ı", "i"))
    return "".join(
        character for character in decomposed_text if not unicodedata.combining(character)
    ).lower()


def split_folded_words(text: str) -> list[str]:
    return re.findall(r"[^\W_]+", fold_text(text))
