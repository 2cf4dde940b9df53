from civar.core.errors import ConflictError
from civar.core.localization import LocalizedText

REASON_RESERVED_FOR_PROVIDER = LocalizedText(
    tr="Bu nedeni yalnızca değerlendirilen uzman seçebilir.",
    en="Only the reviewed pro can choose this reason.",
)


class AlreadyReportedError(ConflictError):
    code = "already_reported"
    user_message = LocalizedText(
        tr="Bunu zaten şikâyet ettin. İnceleyince sana haber vereceğiz.",
        en="You've already reported this. We'll let you know once we've reviewed it.",
    )
