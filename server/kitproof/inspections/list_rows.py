"""The rows of `GET /inspections`. Each equals the output of `InspectionSerializer`.

Model instances, serializer fields and decoded answers would take half of the request's time.
"""

from typing import Any

import orjson
from django.db.models import QuerySet, TextField
from django.db.models.functions import Cast

from kitproof.accounts.models import User
from kitproof.inspections.models import Inspection, is_outcome_blocking, is_review_needed
from kitproof.inspections.serializers import InspectionSerializer, redact_position

SOURCES_BY_KEY = {key: str(field.source) for key, field in InspectionSerializer().fields.items()}
COLUMN_NAMES = sorted({*SOURCES_BY_KEY.values(), "reviewed_flags"} - {"answers", "needs_review"})


def select_list_values(inspections: QuerySet[Inspection]) -> QuerySet[Inspection, Any]:
    rows: QuerySet[Inspection, Any] = inspections.values(
        *COLUMN_NAMES, encoded_answers=Cast("answers", TextField())
    )
    return rows


def build_list_row(values: dict[str, Any], reader: User) -> dict[str, Any]:
    """`values` is a row of `select_list_values`."""
    values = values | {
        "answers": orjson.Fragment(values["encoded_answers"]),
        "needs_review": is_review_needed(
            is_blocking=is_outcome_blocking(values["result"], values["ai_condition"]["score"]),
            reviewed_at=values["reviewed_at"],
            flags=values["flags"],
            reviewed_flags=values["reviewed_flags"],
        ),
    }
    row = {key: values[source] for key, source in SOURCES_BY_KEY.items()}
    return redact_position(row, reader=reader, author_id=values["author_id"])
