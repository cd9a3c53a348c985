from functools import partial

from kitproof.hr.models import HrConnection
from kitproof.hr.tests.factories import build_connection_body
from tests.access import AccessCase, Call


def build_stored_call(tenant, actor, body=None):
    """The credentials do not decrypt, so no operation sends a request."""
    values = {"source": "csv_url", "default_site": tenant.site, "encrypted_credentials": "unreadable"}
    HrConnection.unscoped.update_or_create(organisation=tenant.organisation, defaults=values)
    return Call(body=body)


def build_save_call(tenant, actor):
    return build_stored_call(tenant, actor, build_connection_body(tenant, "https://hr.invalid"))


ACCESS_CASES = [
    AccessCase("GET /hr-connection", "admin", build_stored_call),
    AccessCase("PUT /hr-connection", "admin", build_save_call),
    AccessCase("PATCH /hr-connection", "admin", partial(build_stored_call, body={"isHourly": False})),
    AccessCase("DELETE /hr-connection", "admin", build_stored_call),
    AccessCase("POST /hr-connection/test", "admin", build_stored_call, unaudited_reason="It stores nothing."),
    AccessCase("POST /hr-connection/sync", "admin", build_stored_call),
]
