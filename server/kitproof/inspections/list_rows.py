"""The rows of `GET /inspections`. Each equals the output of `InspectionSerializer`.

Model instances, serializer fields and decoded JSON and timestamps would take most of the request's time.
"""

from typing import Any

import orjson
from django.db.models import F, Func, TextField
from django.db.models.functions import Cast

from kitproof.accounts.models import User
from kitproof.inspections.models import NEEDS_REVIEW, Inspection
from kitproof.inspections.serializers import redact_position


class IsoInstant(Func):
    """A timestamp as the API formats it: ISO 8601 in UTC, with microseconds unless they are zero."""

    template = (
        "REPLACE(TO_CHAR(%(expressions)s AT TIME ZONE 'UTC', 'YYYY-MM-DD\"T\"HH24:MI:SS.US\"Z\"'),"
        " '.000000', '')"
    )
    output_field = TextField()


# Never evaluated itself. It is declared once, so that a request does not resolve these columns again.
UNSCOPED_LIST_VALUES = Inspection.unscoped.values(
    "id",
    "lat",
    "lng",
    "result",
    "flags",
    # The pagination cursor reads it by this name.
    "checked_at",
    encoded_answers=Cast("answers", TextField()),
    encoded_ai_condition=Cast("ai_condition", TextField()),
    encoded_item_issues=Cast("item_issues", TextField()),
    clientId=F("id"),
    assetId=F("asset_id"),
    siteId=F("site_id"),
    assignmentId=F("assignment_id"),
    userId=F("author_id"),
    templateId=F("template_id"),
    templateVersion=F("template_version"),
    photoKeys=F("photo_keys"),
    accuracyM=F("accuracy_m"),
    distanceM=F("distance_m"),
    locationVerified=F("location_verified"),
    locationReason=F("location_reason"),
    startedAt=IsoInstant("started_at"),
    submittedAt=IsoInstant("submitted_at"),
    receivedAt=IsoInstant("received_at"),
    recordedOffline=F("recorded_offline"),
    failedItemLabels=F("failed_item_labels"),
    meterReading=F("meter_reading"),
    previousMeterReading=F("previous_meter_reading"),
    meterUnit=F("meter_unit"),
    readingAcceptance=F("reading_acceptance"),
    issueId=F("blocking_issue_id"),
    needsReview=NEEDS_REVIEW,
    reviewedAt=F("reviewed_at"),
    reviewedBy=F("reviewed_by_id"),
    isRejected=F("is_rejected"),
)


def build_list_row(values: dict[str, Any], reader: User) -> dict[str, Any]:
    """`values` is a row of UNSCOPED_LIST_VALUES."""
    row = values.copy()
    row["checkedAt"] = row.pop("checked_at")
    row["answers"] = orjson.Fragment(row.pop("encoded_answers"))
    row["aiCondition"] = orjson.Fragment(row.pop("encoded_ai_condition"))
    row["itemIssues"] = orjson.Fragment(row.pop("encoded_item_issues"))
    return redact_position(row, reader=reader, author_id=row["userId"])
