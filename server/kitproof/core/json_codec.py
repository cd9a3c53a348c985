from typing import Any

import orjson
from django.contrib.postgres.fields import ArrayField
from django.db.models import Field


def encode_json(value: Any) -> bytes:
    return orjson.dumps(value, option=orjson.OPT_UTC_Z)


def parse_json_value(field: Field, value: Any) -> Any:
    if isinstance(field, ArrayField):
        return [field.base_field.to_python(item) for item in value]
    return field.to_python(value)
