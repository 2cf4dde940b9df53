from civar.core.errors import ConflictError, ForbiddenError
from civar.core.localization import LocalizedText


class AwaitingReplyError(ForbiddenError):
    code = "awaiting_reply"
    user_message = LocalizedText(
        tr="Müşteri yanıt verene kadar en fazla {limit} mesaj gönderebilirsin.",
        en="You can send at most {limit} messages until the customer replies.",
    )


class ClientIdReusedError(ConflictError):
    code = "client_id_reused"
    user_message = LocalizedText(
        tr="Bu mesaj başka bir sohbete gönderilmiş.",
        en="This message was already sent to another chat.",
    )
