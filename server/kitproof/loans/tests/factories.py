from datetime import timedelta
from uuid import uuid4

from django.utils import timezone

from kitproof.assets.tests.factories import create_asset
from kitproof.inspections.tests.factories import create_inspection
from kitproof.loans.handovers import lend_asset
from kitproof.loans.loan_requests import approve_request, request_loan
from kitproof.loans.returns import return_loan


def create_inspected_asset(tenant):
    """Return an asset without restrictions."""
    return create_inspection(tenant, author=tenant.admin).asset


def build_condition(score=4):
    return {"score": score, "aiScore": score, "notes": "", "photoKeys": [str(uuid4())]}


def build_loan_body(asset, borrower_user, **overrides):
    return {
        "clientId": str(uuid4()),
        "assetId": str(asset.id),
        "borrowerUserId": str(borrower_user.id),
        "outAt": timezone.now().isoformat(),
        "dueAt": (timezone.now() + timedelta(days=1)).isoformat(),
        "outCondition": build_condition(),
        "outSignatureKey": str(uuid4()),
        "signaturePointCount": 40,
    } | overrides


def build_return_body(**overrides):
    return {
        "clientId": str(uuid4()),
        "returnedAt": timezone.now().isoformat(),
        "returnCondition": build_condition(),
        "returnSignatureKey": str(uuid4()),
        "signaturePointCount": 40,
    } | overrides


def build_write_off_body(**overrides):
    return {"clientId": str(uuid4()), "outcome": "stolen", "note": "Taken from the van"} | overrides


def create_loan(tenant, asset=None, **overrides):
    """The Supervisor lends `asset` to the Staff user for one day."""
    fields = {
        "actor": tenant.supervisor,
        "borrower_user": tenant.staff,
        "out_at": timezone.now(),
        "due_at": timezone.now() + timedelta(days=1),
        "out_condition": build_condition(),
        "out_signature_key": uuid4(),
        "signature_point_count": 40,
    } | overrides
    return lend_asset(client_id=uuid4(), asset=asset or create_asset(tenant), **fields)


def create_returned_loan(tenant, loan=None, **overrides):
    """The borrower returns `loan`."""
    loan = loan or create_loan(tenant)
    fields = {
        "actor": loan.borrower_user,
        "returned_at": timezone.now(),
        "return_condition": build_condition(),
        "return_signature_key": uuid4(),
        "signature_point_count": 40,
    } | overrides
    return return_loan(client_id=uuid4(), loan=loan, **fields)


def create_conflicting_loan(tenant, first_loan=None):
    """The Admin lends the asset of `first_loan` to another user while offline."""
    asset = (first_loan or create_loan(tenant)).asset
    return create_loan(
        tenant, asset, actor=tenant.admin, borrower_user=tenant.create_user(), recorded_offline=True
    )


def create_loan_request(tenant, asset=None, **overrides):
    fields = {"actor": tenant.staff, "due_at": timezone.now() + timedelta(days=2)} | overrides
    return request_loan(assets=[asset or create_asset(tenant)], **fields)


def create_approved_request(tenant, asset=None, **overrides):
    loan_request = create_loan_request(tenant, asset, **overrides)
    return approve_request(actor=tenant.supervisor, loan_request=loan_request)
