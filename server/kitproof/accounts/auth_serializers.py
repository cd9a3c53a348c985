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


class RegistrationSerializer(CamelCaseSerializer):
    organisation_name = serializers.CharField(max_length=MAX_NAME_LENGTH)
    name = serializers.CharField(max_length=MAX_NAME_LENGTH)
    email = LowerCaseEmailField()
    password = PasswordField()
    site = SiteInputSerializer()
    setup_code = OptionalTextField(
        max_length=MAX_NAME_LENGTH, help_text="Needed while `isSetupCodeRequired` is true."
    )


class RegistrationStatusSerializer(CamelCaseSerializer):
    is_open = serializers.BooleanField()
    is_setup_code_required = serializers.BooleanField(help_text="True until the first organisation exists.")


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


class PasswordResetSerializer(CamelCaseSerializer):
    email = LowerCaseEmailField()
