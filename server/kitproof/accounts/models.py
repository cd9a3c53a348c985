import uuid
from typing import Self

from django.contrib.auth.base_user import AbstractBaseUser
from django.contrib.postgres.fields import ArrayField
from django.db import models
from django.db.models import Q
from django.utils import timezone

from kitproof.core import audiences
from kitproof.core.limits import MAX_NAME_LENGTH
from kitproof.core.models import Entity, SharedEntity, VerificationLevel
from kitproof.core.roles import ROLE_RANKS, Role
from kitproof.core.text_keys import build_sort_key
from kitproof.core.times import DEFAULT_TIME_ZONE

DEFAULT_SITE_RADIUS_M = 150
MAX_ADDRESS_LENGTH = 300
MAX_PASSWORD_LENGTH = 256
MAX_PHONE_LENGTH = 40


class Organisation(Entity):
    entity_name = "organisation"
    verification_level = VerificationLevel.AUDITED_VALUES

    name = models.CharField(max_length=MAX_NAME_LENGTH)
    retention_years = models.PositiveSmallIntegerField(default=6)
    # Whether the page that a label opens shows the asset's readiness to anyone.
    is_status_public = models.BooleanField(default=False, db_default=False)
    created_at = models.DateTimeField(default=timezone.now)

    @classmethod
    def get_organisation_rows(cls, organisation_id: uuid.UUID) -> models.QuerySet[Self]:
        return cls.unscoped.filter(pk=organisation_id)

    @classmethod
    def get_visible_rows(cls, user: "User") -> models.QuerySet[Self]:
        return cls.get_organisation_rows(user.organisation_id)

    def get_audiences(self) -> list[str]:
        return [audiences.MEMBERS]


class Site(SharedEntity):
    entity_name = "site"

    name = models.CharField(max_length=MAX_NAME_LENGTH)
    address = models.CharField(max_length=MAX_ADDRESS_LENGTH, default="")
    lat = models.FloatField()
    lng = models.FloatField()
    radius_m = models.PositiveIntegerField(default=DEFAULT_SITE_RADIUS_M)
    time_zone = models.CharField(max_length=64, default=DEFAULT_TIME_ZONE)

    def get_audit_site_id(self) -> uuid.UUID:
        return self.id


class Team(SharedEntity):
    entity_name = "team"

    name = models.CharField(max_length=MAX_NAME_LENGTH)


class UserStatus(models.TextChoices):
    INVITED = "invited"
    TEMPORARY_PASSWORD = "temporary_password"  # noqa: S105
    ACTIVE = "active"
    NO_SIGN_IN = "no_sign_in"
    DEACTIVATED = "deactivated"
    ERASED = "erased"


class User(SharedEntity, AbstractBaseUser):
    entity_name = "user"
    unaudited_fields = frozenset({"password", "has_invitation_failed"})

    name = models.CharField(max_length=MAX_NAME_LENGTH)
    company = models.CharField(max_length=MAX_NAME_LENGTH, default="")
    phone = models.CharField(max_length=MAX_PHONE_LENGTH, default="")
    # False for a borrower without an account, who receives no assignment, shift or notification.
    can_sign_in = models.BooleanField(default=True)
    # Stored in lower case. Null after erasure, and without `can_sign_in`.
    email = models.EmailField(unique=True, null=True, blank=True)
    role = models.CharField(max_length=16, choices=Role)
    team_ids = ArrayField(models.UUIDField(), default=list)
    is_active = models.BooleanField(default=True)
    biometric_enabled = models.BooleanField(default=False)
    must_change_password = models.BooleanField(default=False)
    # Null once the user has a password.
    invitation_expires_at = models.DateTimeField(null=True)
    # Whether the last attempt to email the open invitation failed.
    has_invitation_failed = models.BooleanField(default=False, db_default=False)
    created_at = models.DateTimeField(default=timezone.now)
    erased_at = models.DateTimeField(null=True)
    last_login = None

    USERNAME_FIELD = "email"

    class Meta:
        constraints = [
            models.CheckConstraint(
                condition=Q(can_sign_in=True) | Q(email=None, role=Role.STAFF, team_ids=[]),
                name="user_borrower_has_no_access",
            )
        ]
        indexes = [models.Index("organisation", build_sort_key("name"), "id", name="user_order_index")]

    @classmethod
    def build_visibility_filter(cls, user: "User") -> Q:
        """Staff must not learn who borrows an asset, which a new borrower's row would reveal."""
        return Q() if user.is_supervisor else Q(can_sign_in=True)

    def get_audiences(self) -> list[str]:
        return [audiences.MEMBERS if self.can_sign_in else audiences.SUPERVISORS]

    @property
    def status(self) -> UserStatus:
        if self.erased_at:
            return UserStatus.ERASED
        if not self.is_active:
            return UserStatus.DEACTIVATED
        if not self.can_sign_in:
            return UserStatus.NO_SIGN_IN
        if self.invitation_expires_at:
            return UserStatus.INVITED
        return UserStatus.TEMPORARY_PASSWORD if self.must_change_password else UserStatus.ACTIVE

    @property
    def is_supervisor(self) -> bool:
        """True for an Admin too."""
        return self.has_role(Role.SUPERVISOR)

    @property
    def is_admin(self) -> bool:
        return self.has_role(Role.ADMIN)

    def has_role(self, minimum_role: Role) -> bool:
        return ROLE_RANKS[self.role] >= ROLE_RANKS[minimum_role]

    def get_memberships(self) -> list[str]:
        """Return the audiences that include this user."""
        memberships = [audiences.MEMBERS, audiences.get_user_audience(self.id)]
        memberships += [audiences.get_team_audience(team_id) for team_id in self.team_ids]
        if self.is_supervisor:
            memberships.append(audiences.SUPERVISORS)
        if self.is_admin:
            memberships.append(audiences.ADMINS)
        return memberships


class ErasureMarker(models.Model):
    """A keyed digest of an erased user's address. Nothing links it to their anonymised records."""

    digest = models.CharField(max_length=64, primary_key=True)
    expires_on = models.DateField()


class Session(models.Model):
    """One sign-in on one device. Deleting the row invalidates its access and refresh tokens."""

    id = models.UUIDField(primary_key=True, default=uuid.uuid4, editable=False)
    user = models.ForeignKey(User, models.CASCADE, related_name="sessions")
    created_at = models.DateTimeField(default=timezone.now)
    # Only tokens issued for the current generation are valid.
    generation = models.PositiveIntegerField(default=0)


class LinkPurpose(models.TextChoices):
    INVITATION = "invitation"
    RESET = "reset"


class PasswordLink(models.Model):
    """An emailed link that sets a password. Deleting the row invalidates the link."""

    id = models.UUIDField(primary_key=True, default=uuid.uuid4, editable=False)
    # Null if a reset was requested for an unknown address. No email is sent then.
    user = models.ForeignKey(User, models.CASCADE, related_name="password_links", null=True)
    purpose = models.CharField(max_length=16, choices=LinkPurpose)
    expires_at = models.DateTimeField()
    # Null once the SMTP server has accepted the email.
    next_attempt_at = models.DateTimeField(default=timezone.now, null=True)
    attempt_count = models.PositiveSmallIntegerField(default=0)
