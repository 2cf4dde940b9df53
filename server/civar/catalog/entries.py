"""The shape of the catalog's data files."""

from enum import StrEnum
from functools import cached_property
from typing import Annotated, Any
from uuid import UUID, uuid5

from pydantic import BaseModel, ConfigDict, Field

from civar.core.localization import LocalizedText

# Ids derive from slugs, so they are the same in every database.
ID_NAMESPACE = UUID("6f1d0c0e-52b7-4c53-9a3e-7b1c2f0d8a41")
NOT_SURE_OPTION_ID = "not_sure"
# The index `ix_provider_profiles_search` has one signature bit for each number.
CatalogNumber = Annotated[int, Field(ge=0, lt=384)]


class QuestionType(StrEnum):
    CHOICE = "choice"
    NUMBER = "number"
    TEXT = "text"


class EmergencyType(StrEnum):
    WATER = "water"
    GAS = "gas"
    ELECTRICAL = "electrical"


class Entry(BaseModel):
    model_config = ConfigDict(extra="forbid")


class OptionEntry(Entry):
    id: str
    tr: str
    en: str

    @property
    def text(self) -> LocalizedText:
        return LocalizedText(tr=self.tr, en=self.en)


class QuestionEntry(Entry):
    id: str
    type: QuestionType
    text: LocalizedText
    options: list[OptionEntry] = []
    # A number question with a unit is a measure and takes decimals; without one it is a count.
    unit: LocalizedText | None = None

    def model_post_init(self, _context: Any) -> None:
        if self.type is QuestionType.CHOICE:
            self.options.append(
                OptionEntry(id=NOT_SURE_OPTION_ID, tr="Emin değilim", en="Not sure")
            )


class Synonyms(Entry):
    tr: list[str] = Field(min_length=1)
    en: list[str] = Field(min_length=1)


class NamedEntry(Entry):
    slug: str
    name: LocalizedText
    artwork: str


def derive_id(kind: str, slug: str) -> UUID:
    return uuid5(ID_NAMESPACE, f"{kind}/{slug}")


class GroupEntry(NamedEntry):
    @cached_property
    def id(self) -> UUID:
        return derive_id("group", self.slug)


class ServiceEntry(NamedEntry):
    # Stands for the service in the search index.
    number: CatalogNumber
    category_slug: str
    emergency: EmergencyType | None = None
    synonyms: Synonyms
    questions: list[QuestionEntry] = Field(min_length=3, max_length=6)

    @cached_property
    def id(self) -> UUID:
        return derive_id("service", self.slug)

    @cached_property
    def category_id(self) -> UUID:
        return derive_id("category", self.category_slug)


class CategoryEntry(NamedEntry):
    # Stands for the category in the search index, and orders the categories.
    number: CatalogNumber
    group: str
    synonyms: Synonyms
    services: list[ServiceEntry]

    @cached_property
    def id(self) -> UUID:
        return derive_id("category", self.slug)

    @cached_property
    def parent_id(self) -> UUID:
        return derive_id("group", self.group)
