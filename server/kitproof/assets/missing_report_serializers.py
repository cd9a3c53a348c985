from rest_framework import serializers

from kitproof.api.fields import InstantField, OptionalTextField
from kitproof.api.serializers import FieldRecordInputSerializer, OutputSerializer
from kitproof.assets.models import MissingReport

MAX_REPORTED_ASSET_COUNT = 10_000


class MissingReportSerializer(OutputSerializer):
    class Meta:
        model = MissingReport
        fields = ["id", "asset_ids", "author_id", "note", "reported_at", "received_at"]


class MissingReportInputSerializer(FieldRecordInputSerializer):
    asset_ids = serializers.ListField(
        child=serializers.UUIDField(),
        min_length=1,
        max_length=MAX_REPORTED_ASSET_COUNT,
        help_text="With `recordedOffline`, an unknown id is omitted.",
    )
    note = OptionalTextField()
    reported_at = InstantField(required=False, help_text="Device time. Used only with `recordedOffline`.")
