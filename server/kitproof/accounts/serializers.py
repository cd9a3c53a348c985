from datetime import datetime
from functools import cache
from typing import Any
from zoneinfo import available_timezones

from drf_spectacular.utils import extend_schema_field
from rest_framework import serializers

from kitproof.accounts.models import (
    DEFAULT_SITE_RADIUS_M,
    MAX_ADDRESS_LENGTH,
    MAX_PASSWORD_LENGTH,
    MAX_PHONE_LENGTH,
    Organisation,
    Site,
    Team,
    User,
    UserStatus,
)
from kitproof.api.fields import ExpectedListsField, FiniteFloatField, OptionalTextField, RelatedIdField
from kitproof.api.serializers import CamelCaseSerializer, IdempotentInputSerializer, OutputSerializer
from kitproof.core.limits import MAX_NAME_LENGTH
from kitproof.core.roles import Role
from kitproof.core.times import DEFAULT_TIME_ZONE

MAX_TEAM_COUNT_PER_USER = 100
MAX_TEAM_MEMBER_COUNT = 5000
MIN_RETENTION_YEARS = 1
MAX_RETENTION_YEARS = 50
USER_FIELDS = [
    "id",
    "org_id",
    "name",
    "email",
    "role",
    "team_ids",
    "active",
    "company",
    "phone",
    "can_sign_in",
]

get_time_zone_names = cache(available_timezones)


def validate_time_zone(name: str) -> None:
    if name not in get_time_zone_names():
        raise serializers.ValidationError(f"{name!r} is not an IANA time zone name.")


def list_push_tokens(user: User) -> list[str]:
    return list(user.sessions.exclude(push_token=None).values_list("push_token__token", flat=True))


def can_read_contact_details(reader: User, user: User) -> bool:
    return reader.id == user.id or reader.is_supervisor


class LowerCaseEmailField(serializers.EmailField):
    def __init__(self, **kwargs: Any) -> None:
        super().__init__(max_length=254, **kwargs)

    def to_internal_value(self, data: Any) -> str:
        return super().to_internal_value(data).lower()


class PasswordField(serializers.CharField):
    def __init__(self, **kwargs: Any) -> None:
        super().__init__(max_length=MAX_PASSWORD_LENGTH, trim_whitespace=False, write_only=True, **kwargs)


class TemporaryPasswordField(serializers.CharField):
    """Trimmed, because the Admin who passes it on cannot see a leading or trailing space."""

    def __init__(self, **kwargs: Any) -> None:
        super().__init__(max_length=MAX_PASSWORD_LENGTH, write_only=True, **kwargs)


class RetentionYearsField(serializers.IntegerField):
    def __init__(self) -> None:
        super().__init__(min_value=MIN_RETENTION_YEARS, max_value=MAX_RETENTION_YEARS)


class OrganisationSerializer(OutputSerializer):
    class Meta:
        model = Organisation
        fields = ["id", "name", "retention_years", "is_status_public", "created_at"]


class OrganisationInputSerializer(CamelCaseSerializer):
    name = serializers.CharField(max_length=MAX_NAME_LENGTH)
    retention_years = RetentionYearsField()
    is_status_public = serializers.BooleanField(help_text="Shows each asset's readiness at `/a/{id}`.")


class SiteSerializer(OutputSerializer):
    class Meta:
        model = Site
        fields = ["id", "org_id", "name", "address", "lat", "lng", "radius_m", "time_zone"]


class SiteInputSerializer(CamelCaseSerializer):
    name = serializers.CharField(max_length=MAX_NAME_LENGTH)
    address = OptionalTextField(max_length=MAX_ADDRESS_LENGTH)
    lat = FiniteFloatField(min_value=-90, max_value=90)
    lng = FiniteFloatField(min_value=-180, max_value=180)
    radius_m = serializers.IntegerField(min_value=10, max_value=50_000, default=DEFAULT_SITE_RADIUS_M)
    time_zone = serializers.CharField(
        max_length=64, default=DEFAULT_TIME_ZONE, validators=[validate_time_zone]
    )


class NewSiteSerializer(SiteInputSerializer, IdempotentInputSerializer):
    pass


class TeamSerializer(OutputSerializer):
    class Meta:
        model = Team
        fields = ["id", "org_id", "name"]


