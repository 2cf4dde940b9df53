import phonenumbers

from civar.core.localization import LocalizedText
from civar.core.schemas import InvalidValueError

INVALID_PHONE = LocalizedText(
    tr="Bu numara geçerli değil. Alan koduyla yaz: 0532 123 45 67 gibi.",
    en="This number isn't valid. Include the area code, as in 0532 123 45 67.",
)


def normalize_phone_number(text: str | None) -> str | None:
    """Return `text` in E.164, or None if it is blank. The default country is Turkey."""
    if not text:
        return None
    # The library would read letters as keypad digits or as an extension, and dial another number.
    if any(character.isalpha() for character in text):
        raise InvalidValueError(INVALID_PHONE)
    try:
        number = phonenumbers.parse(text, "TR")
    except phonenumbers.NumberParseException as exception:
        raise InvalidValueError(INVALID_PHONE) from exception
    if not phonenumbers.is_valid_number(number):
        raise InvalidValueError(INVALID_PHONE)
    return phonenumbers.format_number(number, phonenumbers.PhoneNumberFormat.E164)


def format_phone_number(e164_number: str) -> str:
    """Return the number as it is dialed in Turkey, such as "0532 123 45 67"."""
    return phonenumbers.format_out_of_country_calling_number(phonenumbers.parse(e164_number), "TR")
