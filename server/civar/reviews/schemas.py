from typing import Annotated
from uuid import UUID

from pydantic import Field

from civar.core.schemas import BlankAsNone, InputSchema


class ReviewInput(InputSchema):
    job_id: UUID
    stars: Annotated[int, Field(ge=1, le=5, strict=True)]
    text: Annotated[str | None, Field(max_length=1000), BlankAsNone] = None


class ReviewReplyInput(InputSchema):
    text: Annotated[str, Field(min_length=1, max_length=1000)]
