from django.db.models import Q

from kitproof.accounts.models import User
from kitproof.core.roles import Role
from kitproof.entities.audit import AuditRules
from kitproof.entities.audit_values import ChoiceValue, InstantValue
from kitproof.entities.declarations import EntityDeclaration
from kitproof.entities.personal_data import SITE_COLUMNS, ErasureRules, ExportSection, match_any_column
from kitproof.entities.retention import RetentionRules
from kitproof.shifts.models import Shift
from kitproof.shifts.services import delete_future_shifts
from kitproof.writes.transaction import Write


def erase_shifts(write: Write, user: User) -> None:
    delete_future_shifts(write, user)
    shifts = Shift.get_organisation_rows(user.organisation_id).filter(user=user)
    # An HR system may build its shift ids from a name or an email address.
    imported_shifts = shifts.exclude(external_id=None)
    write.update_rows((shift, {"external_id": str(shift.id)}) for shift in imported_shifts)


SHIFT = EntityDeclaration(
    model=Shift,
    audit=AuditRules(
        minimum_role=Role.SUPERVISOR,
        cascading_actions=["deleted"],
        record_phrase="a shift for {name}",
        name_expression="user__name",
        values={
            "end": InstantValue("Ends"),
            "source": ChoiceValue("Source"),
            "start": InstantValue("Starts"),
        },
    ),
    export_sections={
        "shifts": ExportSection(
            model=Shift, build_filter=match_any_column("user"), ordering="start", extra_columns=SITE_COLUMNS
        )
    },
    erasure=ErasureRules(apply_erasure=erase_shifts),
    retention=RetentionRules(
        build_expiry_filter=lambda policy: Q(start__lt=policy.cutoff, end__lt=policy.cutoff)
    ),
)

ENTITIES = [SHIFT]
