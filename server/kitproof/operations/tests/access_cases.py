from kitproof.operations.tests.factories import create_notice
from tests.access import ANONYMOUS, AccessCase, build_detail_call

ACCESS_CASES = [
    AccessCase("GET /health", ANONYMOUS),
    AccessCase("GET /backups/status", "admin"),
    AccessCase("POST /backups", "admin"),
    AccessCase("POST /restores/{id}/acknowledge", "admin", build_detail_call(create_notice)),
]
