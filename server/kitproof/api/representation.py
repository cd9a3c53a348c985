"""Serializer bases that give DRF's output with less work for each request and each row."""

from collections.abc import Callable
from copy import copy, deepcopy
from datetime import UTC
from functools import cached_property
from operator import attrgetter
from typing import Any

from rest_framework import serializers

Converter = Callable[[Any], Any]

unbound_fields_by_class: dict[type, dict[str, serializers.Field]] = {}


class AttributeSerializer(serializers.Serializer):
    """For an object that has every field's `source` as an attribute. DRF also tries keys and methods."""

    def to_representation(self, instance: Any) -> dict[str, Any]:
        return {
            name: None if (value := read_value(instance)) is None else convert_value(value)
            for name, read_value, convert_value in self._field_readers
        }

    @cached_property
    def _field_readers(self) -> list[tuple[str, Converter, Converter]]:
        readers: list[tuple[str, Converter, Converter]] = []
        for field in self._readable_fields:
            if isinstance(field, serializers.DateTimeField):
                field.timezone = UTC  # Otherwise DRF looks up the active time zone for each value.
            read_value = field.get_attribute if field.source == "*" else attrgetter(str(field.source))
            readers.append((str(field.field_name), read_value, field.to_representation))
        return readers


class CachedFieldsSerializer(serializers.ModelSerializer):
    """Inspects the model once for each class, where `ModelSerializer` does so for each instance."""

    def get_fields(self) -> dict[str, serializers.Field]:
        if type(self) not in unbound_fields_by_class:
            unbound_fields_by_class[type(self)] = super().get_fields()
        # A nested serializer's own fields must be bound to the copy, through which they read the context.
        return {
            name: deepcopy(field) if isinstance(field, serializers.BaseSerializer) else copy(field)
            for name, field in unbound_fields_by_class[type(self)].items()
        }
