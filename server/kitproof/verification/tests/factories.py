from django.apps import apps

from kitproof.verification.audited_values import RecordChange
from kitproof.verification.data_migrations import attest_changes
from kitproof.writes.transaction import build_audit_values, read_field_values


def attest_row(row):
    """Make verification accept a row that was saved without an audit entry, as a data migration does."""
    change = RecordChange(0, row.id, build_audit_values(row, read_field_values(row)))
    attest_changes(apps, row.organisation_id, row.entity_name, [change])
