from typing import Any

from kitproof.operations.ledger import (
    accounts,
    api_keys,
    assets,
    certificates,
    loans,
    qualifications,
    schedules,
)
from kitproof.operations.ledger.base import LedgerKind

# In replay order: a kind may refer to the rows of the kinds before it.
LEDGER_KINDS: list[LedgerKind[Any]] = [
    accounts.ACCOUNT,
    api_keys.REVOKED_API_KEY,
    accounts.ERASURE,
    accounts.PUBLIC_STATUS,
    schedules.SCHEDULED_TEMPLATE,
    assets.BLOCKED_ASSET,
    schedules.SCHEDULE,
    schedules.MOVED_DUE_TIME,
    loans.APPROVED_REQUEST,
    assets.RETURN_TO_SERVICE,
    assets.BLOCKING_ISSUE,
    certificates.TIMED_DEFECT,
    certificates.CERTIFICATE_TYPE,
    certificates.CERTIFICATE_REQUIREMENTS,
    qualifications.QUALIFICATION_TYPE,
    qualifications.QUALIFICATION_REQUIREMENT,
    qualifications.VOIDED_QUALIFICATION,
    certificates.ASSET_CATEGORY,
    certificates.SHORTER_CERTIFICATE,
    certificates.VOIDED_CERTIFICATE,
    assets.ARCHIVED_ASSET,
    assets.MISSING_ASSET,
]
