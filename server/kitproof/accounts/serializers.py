from functools import cache
from typing import Any
from zoneinfo import available_timezones

from rest_framework import serializers

from kitproof.accounts.models import DEFAULT_SITE_RADIUS_M, Organisation, Site, Team, User
from kitproof.core.fields import FiniteFloatField, OptionalTextField, RelatedIdField
from kitproof.core.limits import MAX_NAME_LENGTH, MAX_TEXT_LENGTH
from kitproof.core.roles import Role
from kitproof.core.serializers import CamelCaseSerializer, OutputSerializer
from kitproof.core.times import DEFAULT_TIME_ZONE

get_time_zone_names = cache(available_timezones)


def validate_time_zone(name: str) -> None:
    if name not in get_time_zone_names():
        raise serializers.ValidationError(f"{name!r} is not an IANA time zone name.")


class LowerCaseEmailField(serializers.EmailField):
    def __init__(self, **kwargs: Any) -> None:
        super().__init__(max_length=254, **kwargs)

    def to_internal_value(self, data: Any) -> str:
        return super().to_internal_value(data).lower()


class PasswordField(serializers.CharField):
    def __init__(self, **kwargs: Any) -> None:
        super().__init__(max_length=256, trim_whitespace=False, write_only=True, **kwargs)


class OrganisationSerializer(OutputSerializer):
    class Meta:
        model = Organisation
        fields = ["id", "name", "retention_years", "created_at"]


class SiteSerializer(OutputSerializer):
    class Meta:
        model = Site
        fields = ["id", "name", "address", "lat", "lng", "radius_m", "time_zone"]


class SiteInputSerializer(CamelCaseSerializer):
    name = serializers.CharField(max_length=MAX_NAME_LENGTH)
    address = OptionalTextField(max_length=300)
    lat = FiniteFloatField(min_value=-90, max_value=90)
    lng = FiniteFloatField(min_value=-180, max_value=180)
    radius_m = serializers.IntegerField(min_value=10, max_value=50_000, default=DEFAULT_SITE_RADIUS_M)
    time_zone = serializers.CharField(
        max_length=64, default=DEFAULT_TIME_ZONE, validators=[validate_time_zone]
    )


class TeamSerializer(OutputSerializer):
    class Meta:
        model = Team
        fields = ["id", "name"]


class UserSerializer(OutputSerializer):
    email = serializers.SerializerMethodField(help_text="Null when Staff read a colleague.")
    active = serializers.BooleanField(source="is_active", read_only=True)

    class Meta:
        model = User
        fields = ["id", "name", "email", "role", "team_ids", "active"]

    def get_email(self, user: User) -> str | None:
        reader = self.context["request"].user
        return user.email if reader.id == user.id or reader.is_supervisor else None


class CurrentUserSerializer(OutputSerializer):
    org_id = serializers.UUIDField(source="organisation_id", read_only=True)
    active = serializers.BooleanField(source="is_active", read_only=True)

    class Meta:
        model = User
        fields = [*UserSerializer.Meta.fields, "org_id", "biometric_enabled", "must_change_password"]


class RegistrationSerializer(CamelCaseSerializer):
    organisation_name = serializers.CharField(max_length=MAX_NAME_LENGTH)
    name = serializers.CharField(max_length=MAX_NAME_LENGTH)
    email = LowerCaseEmailField()
    password = PasswordField()
    site = SiteInputSerializer()


class RegistrationStatusSerializer(CamelCaseSerializer):
    is_open = serializers.BooleanField()


class CredentialsSerializer(CamelCaseSerializer):
    email = LowerCaseEmailField()
    password = PasswordField()


class RefreshTokenSerializer(CamelCaseSerializer):
    refresh = serializers.CharField(max_length=MAX_TEXT_LENGTH)


class AccessTokenSerializer(CamelCaseSerializer):
    access = serializers.CharField()


class SessionTokensSerializer(AccessTokenSerializer):
    refresh = serializers.CharField()
    user = CurrentUserSerializer()


class PasswordChangeSerializer(CamelCaseSerializer):
    current_password = PasswordField()
    new_password = PasswordField()


class TeamInputSerializer(CamelCaseSerializer):
    name = serializers.CharField(max_length=MAX_NAME_LENGTH)


class NewUserSerializer(CamelCaseSerializer):
    name = serializers.CharField(max_length=MAX_NAME_LENGTH)
    email = LowerCaseEmailField()
    role = serializers.ChoiceField(Role.choices)
    team_ids = serializers.ListField(
        child=RelatedIdField(Team), source="teams", max_length=50, required=False
    )
    temporary_password = PasswordField()
