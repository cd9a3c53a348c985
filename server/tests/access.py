"""The access table. Each app lists its operations in `tests/access_cases.py` as `ACCESS_CASES`."""

from collections.abc import Callable
from dataclasses import dataclass, field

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
