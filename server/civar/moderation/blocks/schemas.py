from datetime import datetime

from civar.accounts.summaries import UserSummary


class BlockedUser(UserSummary):
    blocked_at: datetime
