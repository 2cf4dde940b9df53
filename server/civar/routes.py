from civar.accounts.router import router as accounts_router
from civar.auth.router import router as auth_router
from civar.catalog.router import router as catalog_router
from civar.chat.events import CHAT_EVENTS
from civar.chat.router import SEND_MESSAGE_EVENT
from civar.chat.router import router as chat_router
from civar.core.schemas import Schema
from civar.geo.router import router as geo_router
from civar.hiring.jobs.router import router as jobs_router
from civar.hiring.leads.router import router as leads_router
from civar.hiring.price_changes.router import router as price_changes_router
from civar.hiring.quote_requests.router import router as quote_requests_router
from civar.hiring.quotes.router import router as quotes_router
from civar.moderation.restriction import ACCOUNT_EVENT, AccountStatusChange
from civar.moderation.router import router as moderation_router
from civar.notifications.delivery import NOTIFICATION_EVENT
from civar.notifications.router import router as notifications_router
from civar.notifications.schemas import NotificationSummary
from civar.photos.router import router as photos_router
from civar.pricing.router import router as pricing_router
from civar.privacy.router import router as privacy_router
from civar.providers.router import router as providers_router
from civar.reviews.router import router as reviews_router
from civar.search.router import router as search_router
from civar.system.router import router as system_router

# Routes match in this order, so `/providers/pins` in search precedes `/providers/{id}`.
ROUTERS = [
    system_router,
    search_router,
    auth_router,
    accounts_router,
    catalog_router,
    geo_router,
    photos_router,
    providers_router,
    chat_router,
    notifications_router,
    quote_requests_router,
    leads_router,
    quotes_router,
    jobs_router,
    price_changes_router,
    reviews_router,
    pricing_router,
    moderation_router,
    privacy_router,
]

CLIENT_EVENTS = [SEND_MESSAGE_EVENT]

# The payload type of each event that the server emits.
SERVER_EVENTS: dict[str, type[Schema]] = {
    ACCOUNT_EVENT: AccountStatusChange,
    NOTIFICATION_EVENT: NotificationSummary,
    **CHAT_EVENTS,
}
