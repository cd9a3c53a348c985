"""Variants of a valid request in which one field that the OpenAPI schema declares has an extreme value."""

from base64 import b64encode
from dataclasses import replace
from functools import reduce

from django.core.files.uploadedfile import SimpleUploadedFile

from kitproof.core.limits import MAX_JSON_DEPTH

NESTED_LIST = reduce(lambda value, _: [value], range(MAX_JSON_DEPTH - 8), [])
COMMON_VALUES = [None, True, "a\x00b", NESTED_LIST, {"a\x00": "\x00"}]
NUMBERS = ["NaN", "-Infinity", "9" * 400, -1, 0, 2**31, 2**63, 1.7e308]
VALUES_BY_FORMAT_OR_TYPE = {
    "string": ["", "x" * 10_000, "%s {0} <b>'\"\\\r\n\x0b\u202e😀", 1e308],
    "integer": NUMBERS,
    "number": NUMBERS,
    "array": [[]],
    "uuid": ["00000000-0000-4000-8000-000000000000", 2**63],
    "date": ["0001-01-01", "9999-12-31", "99999-01-01"],
    "date-time": [
        "0001-01-01T00:00:00+23:59",
        "1970-01-01T00:00:00Z",
        "2199-12-31T23:59:59Z",
        "9999-12-31T23:59:59Z",
        "9999-12-31T23:59:59-23:59",
    ],
}
CURSORS = [b64encode(b"p=" + position).decode() for position in (b"x", b"%00", b"2027-01-01T00:00-23:59")]
FILE_CONTENTS = [b"", b"\x00" * 64, b"\xff\xd8\xff\xe0", b"PK\x03\x04"]


def resolve_schema(schema, components):
    if "$ref" in schema:
        return resolve_schema(components[schema["$ref"].rsplit("/", 1)[1]], components)
    return resolve_schema(schema["allOf"][0], components) if "allOf" in schema else schema


def list_extreme_values(schema):
    if "type" not in schema:
        return COMMON_VALUES + NUMBERS + VALUES_BY_FORMAT_OR_TYPE["string"]
    type_values = VALUES_BY_FORMAT_OR_TYPE.get(schema["type"], [])
    return COMMON_VALUES + VALUES_BY_FORMAT_OR_TYPE.get(schema.get("format"), type_values)


def list_form_values(schema):
    if schema.get("items", schema).get("format") == "binary":
        return [SimpleUploadedFile("file.csv", content) for content in FILE_CONTENTS]
    return [str(value) for value in list_extreme_values(schema) if isinstance(value, str | int | float)]


def generate_json_variants(value, schema, components):
    schema = resolve_schema(schema, components)
    yield from list_extreme_values(schema)
    for name, property_schema in schema.get("properties", {}).items():
        for variant in generate_json_variants((value or {}).get(name), property_schema, components):
            yield (value or {}) | {name: variant}
    if "items" in schema:
        first_item, *other_items = value or [None]
        yield [first_item, first_item, *other_items]
        for variant in generate_json_variants(first_item, schema["items"], components):
            yield [variant, *other_items]


def generate_call_variants(call, definition, components):
    """`definition` is the operation's entry in openapi.yaml."""
    for parameter in definition.get("parameters", []):
        name = parameter["name"]
        if parameter["in"] == "path":
            for value in ["%00", "9" * 30, *VALUES_BY_FORMAT_OR_TYPE["uuid"]]:
                yield replace(call, path_parameters=call.path_parameters | {name: value})
        else:
            for value in list_form_values(parameter["schema"]) + (CURSORS if name == "cursor" else []):
                yield replace(call, query=(call.query or {}) | {name: value})
    content = definition.get("requestBody", {}).get("content", {})
    if call.body_format == "multipart":
        form_schema = resolve_schema(content["multipart/form-data"]["schema"], components)
        for name, property_schema in form_schema["properties"].items():
            for value in list_form_values(property_schema):
                yield replace(call, body=call.body | {name: value})
    elif content:
        for body in generate_json_variants(call.body, content["application/json"]["schema"], components):
            yield replace(call, body=body)
