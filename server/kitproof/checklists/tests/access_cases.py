from kitproof.checklists.tests.factories import build_item, create_template
from tests.access import AccessCase, Call, build_detail_call, build_list_call

ACCESS_CASES = [
    AccessCase("GET /templates", "staff", build_list_call(create_template)),
    AccessCase("GET /templates/{id}", "staff", build_detail_call(create_template)),
    AccessCase(
        "POST /templates", "admin", lambda tenant, actor: Call(body={"name": "Saw", "items": [build_item()]})
    ),
]
