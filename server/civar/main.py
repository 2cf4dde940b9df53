"""The production entry point."""

import gc

from fastapi import FastAPI

from civar.app import Adapters, create_app
from civar.auth.code_store import PostgresCodeStore
from civar.core.logs import configure_production_logging
from civar.core.mail import SmtpMailer
from civar.core.settings import Settings, SmtpSettings
from civar.tasks import SCHEDULED_TASKS

# The default of 700 allocations would run a collection during most requests.
GC_ALLOCATION_THRESHOLD = 20_000


def create_production_app() -> FastAPI:
    configure_production_logging()
    adapters = Adapters(mailer=SmtpMailer(SmtpSettings()), code_store=PostgresCodeStore())
    app = create_app(Settings(), adapters, SCHEDULED_TASKS)
    # Start-up objects live as long as the process, so scanning them only adds request latency.
    gc.freeze()
    gc.set_threshold(GC_ALLOCATION_THRESHOLD)
    return app
