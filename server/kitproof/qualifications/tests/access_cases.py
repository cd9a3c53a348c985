from kitproof.qualifications.tests.factories import (
    build_qualification_body,
    create_qualification,
    create_qualification_type,
)
from tests.access import AccessCase, Call, build_detail_call, build_list_call

TYPE_BODY = {"name": "Slinger signaller card"}

ACCESS_CASES = [
    AccessCase("GET /qualification-types", "staff", build_list_call(create_qualification_type)),
    AccessCase("GET /qualification-types/{id}", "staff", build_detail_call(create_qualification_type)),
    AccessCase("POST /qualification-types", "supervisor", lambda tenant, actor: Call(body=TYPE_BODY)),
    AccessCase(
        "PATCH /qualification-types/{id}",
        "supervisor",
        build_detail_call(create_qualification_type, TYPE_BODY),
    ),
    AccessCase("GET /qualifications", "staff", build_list_call(create_qualification)),
    AccessCase("GET /qualifications/{id}", "staff", build_detail_call(create_qualification)),
    AccessCase(
        "POST /qualifications",
        "supervisor",
        lambda tenant, actor: Call(body=build_qualification_body(tenant)),
    ),
    AccessCase(
        "POST /qualifications/{id}/void",
        "supervisor",
        build_detail_call(create_qualification, {"reason": "Withdrawn"}),
    ),
]
