from civar.core.errors import ConflictError
from civar.core.localization import LocalizedText


class AlreadyDecidedError(ConflictError):
    code = "already_decided"
    user_message = LocalizedText(
        tr="Bunun için az önce karar verilmiş. Kararı geçmişte görebilirsin.",
        en="This has just been decided. You can see the decision in the history.",
    )


class AlreadyReversedError(ConflictError):
    code = "already_reversed"
    user_message = LocalizedText(
        tr="Bu karar zaten geri alınmış.", en="This decision has already been reversed."
    )


class CaseAlreadyOpenError(ConflictError):
    code = "case_already_open"
    user_message = LocalizedText(
        tr="Bu içerik yeniden şikâyet edilmiş ve zaten sırada bekliyor.",
        en="This was reported again and is already in the queue.",
    )


class CertificationChangedError(ConflictError):
    code = "certification_changed"
    user_message = LocalizedText(
        tr="Uzman bu belgeyi değiştirmiş. Yeni hâlini Belgeler sekmesinde incele.",
        en="The pro has changed this certificate. Review it again under Certificates.",
    )
