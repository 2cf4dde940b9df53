"""Failures that the API reports to users. Features subclass these in their own `errors.py`."""

from typing import Any, ClassVar

from pydantic.alias_generators import to_camel

from civar.core.localization import Locale, LocalizedText
from civar.core.schemas import ErrorBody


class AppError(Exception):
    """`details` fill the placeholders of `user_message` and are returned to the client."""

    status_code: ClassVar[int]
    code: ClassVar[str]
    user_message: ClassVar[LocalizedText]

    def __init__(self, **details: Any) -> None:
        super().__init__(f"{self.code}: {details}")
        self.details = details
        self.field_errors: dict[str, LocalizedText] = {}

    def build_body(self, locale: Locale) -> ErrorBody:
        return ErrorBody(
            code=self.code,
            message=self.user_message.format(**self.details).translate(locale),
            field_errors={name: text.translate(locale) for name, text in self.field_errors.items()},
            details={
                to_camel(name): value.translate(locale)
                if isinstance(value, LocalizedText)
                else value
                for name, value in self.details.items()
            },
        )


class UnauthenticatedError(AppError):
    status_code = 401
    code = "unauthenticated"
    user_message = LocalizedText(tr="Devam etmek için giriş yap.", en="Sign in to continue.")


class ForbiddenError(AppError):
    status_code = 403
    code = "forbidden"
    user_message = LocalizedText(tr="Bu işlem için yetkin yok.", en="You can't do this.")


class NotFoundError(AppError):
    """The row does not exist, or the user may not see it. The two are indistinguishable."""

    status_code = 404
    code = "not_found"
    user_message = LocalizedText(
        tr="Bunu bulamadık. Kaldırılmış olabilir.",
        en="We couldn't find this. It may have been removed.",
    )


class MethodNotAllowedError(AppError):
    status_code = 405
    code = "method_not_allowed"
    user_message = LocalizedText(tr="Bu işlem desteklenmiyor.", en="This action isn't supported.")


class ConflictError(AppError):
    status_code = 409
    code = "conflict"
    user_message = LocalizedText(
        tr="Bu arada bir değişiklik oldu. Yenileyip tekrar dene.",
        en="Something changed in the meantime. Refresh and try again.",
    )


class BodyTooLargeError(AppError):
    status_code = 413
    code = "body_too_large"
    user_message = LocalizedText(
        tr="Gönderdiğin içerik çok büyük. En fazla {limit} olabilir.",
        en="This is too large to send. The limit is {limit}.",
    )


class UnprocessableError(AppError):
    status_code = 422
    code = "malformed_input"
    user_message = LocalizedText(
        tr="Gönderdiğin bilgiler okunamadı.", en="We couldn't read what was sent."
    )


class InvalidFieldsError(UnprocessableError):
    """`field_errors` maps camelCase field paths, such as `services.0.priceHint`, to messages."""

    code = "validation_failed"
    user_message = LocalizedText(
        tr="Bazı bilgileri düzeltmen gerekiyor.", en="Some details need correcting."
    )

    def __init__(self, field_errors: dict[str, LocalizedText]) -> None:
        super().__init__()
        self.field_errors = field_errors


class TooManyRequestsError(AppError):
    status_code = 429
    code = "rate_limit_exceeded"
    user_message = LocalizedText(
        tr="Sınıra ulaştın: {limit}. Biraz sonra tekrar dene.",
        en="You've reached the limit of {limit}. Try again a little later.",
    )


class InternalError(AppError):
    status_code = 500
    code = "internal_error"
    user_message = LocalizedText(
        tr="Bizden kaynaklanan bir sorun oluştu. Tekrar dene.",
        en="Something went wrong on our side. Try again.",
    )


class ServiceUnavailableError(AppError):
    status_code = 503
    code = "service_unavailable"
    user_message = LocalizedText(
        tr="Şu an yanıt veremiyoruz. Birazdan tekrar dene.",
        en="We can't respond right now. Try again in a moment.",
    )
