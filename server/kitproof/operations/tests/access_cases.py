from tests.access import ANONYMOUS, AccessCase

ACCESS_CASES = [AccessCase("GET /health", ANONYMOUS)]
