"""How a PDF words the records that do not match the audit trail."""

from collections import Counter
from collections.abc import Iterable

from kitproof.documents.formatting import describe_count
from kitproof.reports.pdf.text import AlertText
from kitproof.verification.records import Mismatch, MismatchReason

# Any other entity is called a record.
NOUNS_BY_ENTITY = {
    "annotation": "note",
    "asset": "asset record",
    "auditEntry": "line",
    "certificate": "certificate",
    "inspection": "check",
    "issue": "issue",
    "loan": "loan",
    "loanReturn": "return",
    "media": "picture",
    "qualification": "qualification",
    "schedule": "check schedule",
    "site": "site record",
    "template": "checklist",
    "templateVersion": "checklist",
    "user": "person's account",
}
REASON_PHRASES = {
    MismatchReason.CHANGED: "changed outside Kitproof",
    MismatchReason.DELETED: "deleted outside Kitproof",
    MismatchReason.INSERTED: "added outside Kitproof",
    MismatchReason.FILE_CHANGED: "replaced or damaged",
    MismatchReason.FILE_MISSING: "missing",
}


def describe_mismatches(mismatches: Iterable[Mismatch]) -> AlertText:
    """Return an empty text if there are none."""
    counts = Counter(
        (NOUNS_BY_ENTITY.get(row.entity, "record"), row.reason) for row in sorted(set(mismatches))
    )
    clauses = [
        f"{describe_count(count, noun)} {REASON_PHRASES[reason]}" for (noun, reason), count in counts.items()
    ]
    return AlertText(f"Does not match the audit trail: {'; '.join(clauses)}." if clauses else "")
