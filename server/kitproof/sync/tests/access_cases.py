from kitproof.issues.tests.factories import create_issue
from tests.access import AccessCase, build_list_call

ACCESS_CASES = [AccessCase("GET /sync", "staff", build_list_call(create_issue))]
