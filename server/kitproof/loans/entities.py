from django.db.models import Q

from kitproof.accounts.models import User
from kitproof.core.roles import Role
from kitproof.entities.audit import AuditRules
from kitproof.entities.audit_values import (
    AuditValue,
    ChoiceValue,
    ConditionValue,
    FormattedValue,
    InstantValue,
    ReferenceValue,
)
from kitproof.entities.declarations import EntityDeclaration
from kitproof.entities.personal_data import (
    ASSET_COLUMNS,
    ErasureRules,
    ExportSection,
    PersonalFields,
    match_any_column,
)
from kitproof.entities.retention import RetentionPolicy, RetentionRules
from kitproof.loans.effects import close_requests
from kitproof.loans.formatting import describe_loan_restrictions
from kitproof.loans.models import (
    OPEN_REQUEST_STATUSES,
    Loan,
    LoanRequest,
    LoanRequestStatus,
    LoanReturn,
    LoanStatus,
)
from kitproof.writes.transaction import Write

# A write-off or a settlement also gives the status `returned`.
LOAN_STATUS_LABELS: dict[str, str] = {
    LoanStatus.ACTIVE: "On loan",
    LoanStatus.OVERDUE: "Overdue",
    LoanStatus.RETURNED: "Closed",
}


def cancel_open_requests(write: Write, user: User) -> None:
    loan_requests = LoanRequest.get_organisation_rows(user.organisation_id)
    open_requests = loan_requests.filter(borrower_user=user, status__in=OPEN_REQUEST_STATUSES)
    close_requests(write, list(open_requests), LoanRequestStatus.CANCELLED)


def build_loan_export_filter(user: User) -> Q:
    build_filter = match_any_column(
        "borrower_user", "author", "issued_by", "return_signer", "reviewed_by", "written_off_by"
    )
    return build_filter(user) | Q(extensions__contains=[{"userId": str(user.id)}])


def build_request_expiry_filter(policy: RetentionPolicy) -> Q:
    return Q(requested_at__lt=policy.cutoff) & ~Q(status__in=OPEN_REQUEST_STATUSES)


def build_loan_expiry_filter(policy: RetentionPolicy) -> Q:
    return Q(returned_at__lt=policy.cutoff) & ~Q(settled_at__gte=policy.cutoff)


LOAN_REQUEST = EntityDeclaration(
    model=LoanRequest,
    audit=AuditRules(
        minimum_role=Role.SUPERVISOR,
        cascading_actions=["cancelled", "fulfilled"],
        record_phrase="the request by {name} to borrow {asset}",
        name_expression="borrower_user__name",
        action_phrases={
            "booked": "booked {asset} for {name}",
            "fulfilled": "marked {record} as collected",
            "requested": "asked to borrow {asset}",
        },
        values={
            "borrowerUserId": ReferenceValue("Borrower", "user"),
            "cancelledById": ReferenceValue("Cancelled by", "user"),
            "decidedById": ReferenceValue("Decided by", "user"),
            "decisionReason": AuditValue("Reason"),
            "startAt": InstantValue("From"),
        },
    ),
    export_sections={
        "loanRequests": ExportSection(
            model=LoanRequest,
            build_filter=match_any_column("borrower_user", "decided_by", "cancelled_by"),
            ordering="requested_at",
            extra_columns=ASSET_COLUMNS,
        )
    },
    erasure=ErasureRules(
        personal_fields=PersonalFields(
            user_field_name="borrower_user", field_names=["note", "decision_reason"]
        ),
        apply_erasure=cancel_open_requests,
    ),
    retention=RetentionRules(build_expiry_filter=build_request_expiry_filter),
)

LOAN = EntityDeclaration(
    model=Loan,
    audit=AuditRules(
        minimum_role=Role.SUPERVISOR,
        automatic_actions=["conflict_changed", "flagged"],
        record_phrase="the loan of {asset} to {name}",
        cause_phrases={
            "lent": "recorded a loan",
            "settled": "settled a conflict",
            "write_off_corrected": "corrected a write-off",
            "written_off": "wrote off a loan",
        },
        name_expression="borrower_user__name",
        secondary_actions=["conflict_changed", "flagged"],
        action_phrases={
            "conflict_changed": "updated the conflict over {record}",
            "lent": "recorded {record}",
            "returned": "recorded the return of {asset}, borrowed by {name}",
            "reviewed": "reviewed the return of {asset}, borrowed by {name}",
            "settled": "settled a conflict over {record}",
            "write_off_corrected": "corrected the write-off of {record}",
            "written_off": "wrote off {record}",
        },
        values={
            "borrowerUserId": ReferenceValue("Borrower", "user"),
            "conflictReason": ChoiceValue("Conflict"),
            "extensions": FormattedValue("Reason for extension", lambda extensions: extensions[-1]["reason"]),
            "hasConflict": AuditValue("In conflict"),
            "issuedById": ReferenceValue("Issued by", "user"),
            "outAt": InstantValue("Lent"),
            "outCondition": ConditionValue("Condition when lent"),
            "restrictions": FormattedValue("Notes at the handover", describe_loan_restrictions),
            "returnCondition": ConditionValue("Condition on return"),
            "returnedAt": InstantValue("Ended"),
            "returnSignerId": ReferenceValue("Return signed by", "user"),
            "reviewedById": ReferenceValue("Reviewed by", "user"),
            "settledById": ReferenceValue("Settled by", "user"),
            "signedDueAt": InstantValue("Due back, as signed"),
            "status": FormattedValue("Status", lambda status: LOAN_STATUS_LABELS[status]),
            "writeOffId": None,
            "writeOffNote": AuditValue("Note"),
            "writeOffOutcome": ChoiceValue("Written off as"),
            "writeOffReference": AuditValue("Reference"),
            "writtenOffAt": InstantValue("Written off"),
            "writtenOffById": ReferenceValue("Written off by", "user"),
        },
    ),
    export_sections={
        # A signature key may be another user's. The user's own are in `signatures`.
        "loans": ExportSection(
            model=Loan,
            build_filter=build_loan_export_filter,
            ordering="out_at",
            excluded_columns=["out_signature_key", "return_signature_key", "settlement_note"],
            extra_columns=ASSET_COLUMNS,
        ),
        # A settlement note can describe another borrower's loan, so only its author receives it.
        "loanSettlements": ExportSection(
            model=Loan,
            build_filter=match_any_column("settled_by"),
            ordering="settled_at",
            columns=["id", "settled_at", "settlement_note"],
            extra_columns=ASSET_COLUMNS,
        ),
    },
    erasure=None,
    retention=RetentionRules(build_expiry_filter=build_loan_expiry_filter),
)

LOAN_RETURN = EntityDeclaration(
    model=LoanReturn,
    audit=AuditRules(
        minimum_role=Role.SUPERVISOR,
        is_secondary=True,
        record_phrase="the return of {asset}",
        cause_phrases={"signed": "recorded a return"},
        action_phrases={"signed": "saved the signature for {record}"},
        values={
            "condition": ConditionValue("Condition"),
            "isDuplicate": AuditValue("Already returned"),
            "signerId": ReferenceValue("Signed by", "user"),
        },
    ),
    export_sections={
        "loanReturns": ExportSection(
            model=LoanReturn,
            build_filter=match_any_column("author", "signer"),
            ordering="returned_at",
            excluded_columns=["signature_key"],
        )
    },
    erasure=None,
    retention=RetentionRules(
        build_expiry_filter=lambda policy: Q(received_at__lt=policy.cutoff), is_deleted_by_cascade=True
    ),
)

ENTITIES = [LOAN_REQUEST, LOAN, LOAN_RETURN]
