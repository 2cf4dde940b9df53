"""Create the tables."""

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects import postgresql

from civar.models.cube import Cube

revision = "0002"
down_revision = "0001"


def upgrade() -> None:
    op.create_table(
        "categories",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("parent_id", sa.Uuid(), nullable=True),
        sa.Column("name", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.Column("sort_order", sa.Integer(), nullable=False),
        sa.ForeignKeyConstraint(
            ["parent_id"], ["categories.id"], name=op.f("fk_categories_parent_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_categories")),
    )
    op.create_table(
        "rate_limit_counters",
        sa.Column("key", sa.Text(), nullable=False),
        sa.Column("count", sa.Integer(), nullable=False),
        sa.Column("resets_at", sa.DateTime(timezone=True), nullable=False),
        sa.PrimaryKeyConstraint("key", name=op.f("pk_rate_limit_counters")),
    )
    op.create_table(
        "sign_in_records",
        sa.Column("address_hash", sa.Text(), nullable=False),
        sa.Column("state", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.Column("updated_at", sa.DateTime(timezone=True), nullable=False),
        sa.PrimaryKeyConstraint("address_hash", name=op.f("pk_sign_in_records")),
    )
    op.create_index(
        op.f("ix_sign_in_records_updated_at"), "sign_in_records", ["updated_at"], unique=False
    )
    op.create_table(
        "users",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("auth_subject", sa.Text(), nullable=True),
        sa.Column("display_name", sa.Text(), nullable=True),
        sa.Column("roles", postgresql.ARRAY(sa.Text()), nullable=False),
        sa.Column("avatar_photo_id", sa.Uuid(), nullable=True),
        sa.Column(
            "locale",
            sa.Enum(
                "tr", "en", name="locale", native_enum=False, create_constraint=True, length=32
            ),
            nullable=False,
        ),
        sa.Column("push_token", sa.Text(), nullable=True),
        sa.Column("banners_enabled", sa.Boolean(), nullable=False),
        sa.Column("emails_enabled", sa.Boolean(), nullable=False),
        sa.Column("terms_version", sa.Text(), nullable=True),
        sa.Column("terms_accepted_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("suspended_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("suspension_reason", sa.Text(), nullable=True),
        sa.Column("deletion_requested_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("erased_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column(
            "search_text",
            sa.Text(),
            sa.Computed(
                "lower(regexp_replace(normalize(replace(coalesce(display_name, '') || ' ' || coalesce(auth_subject, ''), 'ı', 'i'), NFKD), '[\\u0300-\\u036f]', '', 'g'))",
                persisted=True,
            ),
            nullable=False,
        ),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.CheckConstraint(
            "roles <@ ARRAY['customer', 'provider', 'moderator']", name=op.f("ck_users_known_roles")
        ),
        sa.CheckConstraint(
            "char_length(display_name) BETWEEN 2 AND 50", name=op.f("ck_users_display_name_length")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_users")),
        sa.UniqueConstraint("auth_subject", name=op.f("uq_users_auth_subject")),
    )
    op.create_index(
        "ix_users_awaiting_erasure",
        "users",
        ["deletion_requested_at"],
        unique=False,
        postgresql_where=sa.text("deletion_requested_at IS NOT NULL AND erased_at IS NULL"),
    )
    op.create_index(
        op.f("ix_users_search_text"),
        "users",
        ["search_text"],
        unique=False,
        postgresql_using="gin",
        postgresql_ops={"search_text": "gin_trgm_ops"},
    )
    op.create_table(
        "auth_sessions",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(["user_id"], ["users.id"], name=op.f("fk_auth_sessions_user_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_auth_sessions")),
    )
    op.create_index(
        op.f("ix_auth_sessions_expires_at"), "auth_sessions", ["expires_at"], unique=False
    )
    op.create_index(op.f("ix_auth_sessions_user_id"), "auth_sessions", ["user_id"], unique=False)
    op.create_table(
        "blocks",
        sa.Column("blocker_id", sa.Uuid(), nullable=False),
        sa.Column("blocked_id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.CheckConstraint("blocker_id <> blocked_id", name=op.f("ck_blocks_distinct_users")),
        sa.ForeignKeyConstraint(["blocked_id"], ["users.id"], name=op.f("fk_blocks_blocked_id")),
        sa.ForeignKeyConstraint(["blocker_id"], ["users.id"], name=op.f("fk_blocks_blocker_id")),
        sa.PrimaryKeyConstraint("blocker_id", "blocked_id", name=op.f("pk_blocks")),
    )
    op.create_index(op.f("ix_blocks_blocked_id"), "blocks", ["blocked_id"], unique=False)
    op.create_index(
        op.f("ix_blocks_blocker_id_created_at_blocked_id"),
        "blocks",
        ["blocker_id", "created_at", "blocked_id"],
        unique=False,
    )
    op.create_table(
        "favorites",
        sa.Column("customer_id", sa.Uuid(), nullable=False),
        sa.Column("provider_id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.CheckConstraint("customer_id <> provider_id", name=op.f("ck_favorites_distinct_users")),
        sa.ForeignKeyConstraint(
            ["customer_id"], ["users.id"], name=op.f("fk_favorites_customer_id")
        ),
        sa.ForeignKeyConstraint(
            ["provider_id"], ["users.id"], name=op.f("fk_favorites_provider_id")
        ),
        sa.PrimaryKeyConstraint("customer_id", "provider_id", name=op.f("pk_favorites")),
    )
    op.create_index(op.f("ix_favorites_provider_id"), "favorites", ["provider_id"], unique=False)
    op.create_table(
        "moderation_cases",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column(
            "target_type",
            sa.Enum(
                "review",
                "reply",
                "message",
                "portfolio",
                "user",
                name="targettype",
                native_enum=False,
                create_constraint=True,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("target_id", sa.Uuid(), nullable=False),
        sa.Column("subject_id", sa.Uuid(), nullable=False),
        sa.Column("reviewed_provider_id", sa.Uuid(), nullable=True),
        sa.Column(
            "state",
            sa.Enum(
                "open",
                "actioned",
                "dismissed",
                name="reportstate",
                native_enum=False,
                create_constraint=True,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("report_count", sa.Integer(), nullable=False),
        sa.Column("reasons", postgresql.ARRAY(sa.Text()), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["subject_id"], ["users.id"], name=op.f("fk_moderation_cases_subject_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_moderation_cases")),
    )
    op.create_index(
        "ix_moderation_cases_queue",
        "moderation_cases",
        ["created_at", "id"],
        unique=False,
        postgresql_where=sa.text("state = 'open'"),
    )
    op.create_index(
        "ix_moderation_cases_queue_by_type",
        "moderation_cases",
        ["target_type", "created_at", "id"],
        unique=False,
        postgresql_where=sa.text("state = 'open'"),
    )
    op.create_index(
        op.f("ix_moderation_cases_reviewed_provider_id"),
        "moderation_cases",
        ["reviewed_provider_id"],
        unique=False,
    )
    op.create_index(
        op.f("ix_moderation_cases_subject_id"), "moderation_cases", ["subject_id"], unique=False
    )
    op.create_index(
        "uq_moderation_cases_open",
        "moderation_cases",
        ["target_id", "target_type"],
        unique=True,
        postgresql_where=sa.text("state = 'open'"),
    )
    op.create_table(
        "notifications",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column(
            "type",
            sa.Enum(
                "leadReceived",
                "urgentLeadReceived",
                "quoteReceived",
                "quoteUpdated",
                "quoteWithdrawn",
                "quoteDeclined",
                "otherQuoteChosen",
                "requestCancelled",
                "requestExpired",
                "requestWithoutQuotes",
                "requestStillNeeded",
                "quoteAccepted",
                "directlyHired",
                "appointmentSet",
                "jobCompleted",
                "jobCancelled",
                "counterpartSuspended",
                "priceChangeRequested",
                "priceChangeApproved",
                "priceChangeDeclined",
                "reviewReceived",
                "reviewReplied",
                "certificationVerified",
                "certificationRejected",
                "reportActioned",
                "reportDismissed",
                name="notificationtype",
                native_enum=False,
                create_constraint=True,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column(
            "role",
            sa.Enum(
                "customer",
                "provider",
                "moderator",
                name="role",
                native_enum=False,
                create_constraint=True,
                length=32,
            ),
            nullable=True,
        ),
        sa.Column("target_id", sa.Uuid(), nullable=False),
        sa.Column("actor_id", sa.Uuid(), nullable=True),
        sa.Column("service_id", sa.Uuid(), nullable=True),
        sa.Column("read_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("is_email_pending", sa.Boolean(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(["actor_id"], ["users.id"], name=op.f("fk_notifications_actor_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_notifications")),
    )
    op.create_index(op.f("ix_notifications_actor_id"), "notifications", ["actor_id"], unique=False)
    op.create_index(
        "ix_notifications_awaiting_email",
        "notifications",
        ["created_at"],
        unique=False,
        postgresql_where=sa.text("is_email_pending AND read_at IS NULL"),
    )
    op.create_index(
        op.f("ix_notifications_created_at"), "notifications", ["created_at"], unique=False
    )
    op.create_index(
        "ix_notifications_unread",
        "notifications",
        ["user_id"],
        unique=False,
        postgresql_where=sa.text("read_at IS NULL"),
    )
    op.create_index(
        op.f("ix_notifications_user_id_created_at_id"),
        "notifications",
        ["user_id", "created_at", "id"],
        unique=False,
    )
    op.create_table(
        "photos",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("owner_id", sa.Uuid(), nullable=False),
        sa.Column("width", sa.Integer(), nullable=False),
        sa.Column("height", sa.Integer(), nullable=False),
        sa.Column(
            "attachment_type",
            sa.Enum(
                "avatar",
                "quoteRequest",
                "message",
                "portfolioItem",
                "certificationDocument",
                name="attachmenttype",
                native_enum=False,
                create_constraint=True,
                length=32,
            ),
            nullable=True,
        ),
        sa.Column("attachment_id", sa.Uuid(), nullable=True),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.CheckConstraint(
            "(attachment_type IS NULL) = (attachment_id IS NULL)",
            name=op.f("ck_photos_complete_attachment"),
        ),
        sa.ForeignKeyConstraint(["owner_id"], ["users.id"], name=op.f("fk_photos_owner_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_photos")),
    )
    op.create_index(op.f("ix_photos_attachment_id"), "photos", ["attachment_id"], unique=False)
    op.create_index(op.f("ix_photos_owner_id"), "photos", ["owner_id"], unique=False)
    op.create_index(
        "ix_photos_unattached",
        "photos",
        ["created_at"],
        unique=False,
        postgresql_where=sa.text("attachment_id IS NULL"),
    )
    op.create_table(
        "portfolio_items",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("provider_id", sa.Uuid(), nullable=False),
        sa.Column("title", sa.Text(), nullable=False),
        sa.Column("description", sa.Text(), nullable=False),
        sa.Column("photo_ids", postgresql.ARRAY(sa.Uuid()), nullable=False),
        sa.Column(
            "certification_state",
            sa.Enum(
                "pending",
                "verified",
                "rejected",
                name="certificationstate",
                native_enum=False,
                create_constraint=True,
                length=32,
            ),
            nullable=True,
        ),
        sa.Column("document_photo_id", sa.Uuid(), nullable=True),
        sa.Column("hidden", sa.Boolean(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.CheckConstraint(
            "(certification_state IS NULL) = (document_photo_id IS NULL)",
            name=op.f("ck_portfolio_items_certification_has_document"),
        ),
        sa.CheckConstraint(
            "cardinality(photo_ids) <= 10", name=op.f("ck_portfolio_items_photo_count")
        ),
        sa.CheckConstraint(
            "char_length(description) BETWEEN 0 AND 1000",
            name=op.f("ck_portfolio_items_description_length"),
        ),
        sa.CheckConstraint(
            "char_length(title) BETWEEN 1 AND 80", name=op.f("ck_portfolio_items_title_length")
        ),
        sa.ForeignKeyConstraint(
            ["provider_id"], ["users.id"], name=op.f("fk_portfolio_items_provider_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_portfolio_items")),
    )
    op.create_index(
        "ix_portfolio_items_pending",
        "portfolio_items",
        ["created_at", "id"],
        unique=False,
        postgresql_where=sa.text("certification_state = 'pending'"),
    )
    op.create_index(
        op.f("ix_portfolio_items_provider_id_created_at_id"),
        "portfolio_items",
        ["provider_id", "created_at", "id"],
        unique=False,
    )
    op.create_table(
        "provider_profiles",
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("bio", sa.Text(), nullable=False),
        sa.Column("experience_years", sa.Integer(), nullable=True),
        sa.Column("phone", sa.Text(), nullable=True),
        sa.Column("show_phone", sa.Boolean(), nullable=False),
        sa.Column("base_lat", sa.Double(), nullable=False),
        sa.Column("base_lng", sa.Double(), nullable=False),
        sa.Column("base_address", sa.Text(), nullable=False),
        sa.Column("province", sa.Text(), nullable=False),
        sa.Column("district", sa.Text(), nullable=False),
        sa.Column("radius_km", sa.Integer(), nullable=False),
        sa.Column("available_now", sa.Boolean(), nullable=False),
        sa.Column("weekly_hours", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.Column("is_paused", sa.Boolean(), nullable=False),
        sa.Column("verified", sa.Boolean(), nullable=False),
        sa.Column("rating_avg", sa.Numeric(precision=2, scale=1), nullable=True),
        sa.Column("rating_count", sa.Integer(), nullable=False),
        sa.Column("star_counts", postgresql.ARRAY(sa.Integer()), nullable=False),
        sa.Column("completed_job_count", sa.Integer(), nullable=False),
        sa.Column("price_adherence_rate", sa.Double(), nullable=True),
        sa.Column("cancellation_rate", sa.Double(), nullable=True),
        sa.Column("public_lat", sa.Double(), nullable=False),
        sa.Column("public_lng", sa.Double(), nullable=False),
        sa.Column("search_position", Cube(), nullable=False),
        sa.Column("catalog_numbers", postgresql.ARRAY(sa.Integer()), nullable=False),
        sa.Column("search_rating", sa.REAL(), nullable=False),
        sa.Column("is_listed", sa.Boolean(), nullable=False),
        sa.CheckConstraint(
            "char_length(bio) BETWEEN 0 AND 2000", name=op.f("ck_provider_profiles_bio_length")
        ),
        sa.CheckConstraint(
            "experience_years BETWEEN 0 AND 70",
            name=op.f("ck_provider_profiles_experience_years_range"),
        ),
        sa.CheckConstraint(
            "radius_km BETWEEN 1 AND 100", name=op.f("ck_provider_profiles_radius_km_range")
        ),
        sa.CheckConstraint(
            "rating_avg BETWEEN 1 AND 5", name=op.f("ck_provider_profiles_rating_avg_range")
        ),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_provider_profiles_user_id")
        ),
        sa.PrimaryKeyConstraint("user_id", name=op.f("pk_provider_profiles")),
    )
    op.create_index(
        "ix_provider_profiles_search",
        "provider_profiles",
        ["search_position", "catalog_numbers", "search_rating", "available_now"],
        unique=False,
        postgresql_using="gist",
        postgresql_ops={"catalog_numbers": "gist__intbig_ops (siglen = 48)"},
        postgresql_where=sa.text("is_listed"),
    )
    op.create_table(
        "services",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("category_id", sa.Uuid(), nullable=False),
        sa.Column("name", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.Column("questions", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.ForeignKeyConstraint(
            ["category_id"], ["categories.id"], name=op.f("fk_services_category_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_services")),
    )
    op.create_table(
        "moderation_decisions",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column(
            "action",
            sa.Enum(
                "hide",
                "dismiss",
                "suspend",
                "verify",
                "reject",
                name="decisionaction",
                native_enum=False,
                create_constraint=True,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column(
            "target_type",
            sa.Enum(
                "review",
                "reply",
                "message",
                "portfolio",
                "user",
                name="targettype",
                native_enum=False,
                create_constraint=True,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("target_id", sa.Uuid(), nullable=False),
        sa.Column("subject_id", sa.Uuid(), nullable=False),
        sa.Column("reviewed_provider_id", sa.Uuid(), nullable=True),
        sa.Column("case_id", sa.Uuid(), nullable=True),
        sa.Column("moderator_id", sa.Uuid(), nullable=False),
        sa.Column("reason", sa.Text(), nullable=True),
        sa.Column("excerpt", sa.Text(), nullable=True),
        sa.Column("reversed_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("reversed_by_id", sa.Uuid(), nullable=True),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.CheckConstraint(
            "char_length(reason) BETWEEN 1 AND 500",
            name=op.f("ck_moderation_decisions_reason_length"),
        ),
        sa.CheckConstraint(
            "moderator_id <> subject_id", name=op.f("ck_moderation_decisions_distinct_users")
        ),
        sa.ForeignKeyConstraint(
            ["case_id"], ["moderation_cases.id"], name=op.f("fk_moderation_decisions_case_id")
        ),
        sa.ForeignKeyConstraint(
            ["moderator_id"], ["users.id"], name=op.f("fk_moderation_decisions_moderator_id")
        ),
        sa.ForeignKeyConstraint(
            ["reversed_by_id"], ["users.id"], name=op.f("fk_moderation_decisions_reversed_by_id")
        ),
        sa.ForeignKeyConstraint(
            ["subject_id"], ["users.id"], name=op.f("fk_moderation_decisions_subject_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_moderation_decisions")),
    )
    op.create_index(
        op.f("ix_moderation_decisions_created_at_id"),
        "moderation_decisions",
        ["created_at", "id"],
        unique=False,
    )
    op.create_index(
        op.f("ix_moderation_decisions_subject_id_created_at_id"),
        "moderation_decisions",
        ["subject_id", "created_at", "id"],
        unique=False,
    )
    op.create_table(
        "provider_services",
        sa.Column("provider_id", sa.Uuid(), nullable=False),
        sa.Column("service_id", sa.Uuid(), nullable=False),
        sa.Column("price_hint", sa.Text(), nullable=False),
        sa.Column("sort_order", sa.Integer(), nullable=False),
        sa.CheckConstraint(
            "char_length(price_hint) BETWEEN 0 AND 60",
            name=op.f("ck_provider_services_price_hint_length"),
        ),
        sa.ForeignKeyConstraint(
            ["provider_id"],
            ["provider_profiles.user_id"],
            name=op.f("fk_provider_services_provider_id"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["service_id"], ["services.id"], name=op.f("fk_provider_services_service_id")
        ),
        sa.PrimaryKeyConstraint("provider_id", "service_id", name=op.f("pk_provider_services")),
    )
    op.create_table(
        "quote_requests",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("customer_id", sa.Uuid(), nullable=False),
        sa.Column("client_id", sa.Text(), nullable=True),
        sa.Column("service_id", sa.Uuid(), nullable=False),
        sa.Column("invited_provider_id", sa.Uuid(), nullable=True),
        sa.Column("answers", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.Column("description", sa.Text(), nullable=False),
        sa.Column("photo_ids", postgresql.ARRAY(sa.Uuid()), nullable=False),
        sa.Column("lat", sa.Double(), nullable=False),
        sa.Column("lng", sa.Double(), nullable=False),
        sa.Column("address", sa.Text(), nullable=False),
        sa.Column("public_lat", sa.Double(), nullable=False),
        sa.Column("public_lng", sa.Double(), nullable=False),
        sa.Column("province", sa.Text(), nullable=False),
        sa.Column("district", sa.Text(), nullable=False),
        sa.Column("date_from", sa.Date(), nullable=False),
        sa.Column("date_to", sa.Date(), nullable=False),
        sa.Column("budget_try", sa.Integer(), nullable=True),
        sa.Column("is_urgent", sa.Boolean(), nullable=False),
        sa.Column(
            "state",
            sa.Enum(
                "open",
                "accepted",
                "completed",
                "cancelled",
                "expired",
                name="quoterequeststate",
                native_enum=False,
                create_constraint=True,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("quote_count", sa.Integer(), nullable=False),
        sa.Column("first_quoted_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("suggestions_sent_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("confirmation_sent_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("need_confirmed_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.CheckConstraint(
            "budget_try BETWEEN 1 AND 10000000", name=op.f("ck_quote_requests_budget_try_range")
        ),
        sa.CheckConstraint(
            "cardinality(photo_ids) <= 6", name=op.f("ck_quote_requests_photo_count")
        ),
        sa.CheckConstraint(
            "char_length(description) BETWEEN 20 AND 1000",
            name=op.f("ck_quote_requests_description_length"),
        ),
        sa.CheckConstraint("date_from <= date_to", name=op.f("ck_quote_requests_date_order")),
        sa.ForeignKeyConstraint(
            ["customer_id"], ["users.id"], name=op.f("fk_quote_requests_customer_id")
        ),
        sa.ForeignKeyConstraint(
            ["invited_provider_id"],
            ["users.id"],
            name=op.f("fk_quote_requests_invited_provider_id"),
        ),
        sa.ForeignKeyConstraint(
            ["service_id"], ["services.id"], name=op.f("fk_quote_requests_service_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_quote_requests")),
        sa.UniqueConstraint(
            "customer_id", "client_id", name=op.f("uq_quote_requests_customer_id_client_id")
        ),
    )
    op.create_index(
        op.f("ix_quote_requests_customer_id_created_at_id"),
        "quote_requests",
        ["customer_id", "created_at", "id"],
        unique=False,
    )
    op.create_index(
        "ix_quote_requests_expiry",
        "quote_requests",
        ["expires_at"],
        unique=False,
        postgresql_where=sa.text("state = 'open'"),
    )
    op.create_index(
        op.f("ix_quote_requests_invited_provider_id"),
        "quote_requests",
        ["invited_provider_id"],
        unique=False,
    )
    op.create_index(
        "ix_quote_requests_leads",
        "quote_requests",
        ["service_id", "public_lat"],
        unique=False,
        postgresql_include=["public_lng", "created_at", "id"],
        postgresql_where=sa.text("state = 'open'"),
    )
    op.create_table(
        "reports",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("case_id", sa.Uuid(), nullable=False),
        sa.Column("reporter_id", sa.Uuid(), nullable=False),
        sa.Column(
            "reason",
            sa.Enum(
                "jobNotDone",
                "harassment",
                "fraud",
                "spam",
                "inappropriate",
                "misleading",
                "personalData",
                "other",
                name="reportreason",
                native_enum=False,
                create_constraint=True,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("details", sa.Text(), nullable=True),
        sa.Column("snapshot", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.Column("photo_ids", postgresql.ARRAY(sa.Uuid()), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.CheckConstraint(
            "char_length(details) BETWEEN 1 AND 1000", name=op.f("ck_reports_details_length")
        ),
        sa.ForeignKeyConstraint(
            ["case_id"], ["moderation_cases.id"], name=op.f("fk_reports_case_id")
        ),
        sa.ForeignKeyConstraint(["reporter_id"], ["users.id"], name=op.f("fk_reports_reporter_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_reports")),
        sa.UniqueConstraint("case_id", "reporter_id", name=op.f("uq_reports_case_id_reporter_id")),
    )
    op.create_index(
        op.f("ix_reports_case_id_created_at_id"),
        "reports",
        ["case_id", "created_at", "id"],
        unique=False,
    )
    op.create_index(
        op.f("ix_reports_photo_ids"), "reports", ["photo_ids"], unique=False, postgresql_using="gin"
    )
    op.create_index(op.f("ix_reports_reporter_id"), "reports", ["reporter_id"], unique=False)
    op.create_table(
        "conversations",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("customer_id", sa.Uuid(), nullable=False),
        sa.Column("provider_id", sa.Uuid(), nullable=False),
        sa.Column("request_id", sa.Uuid(), nullable=True),
        sa.Column("last_sequence", sa.Integer(), nullable=False),
        sa.Column("last_message_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("has_customer_message", sa.Boolean(), nullable=False),
        sa.Column("customer_read_sequence", sa.Integer(), nullable=False),
        sa.Column("provider_read_sequence", sa.Integer(), nullable=False),
        sa.Column("revision", sa.Integer(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.CheckConstraint(
            "customer_id <> provider_id", name=op.f("ck_conversations_distinct_users")
        ),
        sa.ForeignKeyConstraint(
            ["customer_id"], ["users.id"], name=op.f("fk_conversations_customer_id")
        ),
        sa.ForeignKeyConstraint(
            ["provider_id"], ["users.id"], name=op.f("fk_conversations_provider_id")
        ),
        sa.ForeignKeyConstraint(
            ["request_id"],
            ["quote_requests.id"],
            name=op.f("fk_conversations_request_id"),
            ondelete="SET NULL",
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_conversations")),
        sa.UniqueConstraint(
            "customer_id", "provider_id", name=op.f("uq_conversations_customer_id_provider_id")
        ),
    )
    op.create_index(
        op.f("ix_conversations_customer_id_last_message_at_id"),
        "conversations",
        ["customer_id", "last_message_at", "id"],
        unique=False,
    )
    op.create_index(
        op.f("ix_conversations_provider_id_last_message_at_id"),
        "conversations",
        ["provider_id", "last_message_at", "id"],
        unique=False,
    )
    op.create_index(
        op.f("ix_conversations_request_id"), "conversations", ["request_id"], unique=False
    )
    op.create_table(
        "lead_dismissals",
        sa.Column("provider_id", sa.Uuid(), nullable=False),
        sa.Column("request_id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["provider_id"], ["users.id"], name=op.f("fk_lead_dismissals_provider_id")
        ),
        sa.ForeignKeyConstraint(
            ["request_id"],
            ["quote_requests.id"],
            name=op.f("fk_lead_dismissals_request_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("provider_id", "request_id", name=op.f("pk_lead_dismissals")),
    )
    op.create_index(
        op.f("ix_lead_dismissals_provider_id_created_at_request_id"),
        "lead_dismissals",
        ["provider_id", "created_at", "request_id"],
        unique=False,
    )
    op.create_index(
        op.f("ix_lead_dismissals_request_id"), "lead_dismissals", ["request_id"], unique=False
    )
    op.create_table(
        "quotes",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("request_id", sa.Uuid(), nullable=False),
        sa.Column("provider_id", sa.Uuid(), nullable=False),
        sa.Column("price_try", sa.Integer(), nullable=False),
        sa.Column(
            "price_type",
            sa.Enum(
                "fixed",
                "estimate",
                name="pricetype",
                native_enum=False,
                create_constraint=True,
                length=32,
            ),
            nullable=True,
        ),
        sa.Column("includes_materials", sa.Boolean(), nullable=True),
        sa.Column("duration_text", sa.Text(), nullable=False),
        sa.Column("message", sa.Text(), nullable=False),
        sa.Column(
            "state",
            sa.Enum(
                "sent",
                "withdrawn",
                "accepted",
                "declined",
                name="quotestate",
                native_enum=False,
                create_constraint=True,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column(
            "decline_reason",
            sa.Enum(
                "declined",
                "otherQuoteChosen",
                "requestCancelled",
                "requestExpired",
                name="declinereason",
                native_enum=False,
                create_constraint=True,
                length=32,
            ),
            nullable=True,
        ),
        sa.Column("version", sa.Integer(), nullable=False),
        sa.Column("viewed_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.CheckConstraint(
            "char_length(duration_text) BETWEEN 0 AND 60",
            name=op.f("ck_quotes_duration_text_length"),
        ),
        sa.CheckConstraint(
            "char_length(message) BETWEEN 0 AND 1000", name=op.f("ck_quotes_message_length")
        ),
        sa.CheckConstraint(
            "price_try BETWEEN 1 AND 10000000", name=op.f("ck_quotes_price_try_range")
        ),
        sa.ForeignKeyConstraint(["provider_id"], ["users.id"], name=op.f("fk_quotes_provider_id")),
        sa.ForeignKeyConstraint(
            ["request_id"],
            ["quote_requests.id"],
            name=op.f("fk_quotes_request_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_quotes")),
        sa.UniqueConstraint(
            "request_id", "provider_id", name=op.f("uq_quotes_request_id_provider_id")
        ),
    )
    op.create_index(
        op.f("ix_quotes_provider_id_created_at_id"),
        "quotes",
        ["provider_id", "created_at", "id"],
        unique=False,
    )
    op.create_index(
        "uq_quotes_accepted",
        "quotes",
        ["request_id"],
        unique=True,
        postgresql_where=sa.text("state = 'accepted'"),
    )
    op.create_table(
        "jobs",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("request_id", sa.Uuid(), nullable=True),
        sa.Column("quote_id", sa.Uuid(), nullable=True),
        sa.Column("is_direct", sa.Boolean(), nullable=False),
        sa.Column("client_id", sa.Text(), nullable=True),
        sa.Column("customer_id", sa.Uuid(), nullable=False),
        sa.Column("provider_id", sa.Uuid(), nullable=False),
        sa.Column("service_id", sa.Uuid(), nullable=False),
        sa.Column(
            "state",
            sa.Enum(
                "active",
                "completed",
                "cancelled",
                name="jobstate",
                native_enum=False,
                create_constraint=True,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column(
            "is_active",
            sa.Boolean(),
            sa.Computed("state = 'active'", persisted=True),
            nullable=False,
        ),
        sa.Column("initial_price_try", sa.Integer(), nullable=True),
        sa.Column(
            "price_type",
            sa.Enum(
                "fixed",
                "estimate",
                name="pricetype",
                native_enum=False,
                create_constraint=True,
                length=32,
            ),
            nullable=True,
        ),
        sa.Column("includes_materials", sa.Boolean(), nullable=True),
        sa.Column("duration_text", sa.Text(), nullable=True),
        sa.Column("quote_message", sa.Text(), nullable=True),
        sa.Column("agreed_price_try", sa.Integer(), nullable=True),
        sa.Column("paid_price_try", sa.Integer(), nullable=True),
        sa.Column("address", sa.Text(), nullable=True),
        sa.Column("province", sa.Text(), nullable=True),
        sa.Column("district", sa.Text(), nullable=True),
        sa.Column("appointment_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("completed_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("cancelled_by_id", sa.Uuid(), nullable=True),
        sa.Column("cancellation_reason", sa.Text(), nullable=True),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.CheckConstraint(
            "(state = 'completed') = (completed_at IS NOT NULL)",
            name=op.f("ck_jobs_completion_time"),
        ),
        sa.CheckConstraint(
            "agreed_price_try BETWEEN 1 AND 10000000", name=op.f("ck_jobs_agreed_price_try_range")
        ),
        sa.CheckConstraint("customer_id <> provider_id", name=op.f("ck_jobs_distinct_users")),
        sa.CheckConstraint(
            "initial_price_try BETWEEN 1 AND 10000000", name=op.f("ck_jobs_initial_price_try_range")
        ),
        sa.CheckConstraint(
            "paid_price_try BETWEEN 1 AND 10000000", name=op.f("ck_jobs_paid_price_try_range")
        ),
        sa.ForeignKeyConstraint(
            ["cancelled_by_id"], ["users.id"], name=op.f("fk_jobs_cancelled_by_id")
        ),
        sa.ForeignKeyConstraint(["customer_id"], ["users.id"], name=op.f("fk_jobs_customer_id")),
        sa.ForeignKeyConstraint(["provider_id"], ["users.id"], name=op.f("fk_jobs_provider_id")),
        sa.ForeignKeyConstraint(
            ["quote_id"], ["quotes.id"], name=op.f("fk_jobs_quote_id"), ondelete="SET NULL"
        ),
        sa.ForeignKeyConstraint(
            ["request_id"],
            ["quote_requests.id"],
            name=op.f("fk_jobs_request_id"),
            ondelete="SET NULL",
        ),
        sa.ForeignKeyConstraint(["service_id"], ["services.id"], name=op.f("fk_jobs_service_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_jobs")),
        sa.UniqueConstraint("customer_id", "client_id", name=op.f("uq_jobs_customer_id_client_id")),
        sa.UniqueConstraint("quote_id", name=op.f("uq_jobs_quote_id")),
        sa.UniqueConstraint("request_id", name=op.f("uq_jobs_request_id")),
    )
    op.create_index(
        op.f("ix_jobs_customer_id_is_active_created_at_id"),
        "jobs",
        ["customer_id", "is_active", "created_at", "id"],
        unique=False,
    )
    op.create_index(
        "ix_jobs_price_guide",
        "jobs",
        ["service_id", "province", "completed_at"],
        unique=False,
        postgresql_where=sa.text("state = 'completed'"),
    )
    op.create_index(
        op.f("ix_jobs_provider_id_is_active_created_at_id"),
        "jobs",
        ["provider_id", "is_active", "created_at", "id"],
        unique=False,
    )
    op.create_index(
        "uq_jobs_active_direct",
        "jobs",
        ["customer_id", "provider_id"],
        unique=True,
        postgresql_where=sa.text("is_direct AND state = 'active'"),
    )
    op.create_table(
        "messages",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("conversation_id", sa.Uuid(), nullable=False),
        sa.Column("sequence", sa.Integer(), nullable=False),
        sa.Column("sender_id", sa.Uuid(), nullable=False),
        sa.Column("recipient_id", sa.Uuid(), nullable=False),
        sa.Column("client_id", sa.Text(), nullable=False),
        sa.Column("text", sa.Text(), nullable=True),
        sa.Column("photo_id", sa.Uuid(), nullable=True),
        sa.Column("sent_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("read_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("hidden", sa.Boolean(), nullable=False),
        sa.Column("is_email_pending", sa.Boolean(), nullable=False),
        sa.CheckConstraint(
            "char_length(text) BETWEEN 1 AND 2000", name=op.f("ck_messages_text_length")
        ),
        sa.ForeignKeyConstraint(
            ["conversation_id"], ["conversations.id"], name=op.f("fk_messages_conversation_id")
        ),
        sa.ForeignKeyConstraint(
            ["recipient_id"], ["users.id"], name=op.f("fk_messages_recipient_id")
        ),
        sa.ForeignKeyConstraint(["sender_id"], ["users.id"], name=op.f("fk_messages_sender_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_messages")),
        sa.UniqueConstraint(
            "conversation_id", "sequence", name=op.f("uq_messages_conversation_id_sequence")
        ),
        sa.UniqueConstraint("sender_id", "client_id", name=op.f("uq_messages_sender_id_client_id")),
    )
    op.create_index(
        "ix_messages_awaiting_email",
        "messages",
        ["sent_at"],
        unique=False,
        postgresql_where=sa.text("is_email_pending AND read_at IS NULL AND NOT hidden"),
    )
    op.create_index(
        "ix_messages_unread",
        "messages",
        ["recipient_id", "conversation_id"],
        unique=False,
        postgresql_where=sa.text("read_at IS NULL AND NOT hidden"),
    )
    op.create_table(
        "price_changes",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("job_id", sa.Uuid(), nullable=False),
        sa.Column("number", sa.Integer(), nullable=False),
        sa.Column("previous_price_try", sa.Integer(), nullable=True),
        sa.Column("price_try", sa.Integer(), nullable=False),
        sa.Column("reason", sa.Text(), nullable=False),
        sa.Column(
            "state",
            sa.Enum(
                "pending",
                "approved",
                "declined",
                "replaced",
                "lapsed",
                name="pricechangestate",
                native_enum=False,
                create_constraint=True,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.CheckConstraint(
            "char_length(reason) BETWEEN 0 AND 500", name=op.f("ck_price_changes_reason_length")
        ),
        sa.CheckConstraint(
            "price_try BETWEEN 1 AND 10000000", name=op.f("ck_price_changes_price_try_range")
        ),
        sa.ForeignKeyConstraint(["job_id"], ["jobs.id"], name=op.f("fk_price_changes_job_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_price_changes")),
        sa.UniqueConstraint("job_id", "number", name=op.f("uq_price_changes_job_id_number")),
    )
    op.create_index(
        "uq_price_changes_pending",
        "price_changes",
        ["job_id"],
        unique=True,
        postgresql_where=sa.text("state = 'pending'"),
    )
    op.create_table(
        "reviews",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("job_id", sa.Uuid(), nullable=False),
        sa.Column("provider_id", sa.Uuid(), nullable=False),
        sa.Column("customer_id", sa.Uuid(), nullable=False),
        sa.Column("service_id", sa.Uuid(), nullable=False),
        sa.Column("stars", sa.Integer(), nullable=False),
        sa.Column("text", sa.Text(), nullable=True),
        sa.Column("hidden", sa.Boolean(), nullable=False),
        sa.Column("reply_text", sa.Text(), nullable=True),
        sa.Column("replied_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("reply_hidden", sa.Boolean(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.CheckConstraint(
            "char_length(reply_text) BETWEEN 1 AND 1000", name=op.f("ck_reviews_reply_text_length")
        ),
        sa.CheckConstraint(
            "char_length(text) BETWEEN 1 AND 1000", name=op.f("ck_reviews_text_length")
        ),
        sa.CheckConstraint("stars BETWEEN 1 AND 5", name=op.f("ck_reviews_stars_range")),
        sa.ForeignKeyConstraint(["customer_id"], ["users.id"], name=op.f("fk_reviews_customer_id")),
        sa.ForeignKeyConstraint(["job_id"], ["jobs.id"], name=op.f("fk_reviews_job_id")),
        sa.ForeignKeyConstraint(["provider_id"], ["users.id"], name=op.f("fk_reviews_provider_id")),
        sa.ForeignKeyConstraint(
            ["service_id"], ["services.id"], name=op.f("fk_reviews_service_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_reviews")),
        sa.UniqueConstraint("job_id", name=op.f("uq_reviews_job_id")),
    )
    op.create_index(op.f("ix_reviews_customer_id"), "reviews", ["customer_id"], unique=False)
    op.create_index(
        op.f("ix_reviews_provider_id_created_at_id"),
        "reviews",
        ["provider_id", "created_at", "id"],
        unique=False,
    )
