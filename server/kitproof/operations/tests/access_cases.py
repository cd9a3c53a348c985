from tests.access import ANONYMOUS, AccessCase

ACCESS_CASES = [
    AccessCase("GET /health", ANONYMOUS),
    AccessCase("GET /backups/status", "admin"),
    AccessCase("POST /backups", "admin"),
]
