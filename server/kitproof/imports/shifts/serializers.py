from django.core.validators import MaxValueValidator
from rest_framework import serializers

from kitproof.api.serializers import CamelCaseSerializer, OutputSerializer
from kitproof.core.limits import MAX_INSTANT
from kitproof.imports.request_serializers import ImportSerializer, JsonObjectField
from kitproof.imports.result_serializers import ImportResultSerializer, PreviewRowSerializer
from kitproof.imports.shifts.notation import ClockFormat
from kitproof.shifts.models import Shift

MAX_TIME_RANGE_LENGTH = 80


class ShiftImportSerializer(ImportSerializer):
    week_start = serializers.DateField(
        required=False,
        validators=[MaxValueValidator(MAX_INSTANT.date())],
        help_text="For a grid whose headers are not full dates: the first day of its week.",
    )
    clock_format = serializers.ChoiceField(
        ClockFormat.choices, required=False, help_text="Without it, 9:00 to 5:00 gives `time_ambiguous`."
    )
    shift_code_mapping = JsonObjectField(
        serializers.CharField(max_length=MAX_TIME_RANGE_LENGTH, allow_blank=True),
        help_text="A JSON object from each of `shiftCodes` to a time range or `off`.",
    )


class ShiftPreviewSerializer(OutputSerializer):
    class Meta:
        model = Shift
        fields = ["user_id", "site_id", "start", "end"]


class ShiftPreviewRowSerializer(PreviewRowSerializer):
    record = ShiftPreviewSerializer()
    replaced_shifts = ShiftPreviewSerializer(many=True, source="planned_row.replaced_shifts")


class ShiftCodeSerializer(CamelCaseSerializer):
    value = serializers.CharField()
    row_count = serializers.IntegerField()


class ShiftImportResultSerializer(ImportResultSerializer):
    preview = ShiftPreviewRowSerializer(many=True)
    removed_count = serializers.IntegerField(help_text="Imported shifts on a day that is now off or leave.")
    shift_codes = ShiftCodeSerializer(many=True, help_text="Cells such as Early, where times were expected.")
