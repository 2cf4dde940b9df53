"""Base classes and field types of the API's JSON."""

import re
import unicodedata
from typing import Annotated, Any

from pydantic import (
    AfterValidator,
    BaseModel,
    BeforeValidator,
    ConfigDict,
    Field,
    field_validator,
)
from pydantic.alias_generators import to_camel

from civar.core.localization import LocalizedText

MAX_PRICE_TRY = 10_000_000

# PostgreSQL stores neither NUL nor a lone surrogate.
UNSTORABLE_CHARACTERS = re.compile("[\x00\ud800-\udfff]")
# Zero-width and direction characters that surround pasted text. They are trimmed like whitespace.
PASTE_ARTIFACTS = "\u200b\u200e\u200f\u202a\u202c\u202d\u2060\ufeff"
# Only these are composed, because NFC takes quadratic time on a long run of combining marks.
DECOMPOSED_LETTER = re.compile("[A-Za-z][\u0300-\u036f]{1,2}")


class InvalidValueError(ValueError):
    """Raised by a validator. The API shows `user_message` beside the field."""

    def __init__(self, user_message: LocalizedText) -> None:
        super().__init__(user_message.en)
        self.user_message = user_message


def reject_unstorable_text(value: Any) -> Any:
    if isinstance(value, str) and UNSTORABLE_CHARACTERS.search(value):
        raise InvalidValueError(
            LocalizedText(
                tr="Bu metinde desteklenmeyen bir karakter var.",
                en="This text contains an unsupported character.",
            )
        )
    return value


def normalize_text(value: Any) -> Any:
    """Compose "s" and a combining cedilla into "ş", so that a letter counts as one code point."""
    if not isinstance(value, str):
        return value
    text = DECOMPOSED_LETTER.sub(lambda letter: unicodedata.normalize("NFC", letter[0]), value)
    return text.strip().strip(PASTE_ARTIFACTS)


class Schema(BaseModel):
    """A response or event payload."""

    model_config = ConfigDict(
        alias_generator=to_camel,
        validate_by_name=True,
        serialize_by_alias=True,
        from_attributes=True,
        json_schema_serialization_defaults_required=True,
    )


class InputSchema(Schema):
    """Client input. Strings are composed and trimmed before their code points are counted."""

    model_config = ConfigDict(
        extra="forbid", str_strip_whitespace=True, allow_inf_nan=False, from_attributes=False
    )

    @field_validator("*", mode="before")
    @classmethod
    def clean_text(cls, value: Any) -> Any:
        if isinstance(value, dict):
            for text in (*value.keys(), *value.values()):
                reject_unstorable_text(text)
            return {key: normalize_text(item) for key, item in value.items()}
        return normalize_text(reject_unstorable_text(value))


class ErrorBody(Schema):
    code: str
    message: str
    field_errors: dict[str, str]
    details: dict[str, Any]


def convert_blank_to_none(text: str | None) -> str | None:
    return text or None


BlankAsNone = AfterValidator(convert_blank_to_none)

Latitude = Annotated[float, Field(ge=-90, le=90)]
Longitude = Annotated[float, Field(ge=-180, le=180)]
# Strict, because lax parsing reads the Turkish "1.000" as 1.
PriceTry = Annotated[int, Field(ge=1, le=MAX_PRICE_TRY, strict=True)]
ClientId = Annotated[str, Field(min_length=1, max_length=64)]
SearchText = Annotated[str, Field(max_length=100), BeforeValidator(reject_unstorable_text)]
