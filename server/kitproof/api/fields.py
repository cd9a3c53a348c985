"""Serializer fields for request input."""

import math
from datetime import datetime
from typing import Any

from rest_framework import serializers

from kitproof.core.limits import MAX_INSTANT, MAX_PHOTO_COUNT, MAX_TEXT_LENGTH, MIN_INSTANT
from kitproof.core.models import TenantEntity

MAX_REPLACED_CLIENT_ID_COUNT = 50


class RelatedIdField(serializers.UUIDField):
    """Resolves an id to a row of `model` in the requesting user's organisation.

    Declare it as `site_id = RelatedIdField(Site, source="site")`.
    """

    default_error_messages = {"does_not_exist": "No {entity_name} has the id {row_id}."}

    def __init__(self, model: type[TenantEntity], **kwargs: Any) -> None:
        self.model = model
        super().__init__(**kwargs)

    def to_internal_value(self, data: Any) -> Any:
        row_id = super().to_internal_value(data)
        rows = self.model.get_organisation_rows(self.context["request"].user.organisation_id)
        return rows.filter(pk=row_id).first() or self.fail(
            "does_not_exist", entity_name=self.model.entity_name, row_id=row_id
        )


class OptionalLinkField(RelatedIdField):
    """A link without which a field record is still valid. With `recordedOffline`, an unknown id is null.

    A device replays its records after a database restore, which may have removed the linked row.
    """

    def __init__(self, model: type[TenantEntity], **kwargs: Any) -> None:
        super().__init__(model, allow_null=True, default=None, **kwargs)

    def to_internal_value(self, data: Any) -> Any:
        try:
            return super().to_internal_value(data)
        except serializers.ValidationError as error:
            is_recorded_offline = self.context["request"].data.get("recordedOffline") is True
            if is_recorded_offline and error.get_codes() == ["does_not_exist"]:
                return None
            raise


class InstantField(serializers.DateTimeField):
    """A date and time within a range where date arithmetic cannot overflow."""

    def to_internal_value(self, value: Any) -> datetime:
        instant = super().to_internal_value(value)
        if not MIN_INSTANT <= instant < MAX_INSTANT:
            message = f"The year must be from {MIN_INSTANT.year} to {MAX_INSTANT.year - 1}."
            raise serializers.ValidationError(message)
        return instant


class FiniteFloatField(serializers.FloatField):
    def to_internal_value(self, data: Any) -> float:
        number = super().to_internal_value(data)
        if not math.isfinite(number):
            self.fail("invalid")
        return number


class OptionalTextField(serializers.CharField):
    """Free text where an absent, null or blank value all mean the empty string."""

    def __init__(self, max_length: int = MAX_TEXT_LENGTH, **kwargs: Any) -> None:
        super().__init__(max_length=max_length, allow_blank=True, allow_null=True, default="", **kwargs)

    def run_validation(self, data: Any = serializers.empty) -> str:
        return super().run_validation(data) or ""


class IdListField(serializers.ListField):
    """A repeated id counts once."""

    def __init__(self, max_length: int, **kwargs: Any) -> None:
        super().__init__(child=serializers.UUIDField(), max_length=max_length, **kwargs)

    def to_internal_value(self, data: Any) -> list[Any]:
        return list(dict.fromkeys(super().to_internal_value(data)))


class ReplacedClientIdsField(IdListField):
    """For a record that cannot be edited, and whose form was corrected after a lost response."""

    def __init__(self) -> None:
        super().__init__(
            MAX_REPLACED_CLIENT_ID_COUNT,
            required=False,
            help_text="The `clientId`s of earlier attempts. What they stored is withdrawn or corrected.",
        )


class ExpectedListsField(serializers.DictField):
    def __init__(self) -> None:
        super().__init__(
            child=serializers.ListField(),
            required=False,
            help_text="Lists as the client last read them, by field name, with `memberIds` sorted. "
            "One that has changed since gives 409 `list_stale`.",
        )


class MediaKeysField(IdListField):
    def __init__(self, max_length: int = MAX_PHOTO_COUNT, **kwargs: Any) -> None:
        super().__init__(max_length, **kwargs)


class ReplacedListField(serializers.ListField):
    """A list that a PATCH replaces whole, so each item still needs its required fields and defaults."""

    def to_internal_value(self, data: Any) -> Any:
        # The bound `child` serializer inherits `partial` from the root serializer. An unbound one does not.
        item_class: Any = type(self.child)
        self.child = item_class(context=self.context)
        return super().to_internal_value(data)
