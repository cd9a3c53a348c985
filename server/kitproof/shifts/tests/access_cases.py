from kitproof.shifts.tests.factories import build_shift_body, create_shift
from tests.access import AccessCase, Call, build_detail_call, build_list_call


def build_save_call(tenant, actor):
    return Call({"id": create_shift(tenant).id}, build_shift_body(tenant))


ACCESS_CASES = [
    AccessCase("GET /shifts", "staff", build_list_call(create_shift)),
    AccessCase("GET /shifts/{id}", "staff", build_detail_call(create_shift)),
    AccessCase("POST /shifts", "admin", build_save_call),
    AccessCase("PATCH /shifts/{id}", "admin", build_save_call),
    AccessCase("DELETE /shifts/{id}", "admin", build_detail_call(create_shift)),
]
