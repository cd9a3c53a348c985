from posixpath import splitext

from django.db import models
from django.db.models import Exists, OuterRef, Q
from django.utils import timezone

from kitproof.accounts.models import User
from kitproof.core import audiences
from kitproof.core.models import TenantEntity, VerificationLevel


class MediaKind(models.TextChoices):
    REFERENCE = "reference"
    EVIDENCE = "evidence"
    SIGNATURE = "signature"
    DOCUMENT = "document"


# Staff see these only if they are their own, or if a link shares them.
PRIVATE_KINDS = [MediaKind.SIGNATURE, MediaKind.DOCUMENT]


class Media(TenantEntity):
    """A photo, signature or document; `id` is its key, which is only reserved until `uploaded_at` is set."""

    entity_name = "media"
    unaudited_fields = frozenset({"storage_name"})
    # A reserved key has no audit entry until its file is uploaded.
    verification_level = VerificationLevel.AUDITED_VALUES
    evidence_fields = frozenset({"sha256", "thumbnail_sha256", "is_blank_signature", "uploaded_at"})

    author = models.ForeignKey(User, models.PROTECT, related_name="+")
    kind = models.CharField(max_length=16, choices=MediaKind)
    # The user whose signature or qualification this is. The author may be another user.
    signer = models.ForeignKey(User, models.PROTECT, related_name="+", null=True)
    storage_name = models.CharField(max_length=120, default="")
    sha256 = models.CharField(max_length=64, default="")
    # Empty for a file stored before version 1.2.0, whose thumbnail is verified against the image.
    thumbnail_sha256 = models.CharField(max_length=64, default="")
    is_blank_signature = models.BooleanField(default=False)
    page_count = models.PositiveSmallIntegerField(default=1, db_default=1)
    created_at = models.DateTimeField(default=timezone.now)
    uploaded_at = models.DateTimeField(null=True)
    is_missing = models.BooleanField(default=False)

    class Meta:
        indexes = [
            models.Index(
                fields=["created_at"],
                condition=Q(uploaded_at=None, is_missing=False),
                name="media_reserved_index",
            )
        ]

    @property
    def thumbnail_storage_name(self) -> str:
        return get_thumbnail_name(self.storage_name)

    @property
    def content_type(self) -> str:
        return get_content_type(self.storage_name)

    @property
    def is_shared(self) -> bool:
        """True if every member of the organisation may read it."""
        return self.kind not in PRIVATE_KINDS or self.links.filter(is_shared=True).exists()

    @classmethod
    def build_visibility_filter(cls, user: User) -> Q:
        if user.is_supervisor:
            return Q()
        is_shared = Exists(MediaLink.objects.filter(media=OuterRef("pk"), is_shared=True))
        return ~Q(kind__in=PRIVATE_KINDS) | Q(signer=user) | Q(signer=None, author=user) | Q(is_shared)

    def get_audiences(self) -> list[str]:
        if self.kind in PRIVATE_KINDS:
            return [audiences.SUPERVISORS, audiences.get_user_audience(self.signer_id or self.author_id)]
        return [audiences.MEMBERS]


class MediaLink(models.Model):
    """Records that a row names a media key."""

    media = models.ForeignKey(Media, models.CASCADE, related_name="links")
    # The row's `Model._meta.label_lower`, such as `inspections.inspection`.
    model_label = models.CharField(max_length=60)
    row_id = models.UUIDField()
    # Lets every member of the organisation open a document.
    is_shared = models.BooleanField(default=False, db_default=False)

    class Meta:
        constraints = [
            models.UniqueConstraint(fields=["row_id", "model_label", "media"], name="media_link_unique")
        ]


def get_thumbnail_name(storage_name: str) -> str:
    return f"{splitext(storage_name)[0]}.thumbnail.jpg"


def get_content_type(storage_name: str) -> str:
    return "application/pdf" if storage_name.endswith(".pdf") else "image/jpeg"
