from datetime import timedelta
from uuid import UUID

from sqlalchemy import exists, select
from sqlalchemy.ext.asyncio import AsyncSession

from civar.access.loading import lock_one
from civar.accounts.schemas import Account, AccountUpdate
from civar.core.clock import get_now
from civar.core.errors import InvalidFieldsError
from civar.core.localization import LocalizedText
from civar.core.validation import REQUIRED
from civar.models.photo import AttachmentType
from civar.models.provider import ProviderProfile
from civar.models.user import Role, User
from civar.photos.attachments import attach_photos, detach_photos
from civar.photos.urls import build_photo_url
from civar.system.terms import TERMS_VERSION

ERASURE_DELAY = timedelta(days=30)

TERMS_REQUIRED = LocalizedText(
    tr="Devam etmek için kullanım koşullarını kabul et.", en="Accept the terms of use to continue."
)


async def get_account(session: AsyncSession, *, user: User) -> Account:
    has_profile = await session.scalar(select(exists().where(ProviderProfile.user_id == user.id)))
    return Account(
        id=user.id,
        email=user.auth_subject,
        display_name=user.display_name,
        roles=user.roles,
        avatar_url=build_photo_url(user.avatar_photo_id),
        locale=user.locale,
        status=user.status,
        suspension_reason=user.suspension_reason,
        erasure_at=user.deletion_requested_at and user.deletion_requested_at + ERASURE_DELAY,
        has_provider_profile=has_profile,
        terms_version=user.terms_version,
        banners_enabled=user.banners_enabled,
        emails_enabled=user.emails_enabled,
    )


async def update_account(session: AsyncSession, *, user: User, update: AccountUpdate) -> Account:
    # The roles and the avatar are changed from their latest values.
    await lock_one(session, select(User).where(User.id == user.id))
    plain_fields = {"display_name", "locale", "banners_enabled", "emails_enabled"}
    for name, value in update.model_dump(
        include=plain_fields, exclude_none=True, by_alias=False
    ).items():
        setattr(user, name, value)
    if update.accept_terms:
        # The app contains the text, so its version may be older or newer than the server's.
        user.terms_version = update.terms_version or TERMS_VERSION
        user.terms_accepted_at = get_now()
    if update.roles:
        check_onboarding(user)
        add_roles(user, [Role(role) for role in update.roles])
    if "push_token" in update.model_fields_set:
        user.push_token = update.push_token
    if "avatar_url" in update.model_fields_set:
        await replace_avatar(session, user=user, photo_id=update.avatar_url)
    return await get_account(session, user=user)


def check_onboarding(user: User) -> None:
    """Require a display name and accepted terms before `user` gets a role."""
    if user.display_name is None:
        raise InvalidFieldsError({"displayName": REQUIRED})
    if user.terms_version is None:
        raise InvalidFieldsError({"acceptTerms": TERMS_REQUIRED})


def add_roles(user: User, roles: list[Role]) -> None:
    user.roles = [role.value for role in Role if role in (*user.roles, *roles)]


async def replace_avatar(session: AsyncSession, *, user: User, photo_id: UUID | None) -> None:
    await detach_photos(session, attachment_id=user.id)
    await attach_photos(
        session,
        owner_id=user.id,
        photo_ids=[photo_id] if photo_id else [],
        attachment_type=AttachmentType.AVATAR,
        attachment_id=user.id,
        field_name="avatarUrl",
    )
    user.avatar_photo_id = photo_id
