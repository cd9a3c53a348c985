import codecs
from typing import Any

import orjson
from rest_framework import serializers

from kitproof.accounts.models import Site
from kitproof.api.fields import RelatedIdField
from kitproof.api.serializers import CamelCaseSerializer
from kitproof.imports.csv_files import DEFAULT_ENCODING, ENCODINGS
from kitproof.imports.dates import DateOrder
from kitproof.imports.models import StatusMeaning

MAX_KEY_COUNT = 1000


class JsonObjectField(serializers.CharField):
    """A JSON object inside a multipart field. `value_field` validates each of its values."""

    def __init__(self, value_field: serializers.Field | None = None, **kwargs: Any) -> None:
        super().__init__(required=False, **kwargs)
        # They apply to text, and the validated value is a dictionary.
        self.validators = []
        self.value_field = value_field or serializers.JSONField(allow_null=True)
        self.value_field.bind(field_name="", parent=self)  # type: ignore[arg-type]

    def to_internal_value(self, data: Any) -> Any:
        try:
            items = orjson.loads(super().to_internal_value(data))
        except orjson.JSONDecodeError:
            items = None
        if not isinstance(items, dict) or len(items) > MAX_KEY_COUNT or any("\0" in key for key in items):
            message = (
                f"The value must be a JSON object with at most {MAX_KEY_COUNT} keys, none containing NUL."
            )
            raise serializers.ValidationError(message)
        return {key: self.value_field.run_validation(value) for key, value in items.items()}


class EncodingField(serializers.CharField):
    """Accepts any of Python's aliases for one of ENCODINGS."""

    def to_internal_value(self, data: Any) -> str:
        names_by_codec = {codecs.lookup(name).name: name for name in ENCODINGS}
        try:
            return names_by_codec[codecs.lookup(super().to_internal_value(data)).name]
        except (LookupError, ValueError) as error:
            raise serializers.ValidationError(f"The value must be one of {', '.join(ENCODINGS)}.") from error


class ImportSerializer(CamelCaseSerializer):
    file = serializers.FileField(allow_empty_file=True)
    dry_run = serializers.BooleanField(default=False)
    date_order = serializers.ChoiceField(
        DateOrder.choices, default=DateOrder.DAY_FIRST, help_text="Applies if the file fits both orders."
    )
    sheet_name = serializers.CharField(required=False)
    encoding = EncodingField(
        default=DEFAULT_ENCODING,
        help_text=f"For text that has no byte order mark and is not UTF-8: {', '.join(ENCODINGS)}.",
    )
    has_header = serializers.BooleanField(allow_null=True, default=None, help_text="Detected by default.")
    column_mapping = JsonObjectField(
        help_text="A JSON object from field name to column index (from 0), header or null. "
        "A repeatable field also takes a list."
    )
    status_mapping = JsonObjectField(
        serializers.ChoiceField(StatusMeaning.choices),
        help_text="A JSON object from cell text to `usable` or `unusable`.",
    )
    site_mapping = JsonObjectField(
        RelatedIdField(Site, allow_null=True),
        help_text="A JSON object from cell text to a site id, or null for a location in the default site.",
    )
    skip_invalid_rows = serializers.BooleanField(
        default=False, help_text="Import the other rows, if `canSkipInvalidRows` is true."
    )
    site_id = RelatedIdField(Site, source="site", required=False)
    progress_id = serializers.UUIDField(required=False, help_text="A new UUID, for `GET /imports/progress`.")


class ImportProgressQuerySerializer(CamelCaseSerializer):
    progress_id = serializers.UUIDField()
