from kitproof.assets.tests.factories import create_asset
from kitproof.certificates.tests.factories import (
    build_certificate_body,
    build_visit_body,
    create_certificate,
    create_certificate_type,
)
from tests.access import AccessCase, Call, build_detail_call, build_list_call

TYPE_BODY = {"name": "Gas safety check"}


def build_certificate_call(tenant, actor):
    return Call(body=build_certificate_body(create_asset(tenant), create_certificate_type(tenant)))


def build_visit_call(tenant, actor):
    return Call(body=build_visit_body([create_asset(tenant)], create_certificate_type(tenant)))


ACCESS_CASES = [
    AccessCase("GET /certificate-types", "staff", build_list_call(create_certificate_type)),
    AccessCase("GET /certificate-types/{id}", "staff", build_detail_call(create_certificate_type)),
    AccessCase("POST /certificate-types", "supervisor", lambda tenant, actor: Call(body=TYPE_BODY)),
    AccessCase(
        "PATCH /certificate-types/{id}", "supervisor", build_detail_call(create_certificate_type, TYPE_BODY)
    ),
    AccessCase("GET /certificates", "staff", build_list_call(create_certificate)),
    AccessCase("GET /certificates/{id}", "staff", build_detail_call(create_certificate)),
    AccessCase("POST /certificates", "supervisor", build_certificate_call),
    AccessCase(
        "POST /certificates/{id}/void",
        "supervisor",
        build_detail_call(create_certificate, {"reason": "Wrong asset"}),
    ),
    AccessCase("POST /certificate-visits", "supervisor", build_visit_call),
]
