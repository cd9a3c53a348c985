from tests.access import AccessCase

ACCESS_CASES = [AccessCase("GET /audit-entries/verify", "supervisor")]
