from kitproof.assets.tests.factories import create_asset
from kitproof.inventory.tests.factories import (
    build_stocktake_body,
    build_transfer_body,
    create_stocktake,
    create_transfer,
)
from tests.access import AccessCase, Call, build_detail_call, build_list_call


def build_creation_call(build_body):
    return lambda tenant, actor: Call(body=build_body([create_asset(tenant)], tenant.site))


ACCESS_CASES = [
    AccessCase("GET /transfers", "supervisor", build_list_call(create_transfer)),
    AccessCase("GET /transfers/{id}", "supervisor", build_detail_call(create_transfer)),
    AccessCase("POST /transfers", "supervisor", build_creation_call(build_transfer_body)),
    AccessCase("GET /stocktakes", "staff", build_list_call(create_stocktake)),
    AccessCase("GET /stocktakes/{id}", "staff", build_detail_call(create_stocktake)),
    AccessCase("GET /stocktakes/{id}.csv", "supervisor", build_detail_call(create_stocktake)),
    AccessCase("POST /stocktakes", "staff", build_creation_call(build_stocktake_body)),
]
