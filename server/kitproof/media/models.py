from django.db import models
from django.db.models import Q
from django.utils import timezone

from kitproof.accounts.models import User
from kitproof.core import audiences
from kitproof.core.models import TenantEntity, VerificationLevel


class MediaKind(models.TextChoices):
    REFERENCE = "reference"
    EVIDENCE = "evidence"
    SIGNATURE = "signature"


class Media(TenantEntity):
    """A photo or signature; `id` is its key. Until `uploaded_at` is set, the key is only reserved."""

    entity_name = "media"
    unaudited_fields = frozenset({"storage_name"})
    # A reserved key has no audit entry until its file is uploaded.
    verification_level = VerificationLevel.AUDITED_VALUES
    evidence_fields = frozenset({"sha256", "thumbnail_sha256", "is_blank_signature", "uploaded_at"})

    author = models.ForeignKey(User, models.PROTECT, related_name="+")
    kind = models.CharField(max_length=16, choices=MediaKind)
    # The user whose signature this is. They may have signed on the author's device.
    signer = models.ForeignKey(User, models.PROTECT, related_name="+", null=True)
    storage_name = models.CharField(max_length=120, default="")
    sha256 = models.CharField(max_length=64, default="")
    # Empty for a file stored before version 1.2.0, whose thumbnail is verified against the image.
    thumbnail_sha256 = models.CharField(max_length=64, default="")
    is_blank_signature = models.BooleanField(default=False)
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

    @classmethod
    def build_visibility_filter(cls, user: User) -> Q:
        if user.is_supervisor:
            return Q()
        return ~Q(kind=MediaKind.SIGNATURE) | Q(signer=user) | Q(signer=None, author=user)

    def get_audiences(self) -> list[str]:
        if self.kind == MediaKind.SIGNATURE:
            return [audiences.SUPERVISORS, audiences.get_user_audience(self.signer_id or self.author_id)]
        return [audiences.MEMBERS]


class MediaLink(models.Model):
    """Records that a row names a media key."""

    media = models.ForeignKey(Media, models.CASCADE, related_name="links")
    # The row's `Model._meta.label_lower`, such as `inspections.inspection`.
    model_label = models.CharField(max_length=60)
    row_id = models.UUIDField()

    class Meta:
        constraints = [
            models.UniqueConstraint(fields=["row_id", "model_label", "media"], name="media_link_unique")
        ]


def get_thumbnail_name(storage_name: str) -> str:
    return storage_name.replace(".jpg", ".thumbnail.jpg")
