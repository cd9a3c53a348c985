"""Writes to the models in `core.documented_records`."""

import json
from collections.abc import Collection, Iterable
from pathlib import Path
from typing import TYPE_CHECKING, TypedDict, TypeVar, Unpack
from uuid import UUID, uuid4

from kitproof.core.documented_records import DocumentedRecord, RecordType
from kitproof.core.errors import ConflictError, NotFoundError
from kitproof.writes.transaction import Write, begin_write

if TYPE_CHECKING:
    from kitproof.accounts.models import User

RecordTypeModel = TypeVar("RecordTypeModel", bound=RecordType)

REPLACEMENT_REASON = "Replaced by a corrected entry"


class RecordTypeDetails(TypedDict, total=False):
    name: str
    interval_months: int | None
    basis: str
    is_archived: bool


def create_record_type(
    model: type[RecordTypeModel],
    *,
    actor: "User",
    client_id: UUID | None = None,
    **details: Unpack[RecordTypeDetails],
) -> RecordTypeModel:
    record_type = model(id=client_id or uuid4(), organisation_id=actor.organisation_id, **details)
    with begin_write(actor) as write:
        return write.create_row(record_type)


def create_starter_types(write: Write, model: type[RecordType]) -> None:
    """Create the types that `starter_types.json` lists in the app of `model`."""
    definitions = json.loads(Path(model._meta.app_config.path, "starter_types.json").read_bytes())
    write.create_rows([model(organisation_id=write.organisation_id, **values) for values in definitions])


def validate_required_types(
    write: Write, model: type[RecordType], type_ids: Collection[UUID], *, field_name: str
) -> None:
    """A category may require only unarchived types of its own organisation."""
    types_by_id = model.get_organisation_rows(write.organisation_id).in_bulk(type_ids)
    for type_id in type_ids:
        if type_id not in types_by_id:
            message = f"No {model.entity_name} has the id {type_id}."
            raise NotFoundError("not_found", message, field_name=field_name)
        if types_by_id[type_id].is_archived:
            message = f"The {model.entity_name} {type_id} is archived."
            raise ConflictError("record_type_archived", message, field_name=field_name)


def void_records(write: Write, records: Iterable[DocumentedRecord], *, reason: str) -> None:
    """`records` were read under the lock. A repeat keeps the first reason."""
    changes = {"voided_at": write.now, "voided_by_id": write.actor_id, "void_reason": reason}
    write.update_rows(((record, changes) for record in records if record.voided_at is None), action="voided")