class TeamInputSerializer(CamelCaseSerializer):
    name = serializers.CharField(max_length=MAX_NAME_LENGTH)
    member_ids = serializers.ListField(
        child=serializers.UUIDField(),
        max_length=MAX_TEAM_MEMBER_COUNT,
        required=False,
        help_text="Replaces the members.",
    )


class NewTeamSerializer(TeamInputSerializer, IdempotentInputSerializer):
    pass


class TeamEditSerializer(TeamInputSerializer):
    expected_lists = ExpectedListsField()


class UserSerializer(OutputSerializer):
    email = serializers.SerializerMethodField(help_text="Null when Staff read a colleague.")
    phone = serializers.SerializerMethodField(help_text="Null when Staff read a colleague.")
    active = serializers.BooleanField(source="is_active", read_only=True)
    status = serializers.SerializerMethodField(help_text="Null unless an Admin reads it.")
    invitation_expires_at = serializers.SerializerMethodField(help_text="Null unless an Admin reads it.")
    has_invitation_failed = serializers.SerializerMethodField(
        help_text="Whether the last attempt to email their invitation failed. Null unless an Admin reads it."
    )
    biometric_enabled = serializers.SerializerMethodField(
        help_text="Null unless an Admin or the user reads it."
    )
    push_tokens = serializers.SerializerMethodField(help_text="Null unless the user reads it.")

    class Meta:
        model = User
        fields = [
            *USER_FIELDS,
            "status",
            "invitation_expires_at",
            "has_invitation_failed",
            "biometric_enabled",
            "push_tokens",
        ]

    def get_email(self, user: User) -> str | None:
        return user.email if can_read_contact_details(self.context["request"].user, user) else None

    def get_phone(self, user: User) -> str | None:
        return user.phone if can_read_contact_details(self.context["request"].user, user) else None

    @extend_schema_field(serializers.ChoiceField(UserStatus.choices, allow_null=True))
    def get_status(self, user: User) -> str | None:
        return user.status.value if self.context["request"].user.is_admin else None

    def get_invitation_expires_at(self, user: User) -> datetime | None:
        return user.invitation_expires_at if self.context["request"].user.is_admin else None

    def get_has_invitation_failed(self, user: User) -> bool | None:
        return user.has_invitation_failed if self.context["request"].user.is_admin else None

    def get_biometric_enabled(self, user: User) -> bool | None:
        reader = self.context["request"].user
        return user.biometric_enabled if reader.id == user.id or reader.is_admin else None

    def get_push_tokens(self, user: User) -> list[str] | None:
        return list_push_tokens(user) if self.context["request"].user.id == user.id else None


class CurrentUserSerializer(OutputSerializer):
    active = serializers.BooleanField(source="is_active", read_only=True)
    push_tokens = serializers.SerializerMethodField()

    class Meta:
        model = User
        fields = [*USER_FIELDS, "biometric_enabled", "must_change_password", "push_tokens"]

    def get_push_tokens(self, user: User) -> list[str]:
        return list_push_tokens(user)


class ProfileSerializer(CamelCaseSerializer):
    name = serializers.CharField(max_length=MAX_NAME_LENGTH)
    biometric_enabled = serializers.BooleanField()


class BorrowerInputSerializer(CamelCaseSerializer):
    name = serializers.CharField(max_length=MAX_NAME_LENGTH)
    company = OptionalTextField(max_length=MAX_NAME_LENGTH)
    phone = OptionalTextField(max_length=MAX_PHONE_LENGTH)


class NewBorrowerSerializer(BorrowerInputSerializer, IdempotentInputSerializer):
    """`recordedOffline` may be sent, and changes nothing."""


class UserDetailsSerializer(BorrowerInputSerializer):
    email = LowerCaseEmailField()
    role = serializers.ChoiceField(Role.choices)
    team_ids = serializers.ListField(
        child=RelatedIdField(Team), source="teams", max_length=MAX_TEAM_COUNT_PER_USER, required=False
    )


class NewUserSerializer(UserDetailsSerializer, IdempotentInputSerializer):
    temporary_password = TemporaryPasswordField(required=False, allow_null=True)


class UserInputSerializer(UserDetailsSerializer):
    expected_lists = ExpectedListsField()
    active = serializers.BooleanField(source="is_active", help_text="False ends the user's sessions.")


class TemporaryPasswordSerializer(CamelCaseSerializer):
    temporary_password = TemporaryPasswordField()
