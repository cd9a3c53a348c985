"""The label and value type of each key in an audit payload."""

from enum import Enum, auto
from functools import cache

from kitproof.audit_trail.sentences import split_identifier


class ValueType(Enum):
    PLAIN = auto()
    CHOICE = auto()
    REFERENCE = auto()
    INSTANT = auto()
    DATE = auto()
    METRES = auto()
    SCORE = auto()
    CONDITION = auto()
    PHOTOS = auto()
    ITEMS = auto()
    EXTENSIONS = auto()
    LENGTH = auto()


LABELS_BY_VALUE_TYPE = {
    ValueType.PLAIN: {
        "assetTag": "Tag",
        "biometricEnabled": "Biometric unlock",
        "decisionReason": "Reason",
        "failedItemLabels": "Failed items",
        "hasConflict": "In conflict",
        "host": "Server",
        "intervalDays": "Days between checks",
        "isActive": "Active",
        "isBlocking": "Takes it out of service",
        "isDuplicate": "Already returned",
        "isHourly": "Syncs every hour",
        "isMissing": "Missing",
        "isRecurring": "Repeats",
        "lat": "Latitude",
        "lng": "Longitude",
        "locationReason": "Why the location was not verified",
        "mustChangePassword": "Has a temporary password",
        "recordCount": "Number removed",
        "resolutionNote": "Resolution",
        "retentionYears": "Years that records are kept",
        "serial": "Serial number",
        "text": "Note",
    },
    ValueType.CHOICE: {
        "conflictReason": "Conflict",
        "dateOrder": "Date order",
        "fileFormat": "Format",
        "flags": "Review flags",
        "kind": "Kind",
        "recordType": "Kind of record",
        "reportType": "Report",
        "result": "Result",
        "reviewedFlags": "Flags reviewed",
        "role": "Role",
        "severity": "Severity",
        "source": "Source",
        "status": "Status",
    },
    ValueType.REFERENCE: {
        "acknowledgedById": "Acknowledged by",
        "assigneeUserId": "Assigned to",
        "borrowerUserId": "Borrower",
        "completedById": "Completed by",
        "decidedById": "Decided by",
        "defaultSiteId": "Default site",
        "issuedById": "Issued by",
        "recordedById": "Recorded by",
        "resolvedById": "Resolved by",
        "responsibleTeamId": "Responsible team",
        "returnSignerId": "Return signed by",
        "reviewedById": "Reviewed by",
        "settledById": "Settled by",
        "signerId": "Signed by",
        "siteId": "Site",
        "startedById": "Started by",
        "teamId": "Team",
        "teamIds": "Teams",
        "templateId": "Template",
        "userId": "Person",
    },
    ValueType.INSTANT: {
        "dueAt": "Due",
        "end": "Ends",
        "lastCheckAt": "Last check",
        "nextDueAt": "Next check due",
        "outAt": "Lent",
        "signedDueAt": "Due back, as signed",
        "start": "Starts",
    },
    ValueType.DATE: {"startDate": "From", "endDate": "To"},
    ValueType.METRES: {"accuracyM": "Accuracy", "distanceM": "Distance from site", "radiusM": "Radius"},
    ValueType.SCORE: {"conditionScore": "Condition"},
    ValueType.CONDITION: {
        "aiCondition": "Condition",
        "condition": "Condition",
        "outCondition": "Condition when lent",
        "returnCondition": "Condition on return",
    },
    ValueType.PHOTOS: {"photoKeys": "Photos", "resolutionPhotoKeys": "Resolution photos"},
    ValueType.ITEMS: {"items": "Items"},
    ValueType.EXTENSIONS: {"extensions": "Reason for extension"},
    ValueType.LENGTH: {"answers": "Items answered", "sequences": "Entries affected"},
}

FIELDS = {
    key: (label, value_type)
    for value_type, labels in LABELS_BY_VALUE_TYPE.items()
    for key, label in labels.items()
}
HIDDEN_KEYS = {"assessedItemCount", "checkedAt", "createdAt", "sha256"}
HIDDEN_KEY_SUFFIXES = ("Id", "Ids", "Key", "Keys")


@cache
def get_field(key: str) -> tuple[str, ValueType] | None:
    """Return the label and value type of `key`, or None to hide it. An unlisted key is its own label."""
    if key in FIELDS:
        return FIELDS[key]
    if key in HIDDEN_KEYS or key.endswith(HIDDEN_KEY_SUFFIXES):
        return None
    label = split_identifier(key.removesuffix("At")).capitalize()
    return label, ValueType.INSTANT if key.endswith("At") else ValueType.PLAIN
