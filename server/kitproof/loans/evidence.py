"""The photos, score and signature that a handover and a return have in common."""

from dataclasses import dataclass
from datetime import datetime
from typing import NotRequired, TypedDict
from uuid import UUID

from kitproof.accounts.models import User
from kitproof.assets.models import UNSERVICEABLE_SCORE
from kitproof.assets.sightings import SightingSource, record_sighting
from kitproof.assets.status import record_condition, register_history
from kitproof.core.errors import RequestError
from kitproof.issues.models import Severity
from kitproof.issues.services import (
    UNSERVICEABLE_DESCRIPTION,
    derive_blocking_issue_id,
    find_replayed_issue,
    open_issue,
)
from kitproof.loans.asset_state import refresh_loan_due_at
from kitproof.loans.effects import warn_borrowers
from kitproof.loans.models import MIN_SIGNATURE_POINT_COUNT, Loan
from kitproof.media.models import MediaKind
from kitproof.media.services import link_media, validate_signature_has_ink
from kitproof.writes.transaction import Write


class LoanCondition(TypedDict):
    score: int
    aiScore: int | None
    notes: str
    refusalReason: NotRequired[str]
    photoKeys: list[str]


@dataclass(frozen=True, kw_only=True)
class Evidence:
    # `out` or `return`: the prefix of the request fields that an error names.
    field_prefix: str
    # The id of the loan or of the return.
    record_id: UUID
    author: User
    signer: User
    signature_key: UUID
    condition: LoanCondition
    signed_at: datetime
    recorded_offline: bool


def validate_signature(point_count: int) -> None:
    if point_count < MIN_SIGNATURE_POINT_COUNT:
        message = f"signaturePointCount is {point_count}; expected at least {MIN_SIGNATURE_POINT_COUNT}."
        raise RequestError("signature_too_short", message, field_name="signaturePointCount")


def apply_evidence(write: Write, loan: Loan, evidence: Evidence) -> None:
    """Link the media of `evidence` to `loan`, then update the condition and status of its asset."""
    if not evidence.recorded_offline:
        validate_signature_has_ink(evidence.signature_key, field_name=f"{evidence.field_prefix}SignatureKey")
    photo_keys = [UUID(key) for key in evidence.condition["photoKeys"]]
    link_media(
        write,
        loan,
        photo_keys,
        author=evidence.author,
        kind=MediaKind.EVIDENCE,
        field_name=f"{evidence.field_prefix}Condition",
    )
    link_media(
        write,
        loan,
        [evidence.signature_key],
        author=evidence.author,
        kind=MediaKind.SIGNATURE,
        field_name=f"{evidence.field_prefix}SignatureKey",
        signer=evidence.signer,
    )
    register_history(write, loan.asset)
    record_sighting(
        write,
        [loan.asset],
        source=SightingSource.LOAN,
        seen_at=evidence.signed_at,
        site_id=loan.asset.site_id,
    )
    record_condition(write, loan.asset, score=evidence.condition["score"], assessed_at=evidence.signed_at)
    issue_id = derive_blocking_issue_id(evidence.record_id)
    if evidence.condition["score"] == UNSERVICEABLE_SCORE and not find_replayed_issue(loan.asset, issue_id):
        issue = open_issue(
            write,
            issue_id=issue_id,
            asset=loan.asset,
            author=evidence.author,
            severity=Severity.CRITICAL,
            description=UNSERVICEABLE_DESCRIPTION,
            photo_keys=photo_keys,
            reported_at=evidence.signed_at,
            recorded_offline=evidence.recorded_offline,
        )
        warn_borrowers(write, [loan.asset], cause_id=issue.id)
    refresh_loan_due_at(write, loan.asset)
