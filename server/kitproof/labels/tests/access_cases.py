from kitproof.assets.tests.factories import create_asset
from tests.access import AccessCase, build_list_call

ACCESS_CASES = [AccessCase("GET /assets/labels.pdf", "supervisor", build_list_call(create_asset))]
