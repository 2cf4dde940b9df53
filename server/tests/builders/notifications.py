from tests.harness import read_json


def list_notifications(user):
    return read_json(user.get("/notifications"))["items"]


def count_unread_notifications(user):
    return read_json(user.get("/notifications/unread-count"))["count"]


def list_notification_types(user):
    """Newest first."""
    return [notification["type"] for notification in list_notifications(user)]
