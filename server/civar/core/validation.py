"""Translation of Pydantic's validation errors into messages for users."""

from collections.abc import Iterable, Mapping
from typing import Any

from civar.core.errors import InvalidFieldsError
from civar.core.localization import LocalizedText, localize_integer
from civar.core.schemas import InvalidValueError

MAX_FIELD_ERROR_COUNT = 20

REQUIRED = LocalizedText(tr="Bu alan gerekli.", en="This is required.")
INVALID = LocalizedText(tr="Bu değer geçerli değil.", en="This value isn't valid.")
WHOLE_NUMBER = LocalizedText(tr="Tam sayı gir.", en="Enter a whole number.")
NUMBER = LocalizedText(tr="Bir sayı gir.", en="Enter a number.")
CHOICE = LocalizedText(tr="Seçeneklerden birini seç.", en="Choose one of the options.")
DATE = LocalizedText(tr="Geçerli bir tarih gir.", en="Enter a valid date.")

MESSAGES_BY_ERROR_TYPE = {
    "missing": REQUIRED,
    "int_type": WHOLE_NUMBER,
    "int_parsing": WHOLE_NUMBER,
    "int_from_float": WHOLE_NUMBER,
    "float_type": NUMBER,
    "float_parsing": NUMBER,
    "finite_number": NUMBER,
    "enum": CHOICE,
    "literal_error": CHOICE,
    "date_type": DATE,
    "date_from_datetime_parsing": DATE,
    "date_from_datetime_inexact": DATE,
    "datetime_from_date_parsing": DATE,
    "extra_forbidden": LocalizedText(tr="Böyle bir alan yok.", en="There is no such field."),
    "json_invalid": LocalizedText(tr="Geçerli bir JSON değil.", en="This isn't valid JSON."),
    "string_too_short": LocalizedText(
        tr="En az {min_length} karakter yaz.", en="Write at least {min_length} characters."
    ),
    "string_too_long": LocalizedText(
        tr="En fazla {max_length} karakter yazabilirsin.",
        en="Write at most {max_length} characters.",
    ),
    "too_short": LocalizedText(
        tr="En az {min_length} tane seç.", en="Choose at least {min_length}."
    ),
    "too_long": LocalizedText(
        tr="En fazla {max_length} tane ekleyebilirsin.", en="Add at most {max_length}."
    ),
    "greater_than_equal": LocalizedText(tr="En az {ge} olmalı.", en="Must be at least {ge}."),
    "less_than_equal": LocalizedText(tr="En fazla {le} olabilir.", en="Must be at most {le}."),
}


def describe_error(error: Mapping[str, Any]) -> LocalizedText:
    context = error.get("ctx", {})
    if isinstance(context.get("error"), InvalidValueError):
        user_message: LocalizedText = context["error"].user_message
        return user_message
    if error["type"] == "string_too_short" and context["min_length"] == 1:
        return REQUIRED
    limits = {
        name: localize_integer(value) if isinstance(value, int) else value
        for name, value in context.items()
    }
    return MESSAGES_BY_ERROR_TYPE.get(error["type"], INVALID).format(**limits)


def format_field_path(location: Iterable[str | int]) -> str:
    # The path of an unknown field is client input, so it may hold a lone surrogate.
    return ".".join(map(str, location)).encode(errors="replace").decode()


def convert_validation_errors(errors: Iterable[Mapping[str, Any]]) -> InvalidFieldsError:
    field_errors: dict[str, LocalizedText] = {}
    for error in list(errors)[:MAX_FIELD_ERROR_COUNT]:
        field_errors.setdefault(format_field_path(error["loc"]), describe_error(error))
    return InvalidFieldsError(field_errors)
