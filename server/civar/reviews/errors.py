from civar.core.errors import ConflictError, ForbiddenError
from civar.core.localization import LocalizedText


class ReviewerNotCustomerError(ForbiddenError):
    code = "reviewer_not_customer"
    user_message = LocalizedText(
        tr="Bir işi yalnızca müşterisi değerlendirebilir.",
        en="Only a job's customer can review it.",
    )


class JobNotCompletedError(ConflictError):
    code = "job_not_completed"
    user_message = LocalizedText(
        tr="Yalnızca tamamlanan işleri değerlendirebilirsin.",
        en="You can review a job only after it is completed.",
    )


class ReviewExistsError(ConflictError):
    code = "review_exists"
    user_message = LocalizedText(
        tr="Bu işi zaten değerlendirdin.", en="You have already reviewed this job."
    )


class ReplyExistsError(ConflictError):
    code = "reply_exists"
    user_message = LocalizedText(
        tr="Bu yorumu zaten yanıtladın.", en="You have already replied to this review."
    )
