import json

import pytest
from fastapi.routing import iter_route_contexts

from civar.core.errors import AppError
from civar.routes import CLIENT_EVENTS
from tests.api.calls import CALLERS, CALLS, build_route_key, send_call
from tests.api.inputs import build_input
from tests.builders.sockets import CONNECT_ERROR, request_connection


def iterate_subclasses(base_class):
    for subclass in base_class.__subclasses__():
        yield subclass
        yield from iterate_subclasses(subclass)


def get_error_status(error):
    """Return the HTTP status that corresponds to a socket's error."""
    return next(
        error_class.status_code
        for error_class in iterate_subclasses(AppError)
        if error_class.code == error["code"]
    )


def get_socket_status(scenario, caller, call):
    auth = {"token": scenario.users[caller].token} if caller in scenario.users else {}
    with request_connection(scenario.server, auth) as socket:
        packet = socket.websocket.receive_text()
        if packet.startswith(CONNECT_ERROR):
            return get_error_status(json.loads(packet.removeprefix(CONNECT_ERROR))["data"])
        if call.path == "connect":
            return 200
        acknowledgement = socket.call(call.path, build_input(call.name, scenario.values)["json"])
    scenario.restore(caller)
    return get_error_status(acknowledgement["error"]) if "error" in acknowledgement else 200


def get_status(scenario, caller, call):
    if call.method == "SOCKET":
        return get_socket_status(scenario, caller, call)
    return send_call(scenario, caller, call).status_code


@pytest.mark.parametrize("caller", CALLERS)
def test_each_call_gives_the_status_in_the_table(scenario, caller):
    scenario.restore(caller)

    statuses = {call.name: get_status(scenario, caller, call) for call in CALLS}

    assert statuses == {call.name: call.expected_statuses[caller] for call in CALLS}


def test_table_covers_every_route_and_client_event(running_server):
    route_keys = {
        build_route_key(method, route.path)
        for route in iter_route_contexts(running_server.client.app.routes)
        for method in route.methods or ()
        if method != "HEAD"
    }
    event_names = ["connect", *(event.name for event in CLIENT_EVENTS)]

    assert {call.route_key for call in CALLS} == route_keys | {
        ("SOCKET", name) for name in event_names
    }
