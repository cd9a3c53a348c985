from typing import Any

import httpx
from django.core.validators import RegexValidator
from rest_framework import serializers

from kitproof.accounts.models import Site
from kitproof.api.fields import OptionalTextField, RelatedIdField
from kitproof.api.serializers import CamelCaseSerializer, OutputSerializer
from kitproof.core.errors import RequestError
from kitproof.core.limits import MAX_TEXT_LENGTH
from kitproof.hr.errors import FailureCode
from kitproof.hr.models import MAX_HOST_LENGTH, HrConnection, HrSource
from kitproof.imports.dates import DateOrder

MAX_PORT = 65535

validate_header_value = RegexValidator(r"\A[!-~]*\Z", "The value must be printable ASCII without spaces.")


def is_https_url(text: str) -> bool:
    try:
        url = httpx.URL(text)
        has_valid_address = 0 < len(url.host) <= MAX_HOST_LENGTH and 0 <= (url.port or 0) <= MAX_PORT
    except (httpx.InvalidURL, UnicodeError):
        return False
    return url.scheme == "https" and has_valid_address and not url.userinfo


def validate_url(text: str) -> None:
    if not is_https_url(text):
        message = "url must be an https:// URL without a user name or password."
        raise RequestError("hr_url_invalid", message, field_name="url")


class HrOptionsSerializer(CamelCaseSerializer):
    default_site_id = RelatedIdField(Site, source="default_site")
    date_order = serializers.ChoiceField(DateOrder.choices, default=DateOrder.DAY_FIRST)
    is_hourly = serializers.BooleanField(default=True)


class HrConnectionInputSerializer(HrOptionsSerializer):
    source = serializers.ChoiceField(HrSource.choices)  # type: ignore[assignment]
    url = serializers.CharField(max_length=MAX_TEXT_LENGTH, validators=[validate_url])
    api_key = OptionalTextField(validators=[validate_header_value], help_text="For Frappe HR.")
    api_secret = OptionalTextField(validators=[validate_header_value], help_text="For Frappe HR.")
    token = OptionalTextField(validators=[validate_header_value], help_text="The bearer token of a CSV URL.")

    def validate(self, attrs: dict[str, Any]) -> dict[str, Any]:
        if attrs["source"] == HrSource.FRAPPE and not (attrs["api_key"] and attrs["api_secret"]):
            raise serializers.ValidationError(
                {"apiSecret": "The source 'frappe' needs apiKey and apiSecret."}
            )
        return attrs


class HrTestSerializer(CamelCaseSerializer):
    connection = HrConnectionInputSerializer(
        required=False, help_text="The default is the stored connection."
    )


class HrSyncResultSerializer(CamelCaseSerializer):
    failure_code = serializers.ChoiceField(FailureCode.choices, allow_null=True)
    failure_row = serializers.IntegerField(allow_null=True)
    shift_count = serializers.IntegerField()
    created_count = serializers.IntegerField()
    updated_count = serializers.IntegerField()
    removed_count = serializers.IntegerField()
    unmatched_person_count = serializers.IntegerField()
    unmatched_people = serializers.ListField(child=serializers.CharField())
    unmatched_sites = serializers.ListField(child=serializers.CharField())


class HrConnectionSerializer(OutputSerializer):
    last_result = HrSyncResultSerializer(read_only=True, allow_null=True)

    class Meta:
        model = HrConnection
        fields = [
            "id",
            "source",
            "host",
            "default_site_id",
            "date_order",
            "is_hourly",
            "last_sync_at",
            "last_success_at",
            "last_result",
        ]


class HrStatusSerializer(CamelCaseSerializer):
    connection = HrConnectionSerializer(allow_null=True)
