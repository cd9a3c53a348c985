from kitproof.assets.tests.factories import create_asset
from tests.access import AccessCase, build_list_call

ACCESS_CASES = [AccessCase("GET /audit-entries", "staff", build_list_call(create_asset))]
