from kitproof.certificates.tests.factories import create_certificate, get_day
from tests.access import AccessCase, build_list_call

ACCESS_CASES = [
    AccessCase(
        "GET /certificate-expiries",
        "supervisor",
        build_list_call(lambda tenant: create_certificate(tenant, expires_on=get_day(5))),
    )
]
