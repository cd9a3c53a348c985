from kitproof.assets.tests.factories import create_asset
from tests.access import AccessCase, Call, build_list_call

ACCESS_CASES = [
    AccessCase("GET /assets/labels.pdf", "supervisor", build_list_call(create_asset)),
    AccessCase(
        "POST /assets/labels.pdf",
        "supervisor",
        lambda tenant, actor: Call(body={"assetIds": [str(create_asset(tenant).id)]}),
        unaudited_reason="It stores nothing.",
    ),
]
