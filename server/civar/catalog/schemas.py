from typing import Annotated
from uuid import UUID

from pydantic import AfterValidator

from civar.catalog.entries import EmergencyType, QuestionType
from civar.catalog.loader import get_catalog
from civar.core.localization import LocalizedText
from civar.core.schemas import InvalidValueError, Schema


def check_service_id(service_id: UUID) -> UUID:
    if service_id not in get_catalog().services:
        raise InvalidValueError(
            LocalizedText(tr="Listeden bir hizmet seç.", en="Choose a service from the list.")
        )
    return service_id


def check_category_id(category_id: UUID) -> UUID:
    if category_id not in get_catalog().categories:
        raise InvalidValueError(
            LocalizedText(tr="Listeden bir kategori seç.", en="Choose a category from the list.")
        )
    return category_id


ServiceId = Annotated[UUID, AfterValidator(check_service_id)]
CategoryId = Annotated[UUID, AfterValidator(check_category_id)]


class CategorySummary(Schema):
    """A group, whose `parentId` is null, or a category within one."""

    id: UUID
    slug: str
    parent_id: UUID | None
    name: LocalizedText
    artwork: str
    sort_order: int


class ServiceSummary(Schema):
    id: UUID
    slug: str
    category_id: UUID
    name: LocalizedText
    artwork: str


class QuestionOption(Schema):
    id: str
    text: LocalizedText


class Question(Schema):
    id: str
    type: QuestionType
    text: LocalizedText
    options: list[QuestionOption]
    unit: LocalizedText | None


class ServiceDetail(ServiceSummary):
    emergency: EmergencyType | None
    questions: list[Question]
