"""Every operation in openapi.yaml answers any input within its schema and without a server error."""

import socket
from copy import deepcopy
from dataclasses import replace
from urllib.parse import urlsplit

import pytest
import requests
import schemathesis
from django.conf import settings
from django.db import connection, transaction
from hypothesis import HealthCheck, Phase, given, seed
from hypothesis import settings as hypothesis_settings

from tests.access import load_access_cases, send_call
from tests.invalid_inputs import generate_call_variants

SCHEMA = schemathesis.openapi.from_path(settings.BASE_DIR / "openapi.yaml")
CASES = load_access_cases()
UNPARSABLE_VALUES = ["NaN", "1e999", '"\\ud800"', "[" * 1000 + "]" * 1000, "[" * 100_000 + "]" * 100_000]


def get_operation(case):
    method, path = case.operation.split()
    return SCHEMA[path][method]


def has_json_body(case):
    return "application/json" in get_operation(case).definition.raw.get("requestBody", {}).get("content", {})


@pytest.fixture(params=CASES, ids=lambda case: case.operation)
def case(request):
    return request.param


@pytest.fixture
def valid_call(tenant, case, settings):
    settings.ALLOW_ORGANISATION_SIGNUP = True
    return case.build_call(tenant, tenant.admin)


@pytest.fixture(autouse=True)
def block_outbound_connections(monkeypatch):
    """Some operations take a URL. Only the test's own Redis and PostgreSQL stay reachable."""
    redis_url, database = urlsplit(settings.REDIS_URL), connection.settings_dict
    services = [(redis_url.hostname, redis_url.port or 6379), (database["HOST"], database["PORT"] or 5432)]
    resolved_addresses = [
        info[4][:2] for host, port in services for info in socket.getaddrinfo(host or None, port)
    ]
    allowed_addresses = {(host, str(port)) for host, port in services + resolved_addresses}

    def restrict_function(owner, name, get_address):
        original_function = getattr(owner, name)

        def call_if_allowed(*arguments, **options):
            host, port = get_address(*arguments, **options)
            if (host, str(port)) not in allowed_addresses:
                raise socket.gaierror(f"The address {host}:{port} is blocked in this test.")
            return original_function(*arguments, **options)

        monkeypatch.setattr(owner, name, call_if_allowed)

    restrict_function(socket, "getaddrinfo", lambda host, port, *arguments, **options: (host, port))
    for name in ("gethostbyname", "gethostbyname_ex", "gethostbyaddr"):
        restrict_function(socket, name, lambda host: (host, None))
    for name in ("connect", "connect_ex"):
        restrict_function(socket.socket, name, lambda _, address: address[:2])


def assert_contract(case, call, user):
    """Send `call` and roll its writes back, so that the next call meets the same rows."""
    with transaction.atomic():
        response = send_call(case, deepcopy(call), user)
        content = response.getvalue()
        if response.status_code < 400:
            connection.check_constraints()
        transaction.set_rollback(True)
    assert response.status_code < 500
    operation = get_operation(case)
    assert response.status_code >= 400 or str(response.status_code) in operation.definition.raw["responses"]
    operation.validate_response(
        schemathesis.Response(
            status_code=response.status_code,
            headers={name: [value] for name, value in response.items()},
            content=content,
            request=requests.Request(operation.method, "http://testserver").prepare(),
            elapsed=0,
            verify=False,
        )
    )


def test_extreme_value_in_any_field_keeps_the_contract(tenant, case, valid_call):
    components = SCHEMA.raw_schema["components"]["schemas"]

    for call in [
        valid_call,
        *generate_call_variants(valid_call, get_operation(case).definition.raw, components),
    ]:
        assert_contract(case, call, tenant.admin)


def test_generated_request_keeps_the_contract(tenant, case, valid_call):
    # Random ids would stop every request at 404, so those of the valid call replace them.
    known_ids = {
        name: value
        for name, value in (valid_call.body or {}).items()
        if name.endswith(("Id", "Ids", "Key", "Keys"))
    }

    @seed(1)
    @hypothesis_settings(
        max_examples=10,
        deadline=None,
        database=None,
        phases=[Phase.generate],
        suppress_health_check=list(HealthCheck),
    )
    @given(get_operation(case).as_strategy())
    def send_example(example):
        # Schemathesis gives a comma-separated list as a subclass of str that `deepcopy` cannot copy.
        query = {
            name: str(value) if isinstance(value, str) else value
            for name, value in (example.query or {}).items()
        }
        call = replace(valid_call, query=query)
        if call.body_format == "json" and isinstance(example.body, dict):
            call = replace(call, body=example.body | known_ids)
        assert_contract(case, call, tenant.admin)

    send_example()


@pytest.mark.parametrize("case", list(filter(has_json_body, CASES)), ids=lambda case: case.operation)
def test_unparsable_json_is_refused(tenant, case, valid_call):
    method, path = case.operation.format(**valid_call.path_parameters).split()

    responses = [
        tenant.admin_client.generic(method, path, f'{{"clientId": {value}}}', "application/json")
        for value in UNPARSABLE_VALUES
    ]

    assert {(response.status_code, response.json()["code"]) for response in responses} == {
        (400, "parse_error")
    }
