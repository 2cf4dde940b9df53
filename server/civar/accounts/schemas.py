import unicodedata
from datetime import datetime
from typing import Annotated, Literal
from uuid import UUID

from pydantic import AfterValidator, Field

from civar.core.localization import Locale, LocalizedText
from civar.core.schemas import InputSchema, InvalidValueError, Schema
from civar.core.validation import MESSAGES_BY_ERROR_TYPE
from civar.models.user import Role, UserStatus
from civar.photos.urls import PhotoUrl

MAX_NAME_LENGTH = 50
NAME_TOO_LONG = MESSAGES_BY_ERROR_TYPE["string_too_long"].format(max_length=MAX_NAME_LENGTH)


def normalize_display_name(display_name: str) -> str:
    """Collapse whitespace and drop control characters, such as direction overrides."""
    words = (
        "".join(character for character in word if unicodedata.category(character)[0] != "C")
        for word in unicodedata.normalize("NFC", display_name).split()
    )
    normalized_name = " ".join(filter(None, words))
    if sum(character.isalnum() for character in normalized_name) < 2:
        raise InvalidValueError(
            LocalizedText(tr="En az iki harf içeren bir ad yaz.", en="Use at least two letters.")
        )
    # NFC expands some characters into two.
    if len(normalized_name) > MAX_NAME_LENGTH:
        raise InvalidValueError(NAME_TOO_LONG)
    return normalized_name


DisplayName = Annotated[
    str, Field(min_length=2, max_length=MAX_NAME_LENGTH), AfterValidator(normalize_display_name)
]


class Account(Schema):
    id: UUID
    email: str
    # Null until onboarding.
    display_name: str | None
    roles: list[Role]
    avatar_url: str | None
    locale: Locale
    status: UserStatus
    suspension_reason: str | None
    erasure_at: datetime | None
    has_provider_profile: bool
    terms_version: str | None
    banners_enabled: bool
    emails_enabled: bool


class AccountUpdate(InputSchema):
    """An omitted field is unchanged. Null clears `avatarUrl` and `pushToken` only."""

    display_name: DisplayName | None = None
    # These roles are added. A role is never removed, because its history stays.
    roles: list[Literal["customer", "provider"]] | None = Field(None, min_length=1, max_length=2)
    locale: Locale | None = None
    accept_terms: bool = False
    terms_version: str | None = Field(
        None,
        pattern=r"^[1-9][0-9]{0,3}$",
        description="The version that `acceptTerms` accepts. Defaults to the server's.",
    )
    avatar_url: PhotoUrl | None = None
    push_token: str | None = Field(None, min_length=1, max_length=512)
    banners_enabled: bool | None = None
    emails_enabled: bool | None = None
