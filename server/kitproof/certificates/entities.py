from dataclasses import replace

from django.db.models import Q

from kitproof.certificates.models import Certificate, CertificateType
from kitproof.core.roles import Role
from kitproof.entities.audit import AuditRules
from kitproof.entities.audit_values import AuditValue, DateValue, LengthValue, ReferenceValue
from kitproof.entities.declarations import EntityDeclaration
from kitproof.entities.personal_data import ASSET_COLUMNS, ExportSection, match_any_column
from kitproof.entities.retention import RetentionPolicy, RetentionRules

MIN_RETENTION_YEARS = 5


def build_expiry_filter(policy: RetentionPolicy) -> Q:
    return Q(asset__archived_at__lt=replace(policy, years=max(policy.years, MIN_RETENTION_YEARS)).cutoff)


CERTIFICATE_TYPE = EntityDeclaration(
    model=CertificateType,
    audit=AuditRules(
        minimum_role=Role.SUPERVISOR,
        record_phrase="the certificate type {name}",
        name_expression="name",
        values={
            "intervalMonths": AuditValue("Usual interval in months"),
            "isArchived": AuditValue("Archived"),
        },
    ),
    export_sections={},
    erasure=None,
    retention=None,
)

CERTIFICATE = EntityDeclaration(
    model=Certificate,
    audit=AuditRules(
        minimum_role=Role.STAFF,
        record_phrase="a certificate for {asset}",
        cause_phrases={"created": "recorded a certificate", "voided": "voided a certificate"},
        action_phrases={"created": "recorded {record}"},
        values={
            "certificateTypeId": ReferenceValue("Type", "certificateType"),
            "defects": LengthValue("Defects"),
            "documentKeys": LengthValue("Documents"),
            "examinedOn": DateValue("Examined"),
            "examinerCompany": AuditValue("Company"),
            "examinerName": AuditValue("Examiner"),
            "expiresOn": DateValue("Next due"),
            "reference": AuditValue("Report number"),
            "voidedById": ReferenceValue("Voided by", "user"),
        },
    ),
    export_sections={
        "certificates": ExportSection(
            model=Certificate,
            build_filter=match_any_column("author", "voided_by"),
            ordering="received_at",
            extra_columns=ASSET_COLUMNS,
        )
    },
    erasure=None,
    retention=RetentionRules(build_expiry_filter=build_expiry_filter),
)

ENTITIES = [CERTIFICATE_TYPE, CERTIFICATE]
