from datetime import UTC, datetime, timedelta
from uuid import UUID

import orjson
from django.db import models
from rest_framework.serializers import Serializer

from kitproof.assets.models import Asset
from kitproof.assets.serializers import AssetSerializer
from kitproof.core.json_codec import encode_json


def build_distinct_value(field, index):
    values_by_class = {
        models.UUIDField | models.ForeignKey: UUID(int=index),
        models.DateTimeField: datetime(2030, 1, 1, tzinfo=UTC) + timedelta(seconds=index / 4),
        models.CharField | models.TextField | models.GeneratedField: field.name,
        models.IntegerField | models.FloatField: index,
        models.BooleanField: True,
    }
    values = (value for field_class, value in values_by_class.items() if isinstance(field, field_class))
    return next(values, [str(UUID(int=index))])


def test_representation_equals_the_output_of_the_declared_fields(monkeypatch):
    monkeypatch.setattr("kitproof.assets.representation.list_asset_restrictions", lambda asset, at: [])
    fields = enumerate(Asset._meta.concrete_fields)
    asset = Asset(**{field.attname: build_distinct_value(field, index) for index, field in fields})
    asset.readiness = "ready"
    expected = Serializer.to_representation(AssetSerializer(), asset)

    representation = AssetSerializer(asset).data

    assert orjson.loads(encode_json(representation)) == expected
