import orjson
from django.db.models import Q

from kitproof.accounts.erasure_markers import store_erasure_marker
from kitproof.accounts.models import Organisation, PasswordLink, Session, Site, Team, User
from kitproof.accounts.users import revoke_access
from kitproof.audit_chain.models import AuditEntry
from kitproof.audit_chain.services import PAYLOADS_ERASED_ACTION
from kitproof.core.roles import Role
from kitproof.entities.audit import AuditRules
from kitproof.entities.audit_values import (
    AuditValue,
    ChoiceValue,
    InstantValue,
    LengthValue,
    MetresValue,
    ReferenceValue,
)
from kitproof.entities.declarations import EntityDeclaration
from kitproof.entities.personal_data import ErasureRules, ExportSection, PersonalFields, match_any_column
from kitproof.writes.transaction import Write

REPORT_AUDIT_VALUES = {"fileFormat": ChoiceValue("Format"), "reportType": ChoiceValue("Report")}


def anonymise_account(write: Write, user: User) -> None:
    revoke_access(write, user)
    store_erasure_marker(user)
    # `write.update_row` would copy the previous name and email into a new audit payload.
    user.name = f"Former user {user.id.hex[:4].upper()}"
    user.email = None
    user.set_unusable_password()
    user.save(update_fields=["name", "email", "password"])
    write.update_row(
        user,
        action="erased",
        erased_at=write.now,
        team_ids=[],
        biometric_enabled=False,
        must_change_password=False,
        invitation_expires_at=None,
    )


ORGANISATION = EntityDeclaration(
    model=Organisation,
    audit=AuditRules(
        minimum_role=Role.SUPERVISOR,
        admin_only_actions=["backup_requested", "restore_acknowledged"],
        record_phrase="the organisation",
        action_phrases={
            "backup_requested": "asked for a backup",
            "backup_restored": "restored the records from a backup",
            "created": "created {record}",
            "records_purged": "removed records that no longer need to be kept",
            "report_exported": "exported a report",
            "restore_acknowledged": "read the notice about a restored backup",
        },
        values={
            **REPORT_AUDIT_VALUES,
            "backupStartedAt": InstantValue("Backup taken"),
            "isStatusPublic": AuditValue("Public status page"),
            "recordCount": AuditValue("Number removed"),
            "recordType": ChoiceValue("Kind of record"),
            "retentionYears": AuditValue("Years that records are kept"),
        },
    ),
    export_sections={},
    erasure=None,
    retention=None,
)

SITE = EntityDeclaration(
    model=Site,
    audit=AuditRules(
        minimum_role=Role.SUPERVISOR,
        record_phrase="the site {name}",
        name_expression="name",
        values={
            "lat": AuditValue("Latitude"),
            "lng": AuditValue("Longitude"),
            "radiusM": MetresValue("Radius"),
        },
    ),
    export_sections={},
    erasure=None,
    retention=None,
)

TEAM = EntityDeclaration(
    model=Team,
    audit=AuditRules(minimum_role=Role.SUPERVISOR, record_phrase="the team {name}", name_expression="name"),
    export_sections={
        "teams": ExportSection(model=Team, build_filter=lambda user: Q(pk__in=user.team_ids), ordering="name")
    },
    erasure=None,
    retention=None,
)

USER = EntityDeclaration(
    model=User,
    audit=AuditRules(
        minimum_role=Role.SUPERVISOR,
        admin_only_actions=["data_exported", PAYLOADS_ERASED_ACTION],
        record_phrase="the account of {name}",
        cause_phrases={"deactivated": "deactivated an account", "updated": "edited an account"},
        name_expression="name",
        action_phrases={
            "borrower_added": "added {name} as a borrower",
            "changes_replayed": "repeated the changes made to {record} after the restored backup",
            "data_exported": "exported the personal data of {name}",
            "invitation_accepted": "accepted their invitation",
            "invited": "invited {name}",
            "password_changed": "changed their password",
            "password_replayed": "kept the password that was set for {name} after the restored backup",
            "password_reset": "reset their password",
            PAYLOADS_ERASED_ACTION: "erased personal details from the audit trail",
            "shared_mode_disabled": "turned off shared mode on a device",
            "shared_mode_enabled": "turned on shared mode on a device",
            "temporary_password_removed": "removed the temporary password of {name}",
            "temporary_password_set": "set a temporary password for {name}",
        },
        values={
            "biometricEnabled": AuditValue("Biometric unlock"),
            "canSignIn": AuditValue("Can sign in"),
            "isActive": AuditValue("Active"),
            "mustChangePassword": AuditValue("Has a temporary password"),
            "role": ChoiceValue("Role"),
            "sequences": LengthValue("Entries affected"),
            "teamIds": ReferenceValue("Teams", "team"),
        },
    ),
    export_sections={
        "accountHistory": ExportSection(
            model=AuditEntry,
            build_filter=match_any_column("entity_id"),
            ordering="sequence",
            columns=["at", "actor_id", "entity", "action"],
            extra_columns={"changes": "payload__content"},
            converters={"changes": lambda content: content and orjson.loads(content)},
        ),
        "sessions": ExportSection(
            model=Session,
            build_filter=match_any_column("user"),
            ordering="created_at",
            columns=["created_at"],
            extra_columns={"device_push_token": "push_token__token"},
        ),
        "emailedLinks": ExportSection(
            model=PasswordLink,
            build_filter=match_any_column("user"),
            ordering="expires_at",
            columns=["purpose", "expires_at"],
        ),
        # A payload may describe another user, so only the headers are exported.
        "auditEntries": ExportSection(
            model=AuditEntry,
            build_filter=match_any_column("actor_id"),
            ordering="sequence",
            columns=["at", "entity", "entity_id", "action"],
        ),
    },
    erasure=ErasureRules(
        personal_fields=PersonalFields(
            user_field_name="id", field_names=["name", "email", "company", "phone"]
        ),
        apply_erasure=anonymise_account,
    ),
    retention=None,
)

ENTITIES = [ORGANISATION, SITE, TEAM, USER]
