from django.db.models import Q, Value
from django.db.models.functions import Concat

from kitproof.accounts.models import User
from kitproof.core.roles import Role
from kitproof.entities.audit import AuditRules
from kitproof.entities.audit_values import AuditValue, DateValue, LengthValue, ReferenceValue
from kitproof.entities.declarations import EntityDeclaration
from kitproof.entities.personal_data import ErasureRules, ExportSection, PersonalFields, match_any_column
from kitproof.entities.retention import RetentionPolicy, RetentionRules
from kitproof.media.entities import read_file_as_base64
from kitproof.media.models import Media, MediaKind, MediaLink
from kitproof.qualifications.models import Qualification, QualificationType
from kitproof.writes.transaction import Write


def unlink_documents(write: Write, user: User) -> None:
    """`erase_user` then deletes the unlinked media."""
    qualification_ids = user.qualifications.values("id")
    MediaLink.objects.filter(
        model_label=Qualification._meta.label_lower, row_id__in=qualification_ids
    ).delete()


def build_expiry_filter(policy: RetentionPolicy) -> Q:
    cutoff = policy.cutoff
    return Q(expires_on__lt=cutoff.date()) | Q(voided_at__lt=cutoff) | Q(user__erased_at__lt=cutoff)


QUALIFICATION_TYPE = EntityDeclaration(
    model=QualificationType,
    audit=AuditRules(
        minimum_role=Role.SUPERVISOR,
        record_phrase="the qualification type {name}",
        name_expression="name",
        values={
            "intervalMonths": AuditValue("Usual months"),
            "isArchived": AuditValue("Archived"),
            "starterKey": None,
        },
    ),
    export_sections={},
    erasure=None,
    retention=None,
)

QUALIFICATION = EntityDeclaration(
    model=Qualification,
    audit=AuditRules(
        minimum_role=Role.SUPERVISOR,
        record_phrase="the {name}",
        name_expression=Concat("qualification_type__name", Value(" of "), "user__name"),
        values={
            "documentKeys": LengthValue("Documents"),
            "expiresOn": DateValue("Valid to"),
            "qualificationTypeId": ReferenceValue("Qualification", "qualificationType"),
            "reference": AuditValue("Card number"),
            "voidReason": AuditValue("Reason"),
        },
    ),
    export_sections={
        "qualifications": ExportSection(
            model=Qualification,
            build_filter=match_any_column("user"),
            ordering="received_at",
            extra_columns={"type_name": "qualification_type__name"},
        ),
        "qualificationDocuments": ExportSection(
            model=Media,
            build_filter=lambda user: Q(kind=MediaKind.DOCUMENT, signer=user.id),
            ordering="created_at",
            columns=["id", "sha256", "uploaded_at"],
            extra_columns={"file_base64": "storage_name"},
            converters={"file_base64": read_file_as_base64},
        ),
        # The other columns are the personal data of the holder.
        "recordedQualifications": ExportSection(
            model=Qualification,
            build_filter=match_any_column("author", "voided_by"),
            ordering="received_at",
            columns=["id", "author_id", "received_at", "voided_by_id", "voided_at"],
        ),
    },
    erasure=ErasureRules(
        personal_fields=PersonalFields(
            user_field_name="user", field_names=["reference", "document_keys", "void_reason"]
        ),
        apply_erasure=unlink_documents,
    ),
    retention=RetentionRules(build_expiry_filter=build_expiry_filter),
)

ENTITIES = [QUALIFICATION_TYPE, QUALIFICATION]
