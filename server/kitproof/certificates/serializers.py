from dataclasses import replace
from typing import Any

from rest_framework import serializers

from kitproof.api.documented_records import (
    DOCUMENTED_RECORD_FIELDS,
    RECORD_TYPE_FIELDS,
    CalendarDateField,
    DocumentedRecordInputSerializer,
    DocumentedRecordSerializer,
)
from kitproof.api.fields import OptionalTextField, RelatedIdField
from kitproof.api.serializers import CamelCaseSerializer, DocumentSerializer, OutputSerializer
from kitproof.assets.models import Asset
from kitproof.certificates.defects import Defect
from kitproof.certificates.models import (
    MAX_DEFECT_COUNT,
    MAX_VISIT_ASSET_COUNT,
    Certificate,
    CertificateType,
    DefectKind,
)
from kitproof.certificates.services import Examination
from kitproof.core.limits import MAX_NAME_LENGTH, MAX_TEXT_LENGTH


class CertificateTypeSerializer(OutputSerializer):
    class Meta:
        model = CertificateType
        fields = RECORD_TYPE_FIELDS


class DefectSerializer(DocumentSerializer):
    description = serializers.CharField()
    kind = serializers.ChoiceField(DefectKind.choices)
    fix_by = serializers.DateField(allow_null=True)
    issue_id = serializers.UUIDField()


class CertificateSerializer(DocumentedRecordSerializer):
    defects = DefectSerializer(many=True, read_only=True)

    class Meta:
        model = Certificate
        fields = [
            *DOCUMENTED_RECORD_FIELDS,
            "asset_id",
            "site_id",
            "certificate_type_id",
            "examined_on",
            "expires_on",
            "examiner_name",
            "examiner_company",
            "defects",
            "visit_id",
            "is_current",
        ]


class DefectInputSerializer(CamelCaseSerializer):
    description = serializers.CharField(max_length=MAX_TEXT_LENGTH)
    kind = serializers.ChoiceField(DefectKind.choices)
    fix_by = CalendarDateField(
        required=False, help_text="Required for the kind `timed`, and otherwise ignored."
    )

    def validate(self, attrs: dict[str, Any]) -> Defect:
        if attrs["kind"] != DefectKind.TIMED:
            return Defect(attrs["description"], attrs["kind"])
        if "fix_by" not in attrs:
            raise serializers.ValidationError({"fixBy": "fixBy is required when kind is timed."})
        return Defect(**attrs)


def build_defects_field() -> serializers.ListField:
    return serializers.ListField(child=DefectInputSerializer(), max_length=MAX_DEFECT_COUNT, required=False)


class ExaminationSerializer(DocumentedRecordInputSerializer):
    certificate_type_id = RelatedIdField(CertificateType, source="certificate_type")
    examined_on = CalendarDateField()
    expires_on = CalendarDateField(help_text="It is valid to the end of this day at the asset's site.")
    examiner_name = serializers.CharField(max_length=MAX_NAME_LENGTH)
    examiner_company = OptionalTextField(max_length=MAX_NAME_LENGTH)

    def pop_client_ids(self, attrs: dict[str, Any]) -> dict[str, Any]:
        return {name: attrs.pop(name) for name in ("client_id", "replaced_client_ids") if name in attrs}


class CertificateInputSerializer(ExaminationSerializer):
    asset_id = RelatedIdField(Asset, source="asset")
    defects = build_defects_field()

    def validate(self, attrs: dict[str, Any]) -> dict[str, Any]:
        client_ids, asset = self.pop_client_ids(attrs), attrs.pop("asset")
        return {**client_ids, "asset": asset, "examination": Examination(**attrs)}


class VisitAssetSerializer(CamelCaseSerializer):
    """`expiresOn` and `reference` replace those of the visit."""

    asset_id = serializers.UUIDField()
    expires_on = CalendarDateField(required=False)
    reference = serializers.CharField(max_length=MAX_NAME_LENGTH, required=False)
    defects = build_defects_field()


class VisitInputSerializer(ExaminationSerializer):
    assets = serializers.ListField(
        child=VisitAssetSerializer(), min_length=1, max_length=MAX_VISIT_ASSET_COUNT
    )

    def validate(self, attrs: dict[str, Any]) -> dict[str, Any]:
        client_ids, items = self.pop_client_ids(attrs), attrs.pop("assets")
        exceptions_by_asset_id = {item.pop("asset_id"): item for item in items}
        if len(exceptions_by_asset_id) < len(items):
            raise serializers.ValidationError({"assets": "Each assetId must occur only once."})
        shared_examination = Examination(**attrs)
        examinations = {
            asset_id: replace(shared_examination, **exceptions)
            for asset_id, exceptions in exceptions_by_asset_id.items()
        }
        return {**client_ids, "examinations_by_asset_id": examinations}


class VisitSerializer(CamelCaseSerializer):
    id = serializers.UUIDField(help_text="`GET /certificates?visitId=` lists its certificates.")
    certificate_count = serializers.IntegerField()
