import pytest
from django.core.management import CommandError, call_command
from django.db import IntegrityError

from kitproof.audit_chain import verification
from kitproof.audit_chain.models import AuditEntry, AuditPayload
from kitproof.audit_chain.printed_heads import format_printed_hash
from kitproof.audit_chain.services import PAYLOADS_ERASED_ACTION
from kitproof.inspections.tests.factories import create_inspection
from kitproof.verification.tests.requests import get_verification_steps
from kitproof.verification.tests.tampering import execute_without_triggers, remove_entries_up_to
from kitproof.writes.transaction import begin_system_write, begin_write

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


def erase_payload(tenant, sequence):
    with begin_write(tenant.admin) as write:
        AuditPayload.unscoped.filter(entry__sequence=sequence).delete()
        write.audit_action(tenant.staff, PAYLOADS_ERASED_ACTION, after={"sequences": [sequence]})


def test_step_names_the_start_of_the_next_step(tenant):
    body = tenant.admin_client.get("/audit-entries/verify", {"afterSequence": 1, "stepSize": 2}).json()

    assert (body["isChainValid"], body["nextAfterSequence"]) == (True, 3)


@pytest.mark.parametrize("tampering", TAMPERING_STATEMENTS)
@pytest.mark.parametrize("step_size", [1, 2])
def test_tampering_at_a_step_boundary_is_detected(tenant, tampering, step_size):
    execute_without_triggers(TAMPERING_STATEMENTS[tampering])

    assert get_verification_steps(tenant, step_size)[-1]["firstInvalidSequence"] == 2


def test_steps_start_at_the_retention_checkpoint(tenant):
    remove_entries_up_to(tenant, 3)

    step = verification.verify_audit_chain(tenant.organisation.id, step_size=2)

    assert (step.is_chain_valid, step.next_after_sequence) == (True, 5)


def test_erasure_declared_in_a_later_step_keeps_the_chain_valid(tenant):
    erase_payload(tenant, 2)

    assert get_verification_steps(tenant, 2)[-1]["isChainValid"] is True


@pytest.mark.parametrize("remove_rows", [erase_payload, remove_entries_up_to])
def test_removal_during_verification_is_not_reported_as_tampering(tenant, monkeypatch, remove_rows):
    def read_rows_after_removal(*arguments):
        monkeypatch.undo()
        remove_rows(tenant, 2)
        return verification.read_entries(*arguments)

    monkeypatch.setattr(verification, "read_entries", read_rows_after_removal)

    assert verification.verify_audit_chain(tenant.organisation.id).is_chain_valid


def test_entry_without_an_actor_at_a_whole_second_verifies(tenant, time_machine):
    time_machine.move_to("2027-07-01T12:00:00Z", tick=False)
    with begin_system_write(tenant.organisation.id) as write:
        write.audit_action(tenant.organisation, "updated")

    assert tenant.admin_client.get("/audit-entries/verify").json()["isChainValid"] is True


@pytest.mark.parametrize(
    ("sequence", "expected_status"),
    [(3, "matches"), (4, "differs"), (999, "after_head")],
)
def test_printed_head_is_compared_with_the_chain(tenant, sequence, expected_status):
    typed_hash = format_printed_hash(AuditEntry.unscoped.get(sequence=3).hash[:16]).upper()

    query = {"printedSequence": sequence, "printedHash": typed_hash}
    body = tenant.admin_client.get("/audit-entries/verify", query).json()

    assert body["printedHeadStatus"] == expected_status


@pytest.mark.parametrize("printed_hash", ["", "abc123", "z" * 16])
def test_malformed_printed_hash_is_refused(tenant, printed_hash):
    query = {"printedSequence": 1, "printedHash": printed_hash}

    assert tenant.admin_client.get("/audit-entries/verify", query).status_code == 400


def test_command_accepts_a_printed_head(capsys):
    printed_hash = format_printed_hash(AuditEntry.unscoped.get(sequence=3).hash)

    call_command("verify_audit_chain", "--sequence=3", f"--hash={printed_hash}")

    assert "Entry 3 has the printed hash." in capsys.readouterr().out


def test_command_fails_for_a_different_printed_head():
    with pytest.raises(CommandError, match="Entry 3 does not have the printed hash"):
        call_command("verify_audit_chain", "--sequence=3", f"--hash={'0' * 16}")


def test_command_fails_for_a_tampered_chain(capsys):
    execute_without_triggers(TAMPERING_STATEMENTS["edited header"])

    with pytest.raises(CommandError):
        call_command("verify_audit_chain")
    assert "invalid at entry 2" in capsys.readouterr().out
