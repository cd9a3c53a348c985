from datetime import timedelta

from django.utils import timezone

from kitproof.loans.tests.factories import build_loan_body, build_return_body, build_write_off_body


def post_loan(tenant, asset, **overrides):
    return tenant.supervisor_client.post("/loans", build_loan_body(asset, tenant.staff, **overrides))


def post_collection(tenant, loan_request, **overrides):
    """The Staff user collects `loan_request`, by default offline."""
    fields = {"loanRequestId": loan_request.id, "dueAt": loan_request.due_at, "recordedOffline": True}
    body = build_loan_body(loan_request.asset, tenant.staff, **fields | overrides)
    return tenant.staff_client.post("/loans", body)


def post_request(tenant, asset):
    return tenant.staff_client.post(
        "/loan-requests", {"assetId": asset.id, "dueAt": timezone.now() + timedelta(days=1)}
    )


def post_extension(tenant, loan, due_at):
    return tenant.supervisor_client.post(f"/loans/{loan.id}/extend", {"dueAt": due_at, "reason": "Rain"})


def post_return(client, loan, **overrides):
    return client.post(f"/loans/{loan.id}/return", build_return_body(**overrides))


def post_settlement(tenant, loan, kept_loan_id, **overrides):
    body = {"keptLoanId": kept_loan_id, "note": "Checked the vans"} | overrides
    return tenant.supervisor_client.post(f"/loans/{loan.id}/settle", body)


def post_write_off(tenant, loan, **overrides):
    return tenant.supervisor_client.post(f"/loans/{loan.id}/write-off", build_write_off_body(**overrides))
