from civar.core.errors import ConflictError
from civar.core.localization import LocalizedText


class RequestAlreadyQuotedError(ConflictError):
    code = "request_already_quoted"
    user_message = LocalizedText(
        tr="Bu talebe teklif geldiği için artık düzenlenemez. Değişikliği sohbetten iletebilirsin.",
        en="This request has a quote, so it can't be edited. You can share the change in chat.",
    )
