from rest_framework import serializers

from kitproof.accounts.date_ranges import DATE_VALIDATORS
from kitproof.api.serializers import CamelCaseSerializer, OutputSerializer
from kitproof.api_keys.models import ApiKey, ApiKeyStatus
from kitproof.core.limits import MAX_NAME_LENGTH


class ApiKeySerializer(OutputSerializer):
    status = serializers.ChoiceField(ApiKeyStatus.choices, read_only=True)

    class Meta:
        model = ApiKey
        fields = [
            "id",
            "name",
            "prefix",
            "status",
            "created_by_id",
            "created_at",
            "expires_on",
            "last_used_at",
            "revoked_at",
            "revoked_by_id",
        ]


class IssuedApiKeySerializer(ApiKeySerializer):
    key = serializers.SerializerMethodField(help_text="No other response has it.")

    class Meta(ApiKeySerializer.Meta):
        fields = [*ApiKeySerializer.Meta.fields, "key"]

    def get_key(self, api_key: ApiKey) -> str:
        return str(self.context["secret"])


class NewApiKeySerializer(CamelCaseSerializer):
    client_id = serializers.UUIDField(
        required=False,
        help_text="Becomes `id`. A repeat replaces `name`, `expiresOn` and `key` of an unused key.",
    )
    name = serializers.CharField(max_length=MAX_NAME_LENGTH)
    expires_on = serializers.DateField(
        required=False, validators=DATE_VALIDATORS, help_text="The last valid day, in Europe/London."
    )
