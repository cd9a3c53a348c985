import pytest
from django.db import IntegrityError, connection

from kitproof.audit.models import AuditEntry
from kitproof.inspections.tests.factories import create_inspection
from tests.tenant import create_client

SECOND_ENTRY_ID = "(SELECT id FROM audit_auditentry WHERE sequence = 2)"
TAMPERING_STATEMENTS = {
    "edited header": "UPDATE audit_auditentry SET action = 'deleted' WHERE sequence = 2",
    "edited payload": f"UPDATE audit_auditpayload SET content = 'null' WHERE entry_id = {SECOND_ENTRY_ID}",
    "removed entry": "DELETE FROM audit_auditentry WHERE sequence = 2",
    "removed suffix": "DELETE FROM audit_auditentry WHERE sequence >= 2",
    "removed payload": f"DELETE FROM audit_auditpayload WHERE entry_id = {SECOND_ENTRY_ID}",
    "reordered entries": """
        UPDATE audit_auditentry SET sequence = -sequence WHERE sequence IN (2, 3);
        UPDATE audit_auditentry SET sequence = 5 + sequence WHERE sequence < 0
    """,
}


@pytest.fixture(autouse=True)
def inspection(tenant):
    return create_inspection(tenant, is_failed=True)


def execute_without_triggers(statement):
    with connection.cursor() as cursor:
        cursor.execute("SET CONSTRAINTS ALL IMMEDIATE")
        cursor.execute("DROP FUNCTION reject_audit_update, reject_audit_delete CASCADE")
        cursor.execute("SET CONSTRAINTS ALL DEFERRED")
        cursor.execute(statement)
        cursor.execute(
            "DELETE FROM audit_auditpayload WHERE entry_id NOT IN (SELECT id FROM audit_auditentry)"
        )


def test_untouched_chain_is_valid(tenant):
    body = tenant.admin_client.get("/audit-entries/verify").json()

    assert (body["isChainValid"], body["headHash"]) == (True, AuditEntry.unscoped.latest("sequence").hash)


@pytest.mark.parametrize("tampering", TAMPERING_STATEMENTS)
def test_tampering_is_detected(tenant, tampering):
    execute_without_triggers(TAMPERING_STATEMENTS[tampering])

    body = tenant.admin_client.get("/audit-entries/verify").json()

    assert (body["isChainValid"], body["firstInvalidSequence"]) == (False, 2)


def test_database_rejects_update():
    with pytest.raises(IntegrityError, match="cannot be updated"):
        AuditEntry.unscoped.update(action="deleted")


def test_database_rejects_delete_above_checkpoint():
    with pytest.raises(IntegrityError, match="above the retention checkpoint"):
        AuditEntry.unscoped.all().delete()


def test_staff_do_not_receive_coordinates_in_payload(tenant, inspection):
    response = create_client(tenant.create_user()).get("/audit-entries", {"entityId": inspection.id})

    [entry] = response.json()["results"]
    assert entry["after"].keys() & {"result", "lat", "lng", "accuracyM", "distanceM"} == {"result"}
