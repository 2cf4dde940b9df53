import re
from datetime import datetime
from typing import Annotated

from email_validator import EmailNotValidError, validate_email
from pydantic import AfterValidator, Field

from civar.accounts.schemas import Account
from civar.core.localization import LocalizedText
from civar.core.schemas import InputSchema, InvalidValueError, Schema

INVALID_EMAIL = LocalizedText(
    tr="Geçerli bir e-posta adresi yaz; ad@ornek.com gibi, Türkçe harf kullanmadan.",
    en="Enter a valid e-mail address, such as name@example.com.",
)


def normalize_email(email: str) -> str:
    # A Turkish keyboard capitalizes a leading "i" as "İ".
    lowercase_email = email.strip().replace("İ", "i").lower()
    try:
        address = validate_email(lowercase_email, check_deliverability=False, allow_smtputf8=False)
    except EmailNotValidError as exception:
        raise InvalidValueError(INVALID_EMAIL) from exception
    return f"{address.local_part}@{address.ascii_domain}"


def normalize_code(code: str) -> str:
    digits = re.sub(r"[\s-]", "", code)
    if not re.fullmatch(r"[0-9]{6}", digits):
        raise InvalidValueError(LocalizedText(tr="Kod 6 haneli.", en="The code has 6 digits."))
    return digits


EmailAddress = Annotated[
    str,
    Field(max_length=254, json_schema_extra={"format": "email"}),
    AfterValidator(normalize_email),
]
Code = Annotated[str, Field(max_length=20), AfterValidator(normalize_code)]


class CodeRequest(InputSchema):
    email: EmailAddress


class CodeReceipt(Schema):
    resend_available_at: datetime


class CodeVerification(InputSchema):
    email: EmailAddress
    code: Code


class SignInResult(Schema):
    token: str
    user: Account
