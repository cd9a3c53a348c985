from pathlib import Path

from django import urls
from drf_spectacular.generators import SchemaGenerator
from rest_framework.generics import RetrieveAPIView

from kitproof.sync.cursors import PAYLOAD_VERSION
from kitproof.sync.registry import get_replicated_entities
from kitproof.sync.tests.pulling import get_current_cursor

FIELDS_PATH = Path(__file__).with_name(f"payload_version_{PAYLOAD_VERSION}.txt")


def list_field_paths(path, schema, components):
    """Return `path` and the path of each field that is nested in the OpenAPI `schema`."""
    if "$ref" in schema:
        return list_field_paths(path, components[schema["$ref"].split("/")[-1]], components)
    paths = {path}
    for name, field_schema in schema.get("properties", {}).items():
        paths |= list_field_paths(f"{path}.{name}", field_schema, components)
    for part in [*schema.get("allOf", []), *schema.get("oneOf", [])]:
        paths |= list_field_paths(path, part, components)
    if "items" in schema:
        paths |= list_field_paths(path, schema["items"], components)
    return paths


def generate_components():
    """Describe each replicated serializer through a view of its own, since not all have an endpoint."""
    patterns = [
        urls.path(name, RetrieveAPIView.as_view(serializer_class=entity.serializer_class))
        for name, entity in get_replicated_entities().items()
    ]
    return SchemaGenerator(patterns=patterns).get_schema(public=True)["components"]["schemas"]


def list_replicated_fields():
    components = generate_components()
    paths = set()
    for name, entity in get_replicated_entities().items():
        component_name = entity.serializer_class.__name__.removesuffix("Serializer")
        paths |= list_field_paths(name, components[component_name], components)
    return paths


def test_replicated_fields_are_those_of_the_payload_version():
    assert list_replicated_fields() == set(FIELDS_PATH.read_text().split()), (
        f"Increment PAYLOAD_VERSION, then rename {FIELDS_PATH.name} to match and update its fields."
    )


def test_new_payload_version_forces_full_pull(tenant, monkeypatch):
    cursor = get_current_cursor(tenant.staff_client)

    monkeypatch.setattr("kitproof.sync.scopes.PAYLOAD_VERSION", PAYLOAD_VERSION + 1)

    assert tenant.staff_client.get("/sync", {"cursor": cursor}).json()["fullPullRowCount"] is not None
