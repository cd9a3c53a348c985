from functools import partial

from kitproof.assets.tests.factories import create_asset
from kitproof.inspections.tests.factories import (
    build_inspection_body,
    create_flagged_reading,
    create_inspection,
)
from kitproof.media.tests.factories import create_media
from tests.access import AccessCase, Call, build_detail_call, build_list_call


def build_submit_call(tenant, actor):
    return Call(body=build_inspection_body(create_asset(tenant), photoKeys=[str(create_media(actor).id)]))


ACCESS_CASES = [
    AccessCase(
        "POST /inspections/{id}/accept-reading",
        "supervisor",
        build_detail_call(create_flagged_reading, {"acceptance": "correction"}),
    ),
    AccessCase("GET /inspections", "staff", build_list_call(create_inspection)),
    AccessCase("GET /inspections/{id}", "staff", build_detail_call(create_inspection)),
    AccessCase("POST /inspections", "staff", build_submit_call),
    AccessCase(
        "POST /inspections/{id}/review",
        "supervisor",
        build_detail_call(partial(create_inspection, is_failed=True)),
    ),
]
