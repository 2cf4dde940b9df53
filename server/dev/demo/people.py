"""Invented users with names and avatars."""

from civar.models.photo import AttachmentType
from civar.models.user import Role, User
from dev.demo.accounts import DEMO_CUSTOMER, DEMO_DOMAIN, DEMO_PROVIDER, DemoAccount
from dev.demo.context import DemoContext
from dev.demo.data_files import DATA_DIRECTORY, NAMES
from dev.demo.photos import add_attached_photo, load_image

CUSTOMER_COUNT = 60
AVATAR_VARIANT_COUNT = 16


def add_person(context: DemoContext, role: Role, *, woman_share: float) -> User:
    gender = "woman" if context.random.random() < woman_share else "man"
    used_names = {user.display_name for user in context.users_by_email.values()}
    name = None
    while name is None or name in used_names:
        name = f"{context.random.choice(NAMES[gender])} {context.random.choice(NAMES['family'])}"
    email = f"{role}-{len(context.users_by_email)}@{DEMO_DOMAIN}"
    return context.add_user(DemoAccount(email=email, display_name=name, role=role))


async def create_customers(context: DemoContext) -> None:
    for _ in range(CUSTOMER_COUNT):
        add_person(context, Role.CUSTOMER, woman_share=0.55)


async def create_avatars(context: DemoContext) -> None:
    """Give most providers and some customers an avatar. The others show their initials."""
    demo_accounts = [context.get_user(DEMO_CUSTOMER), context.get_user(DEMO_PROVIDER)]
    for index, user in enumerate(context.users_by_email.values()):
        avatar_share = 0.95 if Role.PROVIDER in user.roles else 0.4
        if user in demo_accounts or context.random.random() < avatar_share:
            gender = "man" if str(user.display_name).split()[0] in NAMES["man"] else "woman"
            file_name = f"{gender}-{index % AVATAR_VARIANT_COUNT + 1:02}.png"
            image = load_image(DATA_DIRECTORY / "avatars" / file_name)
            user.avatar_photo_id = add_attached_photo(
                context, user, image, AttachmentType.AVATAR, user.id
            )
