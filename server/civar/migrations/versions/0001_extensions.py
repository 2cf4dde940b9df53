"""Install the contrib extensions. They are trusted, so the database's owner can install them."""

from alembic import op

revision = "0001"
down_revision = None


def upgrade() -> None:
    for extension in ("btree_gist", "cube", "intarray", "pg_trgm"):
        op.execute(f"CREATE EXTENSION IF NOT EXISTS {extension}")
