"""Schemathesis over the OpenAPI file. FUZZ_EXAMPLE_COUNT=200 makes a long run on a random seed."""

import os
import re
from pathlib import Path

import hypothesis
import pytest
import requests
import schemathesis
from hypothesis import strategies
from schemathesis import GenerationMode
from schemathesis.checks import not_a_server_error
from schemathesis.specs.openapi.checks import (
    content_type_conformance,
    response_schema_conformance,
    status_code_conformance,
)

from tests.api.calls import CALLS, build_route_key, send_call, send_request
from tests.api.inputs import build_input

LONG_RUN_EXAMPLE_COUNT = int(os.environ.get("FUZZ_EXAMPLE_COUNT", 0))
SETTINGS = hypothesis.settings(
    max_examples=LONG_RUN_EXAMPLE_COUNT or 5,
    derandomize=not LONG_RUN_EXAMPLE_COUNT,
    database=None,
    deadline=None,
    phases=[hypothesis.Phase.generate, hypothesis.Phase.shrink],
    suppress_health_check=list(hypothesis.HealthCheck),
)
CHECKS = [
    not_a_server_error,
    status_code_conformance,
    content_type_conformance,
    response_schema_conformance,
]

SCHEMA = schemathesis.openapi.from_path(Path(__file__).parents[2] / "openapi.json")
OPERATIONS = {
    build_route_key(method.upper(), path): SCHEMA[path][method]
    for path, operations in SCHEMA.raw_schema["paths"].items()
    for method in operations
}
DOCUMENTED_CALLS = {call.route_key: call for call in CALLS if call.route_key in OPERATIONS}
CALLS_WITH_INPUT = [
    call
    for route_key, call in DOCUMENTED_CALLS.items()
    if OPERATIONS[route_key].definition.raw.keys() & {"parameters", "requestBody"}
]


def find_permitted_caller(call):
    """Prefer the party whose response holds the most data."""
    is_provider_route = call.path.startswith(("/leads", "/me/portfolio"))
    callers = ("provider",) if is_provider_route else ("customer", "provider")
    return next(each for each in (*callers, "moderator") if call.expected_statuses[each] < 300)


def build_path_parameters(call, values):
    names = re.findall(r"\{(\w+)\}", OPERATIONS[call.route_key].path)
    value_names = re.findall(r"\{(\w+)\}", call.path)
    return {name: values[value_name] for name, value_name in zip(names, value_names, strict=True)}


def mix_with_valid_input(generated_input, valid_input):
    """Generated ids match no row, so also put single generated fields into a valid input."""
    if valid_input is None or not isinstance(generated_input, dict):
        return strategies.just(generated_input)
    mixed_inputs = [valid_input | {name: value} for name, value in generated_input.items()]
    return strategies.sampled_from([*mixed_inputs, generated_input])


@strategies.composite
def generate_cases(draw, call, values):
    operation = OPERATIONS[call.route_key]
    valid_input = build_input(call.name, values)
    case = draw(strategies.one_of(operation.as_strategy(mode) for mode in GenerationMode))
    case.query = draw(mix_with_valid_input(case.query, valid_input.get("params")))
    case.body = draw(mix_with_valid_input(case.body, valid_input.get("json")))
    if draw(strategies.sampled_from(["real", "real", "real", "generated"])) == "real":
        case.path_parameters = build_path_parameters(call, values)
    return case


def send_case(scenario, caller, case):
    """`requests` only serializes the case. The test client hands it to the app in this process."""
    options = case.as_transport_kwargs(base_url=str(scenario.server.client.base_url))
    request = requests.Request(**options).prepare()
    headers = {"Content-Type": request.headers.get("Content-Type", "application/json")}
    return send_request(
        scenario, caller, request.method, request.path_url, content=request.body, headers=headers
    )


@pytest.mark.parametrize("call", DOCUMENTED_CALLS.values(), ids=lambda call: call.name)
def test_response_to_a_valid_call_matches_its_schema(scenario, call):
    caller = find_permitted_caller(call)
    scenario.restore(caller)
    path_parameters = build_path_parameters(call, scenario.values)
    case = OPERATIONS[call.route_key].Case(path_parameters=path_parameters)

    case.validate_response(send_call(scenario, caller, call), checks=CHECKS)


@pytest.mark.parametrize("call", CALLS_WITH_INPUT, ids=lambda call: call.name)
def test_generated_input_gets_a_documented_response(scenario, call):
    caller = find_permitted_caller(call)
    scenario.restore(caller)

    @SETTINGS
    @hypothesis.given(generate_cases(call, scenario.values))
    def check_case(case):
        case.validate_response(send_case(scenario, caller, case), checks=CHECKS)

    check_case()
