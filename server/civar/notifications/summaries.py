from civar.accounts.summaries import summarize_customer, summarize_user
from civar.catalog.service import summarize_service
from civar.models.notification import Notification
from civar.models.user import Role, User
from civar.notifications.schemas import NotificationSummary
from civar.notifications.titles import DELETED_USER, TITLES


def summarize_notification(notification: Notification, actor: User | None) -> NotificationSummary:
    summarize_actor = summarize_customer if notification.role is Role.PROVIDER else summarize_user
    actor_summary = summarize_actor(actor) if actor else None
    actor_name = actor_summary.display_name if actor_summary else None
    return NotificationSummary(
        id=notification.id,
        type=notification.type,
        role=notification.role,
        target_id=notification.target_id,
        title=TITLES[notification.type].format(actor=actor_name or DELETED_USER),
        actor=actor_summary,
        service=summarize_service(notification.service_id) if notification.service_id else None,
        created_at=notification.created_at,
        is_read=notification.read_at is not None,
    )
