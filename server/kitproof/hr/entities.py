from kitproof.accounts.models import User
from kitproof.core.roles import Role
from kitproof.entities.audit import AuditRules
from kitproof.entities.audit_values import AuditValue, ChoiceValue, ReferenceValue
from kitproof.entities.declarations import EntityDeclaration
from kitproof.entities.personal_data import ErasureRules
from kitproof.hr.models import HrConnection
from kitproof.writes.transaction import Write


def clear_unmatched_employees(write: Write, user: User) -> None:
    """Clear the whole list, since the HR system may spell the name differently. The next sync rebuilds it."""
    for connection in HrConnection.get_organisation_rows(user.organisation_id):
        if connection.last_result:
            cleared_values = {"unmatched_people": [], "unmatched_person_count": 0}
            write.update_row(connection, last_result=connection.last_result | cleared_values)


HR_CONNECTION = EntityDeclaration(
    model=HrConnection,
    audit=AuditRules(
        minimum_role=Role.ADMIN,
        record_phrase="the HR connection",
        action_phrases={
            "credentials_changed": "changed the sign-in details of {record}",
            "sync_failed": "could not sync shifts from the HR system",
            "synced": "synced shifts from the HR system",
        },
        values={
            "dateOrder": ChoiceValue("Date order"),
            "defaultSiteId": ReferenceValue("Default site", "site"),
            "host": AuditValue("Server"),
            "isHourly": AuditValue("Syncs every hour"),
            "source": ChoiceValue("Source"),
        },
    ),
    export_sections={},
    erasure=ErasureRules(apply_erasure=clear_unmatched_employees),
    retention=None,
)

ENTITIES = [HR_CONNECTION]
