from collections.abc import Collection
from typing import Unpack
from uuid import UUID

from kitproof.accounts.models import User
from kitproof.assets.models import Category
from kitproof.core.errors import ConflictError
from kitproof.qualifications.models import QualificationType
from kitproof.writes.documented_records import RecordTypeDetails, validate_required_types
from kitproof.writes.transaction import Write, begin_write


def update_qualification_type(
    *, actor: User, qualification_type: QualificationType, **details: Unpack[RecordTypeDetails]
) -> QualificationType:
    with begin_write(actor) as write:
        categories = Category.get_organisation_rows(write.organisation_id)
        requiring_categories = categories.filter(qualification_type_ids__contains=[qualification_type.id])
        if details.get("is_archived") and requiring_categories.exists():
            message = f"A category requires qualification type {qualification_type.id}."
            raise ConflictError("qualification_type_required", message, field_name="isArchived")
        return write.update_row(write.reload_row(qualification_type), **details)


def validate_qualification_type_ids(write: Write, type_ids: Collection[UUID]) -> None:
    validate_required_types(write, QualificationType, type_ids, field_name="qualificationTypeIds")
