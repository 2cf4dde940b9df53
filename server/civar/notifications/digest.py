"""The e-mail that lists what a user has not read. It never quotes a message."""

from civar.core.localization import Locale, LocalizedText
from civar.core.mail import Mail
from civar.notifications.schemas import NotificationSummary

MAX_LINE_COUNT = 20

SUBJECT = LocalizedText(tr="Civar'da seni bekleyenler var", en="You have updates on Civar")
UNREAD_MESSAGES = LocalizedText(tr="Okunmamış mesaj: {count}", en="Unread messages: {count}")
REMAINDER = LocalizedText(tr="ve {count} bildirim daha", en="and {count} more")
FOOTER = LocalizedText(
    tr="Ayrıntılar için Civar'ı aç. Bu e-postaları Ayarlar'dan kapatabilirsin.",
    en="Open Civar for the details. You can turn these e-mails off in Settings.",
)


def describe_notification(notification: NotificationSummary, locale: Locale) -> str:
    title = notification.title.translate(locale)
    service = notification.service
    return f"{service.name.translate(locale)}: {title}" if service else title


def build_digest(
    *, recipient: str, locale: Locale, notifications: list[NotificationSummary], message_count: int
) -> Mail:
    lines = [describe_notification(each, locale) for each in notifications[:MAX_LINE_COUNT]]
    if len(notifications) > MAX_LINE_COUNT:
        lines.append(REMAINDER.format(count=len(notifications) - MAX_LINE_COUNT).translate(locale))
    if message_count:
        lines.insert(0, UNREAD_MESSAGES.format(count=message_count).translate(locale))
    body = "".join(f"- {line}\n" for line in lines) + f"\n{FOOTER.translate(locale)}\n"
    return Mail(recipient, SUBJECT.translate(locale), body)
