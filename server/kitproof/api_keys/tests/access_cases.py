from kitproof.api_keys.tests.factories import create_api_key
from tests.access import AccessCase, Call, build_detail_call, build_list_call

ACCESS_CASES = [
    AccessCase("GET /api-keys", "admin", build_list_call(create_api_key)),
    AccessCase("POST /api-keys", "admin", lambda tenant, actor: Call(body={"name": "Power BI"})),
    AccessCase(
        "POST /api-keys/{id}/revoke",
        "admin",
        build_detail_call(lambda tenant: create_api_key(tenant).api_key),
    ),
]
