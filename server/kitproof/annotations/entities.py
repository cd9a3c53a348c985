from django.db.models import Q

from kitproof.annotations.models import Annotation
from kitproof.core.roles import Role
from kitproof.entities.audit import AuditRules
from kitproof.entities.audit_values import AuditValue
from kitproof.entities.declarations import EntityDeclaration
from kitproof.entities.personal_data import ASSET_COLUMNS, ExportSection, match_any_column
from kitproof.entities.retention import RetentionRules

ANNOTATION = EntityDeclaration(
    model=Annotation,
    audit=AuditRules(
        minimum_role=Role.SUPERVISOR,
        record_phrase="a note about {asset}",
        values={"text": AuditValue("Note")},
    ),
    export_sections={
        "annotations": ExportSection(
            model=Annotation,
            build_filter=match_any_column("author"),
            ordering="written_at",
            extra_columns=ASSET_COLUMNS,
        )
    },
    erasure=None,
    retention=RetentionRules(
        build_expiry_filter=lambda policy: Q(received_at__lt=policy.cutoff), is_deleted_by_cascade=True
    ),
)

ENTITIES = [ANNOTATION]
