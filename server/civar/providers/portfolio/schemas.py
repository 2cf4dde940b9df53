from datetime import datetime
from uuid import UUID

from pydantic import Field

from civar.core.schemas import ClientId, InputSchema, Schema
from civar.models.portfolio import CertificationState
from civar.photos.urls import PhotoUrl


class PortfolioItemInput(InputSchema):
    title: str = Field(min_length=1, max_length=80)
    description: str = Field("", max_length=1000)
    photo_urls: list[PhotoUrl] = Field(default_factory=list, max_length=10)
    is_certification: bool = False
    # Required for a certification, and otherwise ignored.
    document_url: PhotoUrl | None = None


class PortfolioItemCreate(PortfolioItemInput):
    client_id: ClientId


class PublicPortfolioItem(Schema):
    id: UUID
    title: str
    description: str
    photo_urls: list[str]
    is_certification: bool
    cert_verified: bool
    created_at: datetime


class OwnPortfolioItem(PublicPortfolioItem):
    certification_state: CertificationState | None
    document_url: str | None
    hidden: bool


class OwnPortfolio(Schema):
    items: list[OwnPortfolioItem]
    max_item_count: int
