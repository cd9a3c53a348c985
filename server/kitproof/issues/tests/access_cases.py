from kitproof.assets.tests.factories import create_asset
from kitproof.issues.tests.factories import build_issue_body, create_issue
from kitproof.media.tests.factories import create_media
from tests.access import AccessCase, Call, build_detail_call, build_list_call


def build_report_call(tenant, actor):
    return Call(body=build_issue_body(create_asset(tenant), photoKeys=[str(create_media(actor).id)]))


def build_resolve_call(tenant, actor):
    return Call(
        {"id": create_issue(tenant).id}, {"note": "Replaced", "photoKeys": [str(create_media(actor).id)]}
    )


ACCESS_CASES = [
    AccessCase("GET /issues", "staff", build_list_call(create_issue)),
    AccessCase("GET /issues/{id}", "staff", build_detail_call(create_issue)),
    AccessCase("POST /issues", "staff", build_report_call),
    AccessCase("POST /issues/{id}/acknowledge", "supervisor", build_detail_call(create_issue)),
    AccessCase("POST /issues/{id}/resolve", "supervisor", build_resolve_call),
]
