from kitproof.assets.tests.factories import create_asset
from kitproof.loans.tests.factories import (
    build_condition,
    build_loan_body,
    build_return_body,
    build_write_off_body,
    create_approved_request,
    create_conflicting_loan,
    create_loan,
    create_loan_request,
    create_returned_loan,
)
from kitproof.media.tests.factories import create_media
from tests.access import AccessCase, Call, build_detail_call, build_list_call

FUTURE_INSTANT = "2199-01-01T12:00:00Z"


def build_uploaded_condition(actor):
    return build_condition() | {"photoKeys": [str(create_media(actor, "evidence").id)]}


def build_lend_call(tenant, actor):
    loan_request = create_approved_request(tenant, actor=actor)
    references = {
        "loanRequestId": str(loan_request.id),
        "outCondition": build_uploaded_condition(actor),
        "outSignatureKey": str(create_media(actor, "signature").id),
    }
    return Call(body=build_loan_body(loan_request.asset, actor, **references))


def build_return_call(tenant, actor):
    body = build_return_body(
        returnCondition=build_uploaded_condition(actor),
        returnSignatureKey=str(create_media(actor, "signature").id),
    )
    return Call({"id": create_loan(tenant).id}, body)


def build_review_call(tenant, actor):
    return Call({"id": create_returned_loan(tenant, return_condition=build_condition(2)).id})


def build_settle_call(tenant, actor):
    loan = create_conflicting_loan(tenant)
    return Call({"id": loan.id}, {"keptLoanId": str(loan.id), "note": "Seen in their van"})


def build_request_call(tenant, actor):
    references = {"assetIds": [str(create_asset(tenant).id)], "borrowerUserId": str(actor.id)}
    return Call(body={**references, "dueAt": FUTURE_INSTANT})


def build_availability_call(tenant, actor):
    create_asset(tenant)
    return Call(query={"dueAt": FUTURE_INSTANT})


build_decision_call = build_detail_call(create_loan_request, {"reason": "Needed on site"})

ACCESS_CASES = [
    AccessCase("GET /loans", "staff", build_list_call(create_loan)),
    AccessCase("GET /loans/{id}", "staff", build_detail_call(create_loan)),
    AccessCase("POST /loans", "staff", build_lend_call),
    AccessCase("POST /loans/{id}/return", "staff", build_return_call),
    AccessCase(
        "POST /loans/{id}/extend", "supervisor", build_detail_call(create_loan, {"dueAt": FUTURE_INSTANT})
    ),
    AccessCase(
        "POST /loans/{id}/write-off", "supervisor", build_detail_call(create_loan, build_write_off_body())
    ),
    AccessCase("POST /loans/{id}/review", "supervisor", build_review_call),
    AccessCase("GET /loans/{id}/conflict", "supervisor", build_detail_call(create_conflicting_loan)),
    AccessCase("POST /loans/{id}/settle", "supervisor", build_settle_call),
    AccessCase("GET /available-assets", "staff", build_availability_call),
    AccessCase("GET /loan-requests", "staff", build_list_call(create_loan_request)),
    AccessCase("GET /loan-requests/{id}", "staff", build_detail_call(create_approved_request)),
    AccessCase("POST /loan-requests", "staff", build_request_call),
    AccessCase("POST /loan-requests/{id}/approve", "supervisor", build_decision_call),
    AccessCase("POST /loan-requests/{id}/decline", "supervisor", build_decision_call),
    AccessCase("POST /loan-requests/{id}/cancel", "staff", build_detail_call(create_loan_request)),
]
