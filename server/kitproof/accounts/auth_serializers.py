from typing import Any

from rest_framework import serializers

from kitproof.accounts.serializers import (
    CurrentUserSerializer,
    LowerCaseEmailField,
    PasswordField,
    SiteInputSerializer,
)
from kitproof.api.fields import OptionalTextField
from kitproof.api.serializers import CamelCaseSerializer
from kitproof.core.limits import MAX_NAME_LENGTH, MAX_TEXT_LENGTH

MAX_DEVICE_SESSION_COUNT = 500


class RegistrationSerializer(CamelCaseSerializer):
    organisation_name = serializers.CharField(max_length=MAX_NAME_LENGTH)
    name = serializers.CharField(max_length=MAX_NAME_LENGTH)
    email = LowerCaseEmailField()
    password = PasswordField()
    site = SiteInputSerializer()
    setup_code = OptionalTextField(
        max_length=MAX_NAME_LENGTH, help_text="Needed while `isSetupCodeRequired` is true."
    )
    retry_secret = serializers.UUIDField(
        required=False,
        help_text="A random UUID. A repeat corrects the registration for an hour, or until a user is added.",
    )


class RegistrationStatusSerializer(CamelCaseSerializer):
    is_open = serializers.BooleanField()
    is_setup_code_required = serializers.BooleanField(help_text="True until the first organisation exists.")


class CredentialsSerializer(CamelCaseSerializer):
    email = LowerCaseEmailField(required=False)
    user_id = serializers.UUIDField(
        required=False, help_text="In place of `email`, which may have changed since a device stored it."
    )
    password = PasswordField()

    def validate(self, attrs: dict[str, Any]) -> dict[str, Any]:
        if ("email" in attrs) == ("user_id" in attrs):
            raise serializers.ValidationError({"email": "Exactly one of email and userId is required."})
        return attrs


class RefreshTokenSerializer(CamelCaseSerializer):
    refresh = serializers.CharField(max_length=MAX_TEXT_LENGTH)


class AccessTokenSerializer(CamelCaseSerializer):
    access = serializers.CharField()


class SessionIdSerializer(CamelCaseSerializer):
    session_id = serializers.UUIDField(help_text="For `POST /auth/session-status`. It grants no access.")


class SessionTokensSerializer(AccessTokenSerializer, SessionIdSerializer):
    refresh = serializers.CharField()
    user = CurrentUserSerializer()


class SessionIdsSerializer(CamelCaseSerializer):
    session_ids = serializers.ListField(child=serializers.UUIDField(), max_length=MAX_DEVICE_SESSION_COUNT)


class SessionStatusSerializer(CamelCaseSerializer):
    ended_session_ids = serializers.ListField(child=serializers.UUIDField())


class SharedModeSerializer(CamelCaseSerializer):
    is_enabled = serializers.BooleanField()


class PasswordChangeSerializer(CamelCaseSerializer):
    current_password = PasswordField()
    new_password = PasswordField()


class PasswordResetSerializer(CamelCaseSerializer):
    email = LowerCaseEmailField()
