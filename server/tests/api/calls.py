"""The rows of permissions.txt, and how to make their calls."""

import re
from dataclasses import dataclass
from pathlib import Path

from tests.api.inputs import build_input

# The table's columns.
CALLERS = (
    "signed_out",
    "no_role",
    "unrelated",
    "customer",
    "blocked_customer",
    "suspended_customer",
    "provider",
    "blocked_provider",
    "suspended_provider",
    "moderator",
)


def build_route_key(method, path):
    """Identify a route whatever its path parameters are named."""
    return method, re.sub(r"\{\w+\}", "{}", path)


@dataclass(frozen=True)
class Call:
    method: str
    path: str
    expected_statuses: dict[str, int]

    @property
    def name(self):
        return f"{self.method} {self.path}"

    @property
    def route_key(self):
        return build_route_key(self.method, self.path)


def parse_call(line):
    method, path, *statuses = line.split()
    return Call(method, path, dict(zip(CALLERS, map(int, statuses), strict=True)))


def load_calls():
    lines = Path(__file__).with_name("permissions.txt").read_text().splitlines()
    return [parse_call(line) for line in lines if line and not line.startswith("#")]


CALLS = load_calls()


def get_call(name):
    return next(call for call in CALLS if call.name == name)


def send_request(scenario, caller, method, url, **options):
    """Send a request as `caller`, and undo it if it was a successful write."""
    client = scenario.users.get(caller, scenario.server.client)
    response = client.request(method, url, **options)
    if method != "GET" and response.is_success:
        scenario.restore(caller)
    return response


def send_call(scenario, caller, call):
    path = call.path.format(**scenario.values)
    return send_request(
        scenario, caller, call.method, path, **build_input(call.name, scenario.values)
    )
