from uuid import uuid4

from civar.accounts.service import add_roles
from civar.models.user import Role, User
from tests.harness import SignedInUser, read_json


def request_code(server, email):
    read_json(server.client.post("/auth/code", json={"email": email}))
    return server.mail_sink.find_last_code(email)


def sign_in(server, email=None):
    email = email or f"{uuid4().hex}@example.com"
    body = {"email": email, "code": request_code(server, email)}
    result = read_json(server.client.post("/auth/verify", json=body))
    return SignedInUser(server, result["user"]["id"], email, result["token"])


def create_user(server, *, roles, display_name, email=None):
    user = sign_in(server, email)
    body = {"displayName": display_name, "roles": roles, "acceptTerms": True}
    read_json(user.patch("/me", json=body))
    return user


def create_customer(server, *, display_name="Ayşe Kaya", email=None):
    return create_user(server, roles=["customer"], display_name=display_name, email=email)


def create_moderator(server, *, display_name="Deniz Aydın"):
    moderator = create_customer(server, display_name=display_name)
    with server.open_session() as session:
        add_roles(session.get(User, moderator.id), [Role.MODERATOR])
    return moderator
