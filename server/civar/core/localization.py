from enum import StrEnum

from pydantic import BaseModel, ConfigDict


class Locale(StrEnum):
    TR = "tr"
    EN = "en"


class LocalizedText(BaseModel):
    """Text for users, in both languages."""

    model_config = ConfigDict(frozen=True, extra="forbid")

    tr: str
    en: str

    def translate(self, locale: Locale) -> str:
        return self.tr if locale is Locale.TR else self.en

    def format(self, **values: object) -> "LocalizedText":
        """Fill the `{name}` placeholders. A `LocalizedText` value supplies each language."""

        def format_translation(locale: Locale) -> str:
            translated_values = {
                name: value.translate(locale) if isinstance(value, LocalizedText) else value
                for name, value in values.items()
            }
            return self.translate(locale).format(**translated_values)

        return LocalizedText(tr=format_translation(Locale.TR), en=format_translation(Locale.EN))


def localize_integer(number: int) -> LocalizedText:
    english_text = f"{number:,}"
    return LocalizedText(tr=english_text.replace(",", "."), en=english_text)


def parse_accept_language(header: str | None) -> Locale:
    """Return English if `header` lists it first, and Turkish otherwise."""
    return Locale.EN if (header or "").strip().lower().startswith("en") else Locale.TR
