from base64 import b64encode

from django.db.models import Q

from kitproof.core.roles import Role
from kitproof.entities.audit import AuditRules
from kitproof.entities.audit_values import AuditValue, ChoiceValue, ReferenceValue
from kitproof.entities.declarations import EntityDeclaration
from kitproof.entities.personal_data import ExportSection
from kitproof.media.models import Media, MediaKind
from kitproof.media.storage import get_media_storage


def read_file_as_base64(storage_name: str) -> str | None:
    """Return None for media that was never uploaded, or whose file is lost."""
    if not storage_name:
        return None
    try:
        with get_media_storage().open(storage_name) as file:
            return b64encode(file.read()).decode()
    except FileNotFoundError:
        return None


MEDIA = EntityDeclaration(
    model=Media,
    audit=AuditRules(
        minimum_role=Role.SUPERVISOR,
        is_secondary=True,
        record_phrase="a photo, signature or document",
        action_phrases={
            "attached": "attached a document to a qualification",
            "marked_missing": "marked {record} as missing",
            "signed": "attached a signature to a loan",
        },
        values={
            "isBlankSignature": AuditValue("Blank signature"),
            "isMissing": AuditValue("Missing"),
            "kind": ChoiceValue("Kind"),
            "pageCount": None,
            "sha256": None,
            "signerId": ReferenceValue("Signed by", "user"),
            "thumbnailSha256": None,
        },
    ),
    export_sections={
        "photos": ExportSection(
            model=Media,
            build_filter=lambda user: ~Q(kind=MediaKind.SIGNATURE) & Q(author=user.id),
            ordering="created_at",
            columns=["id", "kind", "sha256", "created_at", "uploaded_at"],
        ),
        "signatures": ExportSection(
            model=Media,
            build_filter=lambda user: Q(kind=MediaKind.SIGNATURE, signer=user.id),
            ordering="created_at",
            columns=["id", "sha256", "created_at", "uploaded_at"],
            extra_columns={"jpeg_base64": "storage_name"},
            converters={"jpeg_base64": read_file_as_base64},
        ),
    },
    erasure=None,
    # The purge deletes media, with its files, once no row names it.
    retention=None,
)

ENTITIES = [MEDIA]
