from rest_framework import serializers

from kitproof.api.serializers import CamelCaseSerializer
from kitproof.imports.dates import DateOrder
from kitproof.imports.models import StatusMeaning
from kitproof.imports.plans import Action, UnappliedReason
from kitproof.imports.problems import MESSAGES_BY_CODE, SkipReason
from kitproof.imports.progress import ImportStage


class ImportProgressSerializer(CamelCaseSerializer):
    stage = serializers.ChoiceField(ImportStage.choices)
    row_count = serializers.IntegerField(allow_null=True, help_text="Null while the file is being read.")
    completed_row_count = serializers.IntegerField()


class ImportProblemSerializer(CamelCaseSerializer):
    row = serializers.IntegerField()
    column = serializers.CharField()
    code = serializers.ChoiceField(list(MESSAGES_BY_CODE))
    value = serializers.CharField()
    message = serializers.CharField()


class ImportColumnSerializer(CamelCaseSerializer):
    header = serializers.CharField()
    example = serializers.CharField()
    field = serializers.CharField(help_text="`ignored` if the column is left out.")
    is_personal = serializers.BooleanField(help_text="It appears to hold names or contact details.")


class ImportFieldSerializer(CamelCaseSerializer):
    name = serializers.CharField()
    label = serializers.CharField(  # type: ignore[assignment]
        help_text="For a field named `<kind>:<id>`, the name of the record with that id."
    )
    is_repeatable = serializers.BooleanField()


class InvalidRowSerializer(CamelCaseSerializer):
    row = serializers.IntegerField()
    cells = serializers.ListField(child=serializers.CharField())


class SkippedRowSerializer(CamelCaseSerializer):
    row = serializers.IntegerField()
    reason = serializers.ChoiceField(SkipReason.choices)
    text = serializers.CharField()


class StatusValueSerializer(CamelCaseSerializer):
    value = serializers.CharField()
    row_count = serializers.IntegerField()
    meaning = serializers.ChoiceField(StatusMeaning.choices)
    is_recognised = serializers.BooleanField(help_text="It is a known usable value, or a user has mapped it.")


class SiteValueSerializer(CamelCaseSerializer):
    value = serializers.CharField()
    row_count = serializers.IntegerField()
    site_id = serializers.UUIDField(allow_null=True, help_text="The site that a user has mapped it to.")


class ImportResultSerializer(CamelCaseSerializer):
    is_imported = serializers.BooleanField(help_text="False for a dry run, or if errors refused the file.")
    row_count = serializers.IntegerField()
    created_count = serializers.IntegerField()
    updated_count = serializers.IntegerField()
    unchanged_count = serializers.IntegerField()
    unapplied_count = serializers.IntegerField(help_text="Cells whose value the import does not apply.")
    error_count = serializers.IntegerField()
    errors = ImportProblemSerializer(many=True)  # type: ignore[assignment]
    invalid_rows = InvalidRowSerializer(many=True)
    can_skip_invalid_rows = serializers.BooleanField()
    skipped_count = serializers.IntegerField()
    skipped_rows = SkippedRowSerializer(many=True)
    status_values = StatusValueSerializer(many=True)
    site_values = SiteValueSerializer(many=True, help_text="Site and location cells that name no site.")
    has_header = serializers.BooleanField()
    assumed_encoding = serializers.CharField(allow_null=True, help_text="Null unless `encoding` applied.")
    encoding_example = serializers.CharField(allow_null=True, help_text="A cell that depends on it.")
    import_fields = ImportFieldSerializer(many=True)
    sheet_name = serializers.CharField(allow_null=True)
    sheet_names = serializers.ListField(child=serializers.CharField())
    columns = ImportColumnSerializer(many=True)
    column_mapping = serializers.DictField(child=serializers.IntegerField(allow_null=True))
    date_order = serializers.ChoiceField(DateOrder.choices)
    ambiguous_date = serializers.CharField(
        allow_null=True, help_text="An example, if every date in the file fits both orders."
    )


class DifferenceSerializer(CamelCaseSerializer):
    column = serializers.CharField()
    old_value = serializers.CharField()
    new_value = serializers.CharField()
    unapplied_reason = serializers.ChoiceField(UnappliedReason.choices, allow_null=True)


class PreviewRowSerializer(CamelCaseSerializer):
    row = serializers.IntegerField()
    action = serializers.ChoiceField(Action.choices)
    differences = DifferenceSerializer(many=True)
