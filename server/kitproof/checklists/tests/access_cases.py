from kitproof.checklists.tests.factories import (
    build_item,
    create_archived_template,
    create_starter_template,
    create_template,
)
from tests.access import AccessCase, Call, build_detail_call, build_list_call

ACCESS_CASES = [
    AccessCase("GET /templates", "staff", build_list_call(create_template)),
    AccessCase("GET /templates/{id}", "staff", build_detail_call(create_template)),
    AccessCase(
        "POST /templates", "admin", lambda tenant, actor: Call(body={"name": "Saw", "items": [build_item()]})
    ),
    AccessCase("PATCH /templates/{id}", "admin", build_detail_call(create_template, {"name": "Drill check"})),
    AccessCase("POST /templates/{id}/review", "admin", build_detail_call(create_starter_template)),
    AccessCase("POST /templates/{id}/archive", "admin", build_detail_call(create_template)),
    AccessCase("POST /templates/{id}/restore", "admin", build_detail_call(create_archived_template)),
]
