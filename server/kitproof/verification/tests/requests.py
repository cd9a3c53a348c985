from tests.tenant import create_client


def get_verification(tenant, **query):
    """Each request signs in again, because these tests move the clock by years."""
    response = create_client(tenant.admin).get("/audit-entries/verify", query)
    assert response.status_code == 200, response.content
    return response.json()


def get_verification_steps(tenant, step_size):
    steps = [get_verification(tenant, stepSize=step_size)]
    while after_sequence := steps[-1]["nextAfterSequence"]:
        steps.append(get_verification(tenant, stepSize=step_size, afterSequence=after_sequence))
    return steps


def extract_mismatches(body):
    return [(mismatch["entity"], mismatch["reason"]) for mismatch in body["mismatches"]]


def list_mismatches(tenant):
    """Return `(entity, reason)` pairs."""
    return extract_mismatches(get_verification(tenant))
