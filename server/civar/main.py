"""The production entry point."""

from fastapi import FastAPI

from civar.app import Adapters, create_app
from civar.auth.code_store import PostgresCodeStore
from civar.core.logs import configure_production_logging
from civar.core.mail import SmtpMailer
from civar.core.settings import Settings, SmtpSettings
from civar.tasks import SCHEDULED_TASKS


def create_production_app() -> FastAPI:
    configure_production_logging()
    adapters = Adapters(mailer=SmtpMailer(SmtpSettings()), code_store=PostgresCodeStore())
    return create_app(Settings(), adapters, SCHEDULED_TASKS)
