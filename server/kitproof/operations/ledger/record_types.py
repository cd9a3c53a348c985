"""What the ledger kinds of certificates and of qualifications share."""

from django.db.models import Q

from kitproof.assets.categories import CategoryLookup
from kitproof.assets.models import Category
from kitproof.core.documented_records import RecordType
from kitproof.operations.ledger.base import LedgerKind
from kitproof.writes.transaction import Write


def build_record_type_kind(name: str, model: type[RecordType]) -> LedgerKind[RecordType]:
    return LedgerKind(
        name=name,
        model=model,
        condition=Q(),
        field_names=["name", "interval_months", "basis", "starter_key"],
        replay_row=replay_record_type,
    )


def replay_record_type(write: Write, recorded: RecordType, restored: RecordType | None) -> None:
    if restored:
        return
    if recorded.starter_key:
        # Migrating a backup of version 1.1.0 has added the starter types again, with other ids.
        record_types = recorded.get_organisation_rows(write.organisation_id)
        duplicates = record_types.filter(starter_key=recorded.starter_key)
        write.update_rows((row, {"is_archived": True, "starter_key": ""}) for row in duplicates)
    write.create_row(recorded)


def find_or_create_category(write: Write, recorded: Category) -> Category:
    """Call for a category that the backup does not hold. One with the same name replaces it."""
    return CategoryLookup(write.organisation_id).find_category(recorded.name) or write.create_row(recorded)
