from kitproof.privacy.tests.factories import create_data_request
from tests.access import AccessCase, Call, build_detail_call, build_list_call


def build_own_request_call(tenant, actor):
    return Call({"id": create_data_request(tenant, actor=actor).id})


def create_access_request(tenant):
    return create_data_request(tenant, kind="access")


ACCESS_CASES = [
    AccessCase("GET /me/export", "staff"),
    AccessCase("GET /users/{id}/export", "admin", build_detail_call(lambda tenant: tenant.staff)),
    AccessCase(
        "GET /organisation/retention-preview",
        "admin",
        lambda tenant, actor: Call(query={"retentionYears": 3}),
    ),
    AccessCase("GET /data-requests", "staff", build_list_call(create_access_request)),
    AccessCase("POST /data-requests", "staff", lambda tenant, actor: Call(body={"userId": str(actor.id)})),
    AccessCase("GET /data-requests/{id}", "staff", build_own_request_call),
    AccessCase("POST /data-requests/{id}/withdraw", "staff", build_own_request_call),
    AccessCase("POST /data-requests/{id}/erase", "admin", build_detail_call(create_data_request)),
    AccessCase("POST /data-requests/{id}/complete", "admin", build_detail_call(create_access_request)),
    AccessCase(
        "POST /data-requests/{id}/decline",
        "admin",
        build_detail_call(create_data_request, {"reason": "Needed for a claim"}),
    ),
]
