from typing import Any

from kitproof.api.fields import ReplacedListField
from kitproof.assets.schedule_serializers import ScheduleSettingsSerializer
from kitproof.assets.schedule_settings import MAX_SCHEDULE_COUNT, ScheduleSettings


class ScheduleListField(ReplacedListField):
    """An optional list of schedules, primary first. Its value is a list of `ScheduleSettings`."""

    def __init__(self, *, help_text: str, allow_empty: bool) -> None:
        super().__init__(
            child=ScheduleSettingsSerializer(),
            max_length=MAX_SCHEDULE_COUNT,
            required=False,
            allow_empty=allow_empty,
            help_text=help_text,
        )

    def to_internal_value(self, data: Any) -> list[ScheduleSettings]:
        return list(dict.fromkeys(ScheduleSettings(**values) for values in super().to_internal_value(data)))
