from collections.abc import Iterable

from kitproof.assets.restrictions import RestrictionCode
from kitproof.loans.restrictions import LoanRestriction

RESTRICTION_LABELS: dict[str, str] = {
    RestrictionCode.ARCHIVED: "Archived",
    RestrictionCode.ASSET_MISSING: "Marked as missing",
    RestrictionCode.BLOCKING_ISSUE: "Out of service",
    RestrictionCode.CERTIFICATE_MISSING: "A required certificate is missing",
    RestrictionCode.CERTIFICATE_EXPIRED: "A required certificate has expired",
    RestrictionCode.CERTIFICATE_DUE: "Needs a new certificate before it is due back",
    RestrictionCode.QUALIFICATION_MISSING: "The borrower had no qualification for it",
    RestrictionCode.QUALIFICATION_EXPIRED: "The borrower's qualification had expired",
    RestrictionCode.QUALIFICATION_DUE: "The borrower's qualification expires during the loan",
    RestrictionCode.NEVER_INSPECTED: "Needs its first check before use",
    RestrictionCode.INSPECTION_OVERDUE: "Needs its overdue check before use",
    RestrictionCode.REINSPECTION_DUE: "Back in service and needs a re-check before use",
    RestrictionCode.OPEN_ISSUE: "Open issue",
    RestrictionCode.RESERVED: "Booked by someone else during the loan",
}


def describe_loan_restrictions(restrictions: Iterable[LoanRestriction]) -> str:
    return "\n".join(map(describe_loan_restriction, restrictions))


def describe_loan_restriction(restriction: LoanRestriction) -> str:
    text = RESTRICTION_LABELS[restriction["code"]]
    if description := restriction.get("description"):
        text += f": “{description}”"
    return f"{text} ({'shown' if restriction['wasShown'] else 'not shown'} before signing)"
