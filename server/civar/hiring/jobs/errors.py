from civar.core.errors import ConflictError
from civar.core.localization import LocalizedText


class DirectJobActiveError(ConflictError):
    code = "direct_job_active"
    user_message = LocalizedText(
        tr="Bu uzmanla aktif bir işin var. Yenisi için önce onu tamamla ya da iptal et.",
        en="You already have an active job with this pro. Complete or cancel it first.",
    )


class ProviderMessageRequiredError(ConflictError):
    code = "provider_message_required"
    user_message = LocalizedText(
        tr="Yeniden anlaşmadan önce uzmana yaz. Yanıt verdiğinde işi başlatabilirsin.",
        en="Message this pro before hiring them again. You can start the job once they reply.",
    )


class ReviewPeriodOverError(ConflictError):
    code = "review_period_over"
    user_message = LocalizedText(
        tr="Bir işi, tamamlandıktan sonraki {day_count} gün içinde değerlendirebilirsin. "
        "Bu süre doldu.",
        en="A job can be reviewed within {day_count} days of its completion. That time has passed.",
    )
