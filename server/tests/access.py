"""The access table. Each app lists its operations in `tests/access_cases.py` as `ACCESS_CASES`."""

from collections.abc import Callable
from dataclasses import dataclass, field
from importlib import import_module

from django.conf import settings

from tests.tenant import create_client

ANONYMOUS = "anonymous"


@dataclass(frozen=True)
class Call:
    """A valid request for one operation."""

    path_parameters: dict = field(default_factory=dict)
    body: dict | None = None
    query: dict | None = None
    body_format: str = "json"


@dataclass(frozen=True)
class AccessCase:
    # The method and path as in openapi.yaml, such as "GET /assets/{id}".
    operation: str
    minimum_role: str
    # Takes the tenant and the user of it who makes the request, creates the rows that the request
    # needs, and returns a `Call`.
    build_call: Callable = lambda tenant, actor: Call()
    # Why an operation other than GET writes no audit entry.
    unaudited_reason: str | None = None


def build_detail_call(create_row, body=None):
    """Return a `build_call` for a path whose `{id}` is that of `create_row(tenant)`."""
    return lambda tenant, actor: Call({"id": create_row(tenant).id}, body)


def build_list_call(create_row):
    """Return a `build_call` for a list that holds the row `create_row(tenant)`."""

    def build_call(tenant, actor):
        create_row(tenant)
        return Call()

    return build_call


def load_access_cases():
    return [
        case
        for path in sorted(settings.BASE_DIR.glob("kitproof/*/tests/access_cases.py"))
        for case in import_module(f"kitproof.{path.parents[1].name}.tests.access_cases").ACCESS_CASES
    ]


def send_call(case, call, user):
    method, path = case.operation.split()
    send_request = getattr(create_client(user), method.lower())
    body_arguments = {} if method == "GET" else {"data": call.body, "format": call.body_format}
    return send_request(path.format(**call.path_parameters), query_params=call.query, **body_arguments)
