from civar.core.errors import ConflictError
from civar.core.localization import LocalizedText


class ErasureDueError(ConflictError):
    code = "erasure_due"
    user_message = LocalizedText(
        tr="Silme tarihi geçtiği için talep artık iptal edilemiyor.",
        en="The erasure date has passed, so the deletion can no longer be cancelled.",
    )
