from kitproof.core.documented_records import RecordType
from kitproof.writes.transaction import Write

RECORD_TYPE_FIELD_NAMES = ["name", "interval_months", "basis", "starter_key"]


def replay_record_type(write: Write, recorded: RecordType, restored: RecordType | None) -> None:
    if restored:
        return
    if recorded.starter_key:
        # Migrating a backup of version 1.1.0 has added the starter types again, with other ids.
        record_types = recorded.get_organisation_rows(write.organisation_id)
        duplicates = record_types.filter(starter_key=recorded.starter_key)
        write.update_rows((row, {"is_archived": True, "starter_key": ""}) for row in duplicates)
    write.create_row(recorded)
