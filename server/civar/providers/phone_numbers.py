import phonenumbers

from civar.core.localization import LocalizedText
from civar.core.schemas import InvalidValueError

INVALID_PHONE = LocalizedText(
    tr="Bu numara geçerli değil. Alan koduyla yaz: 0532 123 45 67 gibi.",
    en="This number isn't valid. Include the area code, as in 0532 123 45 67.",
)
PHONE_WITH_EXTENSION = LocalizedText(
    tr="Dahili numara eklemeden tek bir numara yaz.", en="Enter one number, without an extension."
)
PREMIUM_RATE_PHONE = LocalizedText(
    tr="Özel ücretli bir hat kullanamazsın. Cep ya da sabit numaranı yaz.",
    en="You can't use a premium-rate line. Enter a mobile or landline number.",
)


def normalize_phone_number(text: str | None) -> str | None:
    """Return `text` in E.164, or None if it is blank. The default country is Turkey."""
    if not text:
        return None
    # The library would read letters as keypad digits or as an extension, and dial another number.
    if any(character.isalpha() for character in text):
        raise InvalidValueError(INVALID_PHONE)
    try:
        # The library accepts only some whitespace characters.
        number = phonenumbers.parse(" ".join(text.split()), "TR")
    except phonenumbers.NumberParseException as exception:
        raise InvalidValueError(INVALID_PHONE) from exception
    if not phonenumbers.is_valid_number(number):
        raise InvalidValueError(INVALID_PHONE)
    # E.164 has no extension, so the digits after a comma or "#" would be dropped.
    if number.extension:
        raise InvalidValueError(PHONE_WITH_EXTENSION)
    if phonenumbers.number_type(number) == phonenumbers.PhoneNumberType.PREMIUM_RATE:
        raise InvalidValueError(PREMIUM_RATE_PHONE)
    return phonenumbers.format_number(number, phonenumbers.PhoneNumberFormat.E164)


def format_phone_number(e164_number: str) -> str:
    """Return the number as it is dialed in Turkey, such as "0532 123 45 67"."""
    return phonenumbers.format_out_of_country_calling_number(phonenumbers.parse(e164_number), "TR")
