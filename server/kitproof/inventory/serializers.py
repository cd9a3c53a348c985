from rest_framework import serializers

from kitproof.accounts.models import Site
from kitproof.api.fields import IdListField, InstantField, OptionalTextField, RelatedIdField
from kitproof.api.serializers import FieldRecordInputSerializer, OutputSerializer
from kitproof.core.limits import MAX_BULK_ASSET_COUNT, MAX_NAME_LENGTH
from kitproof.inventory.models import Stocktake, Transfer

MAX_STOCKTAKE_ASSET_COUNT = 20_000
RECORD_FIELDS = ["id", "client_id", "author_id", "site_id", "location", "received_at", "recorded_offline"]
STOCKTAKE_FIELDS = [*RECORD_FIELDS, "started_at", "submitted_at", "found_count"]
UNKNOWN_ID_HELP = "With `recordedOffline`, an unknown id is omitted."


class InventoryRecordSerializer(OutputSerializer):
    client_id = serializers.UUIDField(source="id", read_only=True)


class InventoryRecordInputSerializer(FieldRecordInputSerializer):
    site_id = RelatedIdField(Site, source="site")
    location = OptionalTextField(max_length=MAX_NAME_LENGTH, help_text="Within the site.")


class TransferSerializer(InventoryRecordSerializer):
    superseded_asset_ids = serializers.ListField(
        child=serializers.UUIDField(), read_only=True, help_text="Not moved, because a later move is stored."
    )

    class Meta:
        model = Transfer
        fields = [*RECORD_FIELDS, "asset_ids", "superseded_asset_ids", "moved_at"]


class TransferInputSerializer(InventoryRecordInputSerializer):
    asset_ids = IdListField(MAX_BULK_ASSET_COUNT, min_length=1, help_text=UNKNOWN_ID_HELP)
    moved_at = InstantField(required=False, help_text="Device time. Used only with `recordedOffline`.")


class StocktakeSummarySerializer(InventoryRecordSerializer):
    found_count = serializers.IntegerField(read_only=True)
    missing_count = serializers.IntegerField(read_only=True)
    unexpected_count = serializers.IntegerField(read_only=True)

    class Meta:
        model = Stocktake
        fields = [*STOCKTAKE_FIELDS, "missing_count", "unexpected_count"]


class StocktakeSerializer(InventoryRecordSerializer):
    found_count = serializers.SerializerMethodField(help_text="Scanned and listed there.")
    on_loan_count = serializers.SerializerMethodField(help_text="Listed there, not scanned, and on loan.")

    class Meta:
        model = Stocktake
        fields = [*STOCKTAKE_FIELDS, "missing_asset_ids", "unexpected_asset_ids", "on_loan_count"]

    def get_found_count(self, stocktake: Stocktake) -> int:
        return len(stocktake.found_asset_ids)

    def get_on_loan_count(self, stocktake: Stocktake) -> int:
        return len(stocktake.on_loan_asset_ids)


class StocktakeInputSerializer(InventoryRecordInputSerializer):
    asset_ids = IdListField(MAX_STOCKTAKE_ASSET_COUNT, help_text=f"Those scanned. {UNKNOWN_ID_HELP}")
    started_at = InstantField()
    submitted_at = InstantField()
