"""The API names a photo by its relative URL; the database, by its id."""

from typing import Annotated, Any, overload
from uuid import UUID

from pydantic import BeforeValidator, WithJsonSchema

from civar.core.localization import LocalizedText
from civar.core.schemas import InvalidValueError

URL_PREFIX = "/photos/"

PHOTO_UNAVAILABLE = LocalizedText(
    tr="Bu fotoğraf artık kullanılamıyor. Yeniden ekle.",
    en="This photo is no longer available. Add it again.",
)


@overload
def build_photo_url(photo_id: UUID) -> str: ...
@overload
def build_photo_url(photo_id: UUID | None) -> str | None: ...
def build_photo_url(photo_id: UUID | None) -> str | None:
    return f"{URL_PREFIX}{photo_id}" if photo_id else None


def parse_photo_url(url: Any) -> UUID:
    try:
        return UUID(str(url).removeprefix(URL_PREFIX))
    except ValueError as exception:
        raise InvalidValueError(PHOTO_UNAVAILABLE) from exception


# An input field that receives a photo's URL and holds its id.
PhotoUrl = Annotated[
    UUID,
    BeforeValidator(parse_photo_url),
    WithJsonSchema({"type": "string", "pattern": f"^{URL_PREFIX}[0-9a-f-]{{36}}$"}),
]
