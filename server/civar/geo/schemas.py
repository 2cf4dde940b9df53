from typing import Annotated

from pydantic import Field

from civar.core.schemas import Schema

# The type of a `province` or `district` input field.
PlaceName = Annotated[str, Field(min_length=1, max_length=40)]


class PlaceSummary(Schema):
    """A district and the coordinates of its town center."""

    province: str
    district: str
    lat: float
    lng: float
