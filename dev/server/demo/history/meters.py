"""One forklift gets a shift, a weekly and a 500-hour schedule. Another has a mistyped meter reading."""

from collections.abc import Iterator
from functools import partial

from demo.catalogue import EQUIPMENT_BY_TAG
from demo.context import Demo, Event
from demo.history.inspections import inspect_asset
from kitproof.assets.models import IntervalUnit
from kitproof.assets.schedule_settings import ScheduleSettings
from kitproof.checklists.models import Template
from kitproof.workflows.schedules import replace_schedules
from kitproof.writes.transaction import begin_write

SCHEDULED_TAG = "FL-003"
WEEKLY_TEMPLATE_NAME = "Weekly plant inspection"
SERVICE_TEMPLATE_NAME = "Plant service"


def build_events(demo: Demo) -> Iterator[Event]:
    inspect_forklift = partial(inspect_asset, demo, EQUIPMENT_BY_TAG[SCHEDULED_TAG], {})
    yield Event(demo.get_time(60, 13), partial(inspect_forklift, template_name=SERVICE_TEMPLATE_NAME))
    yield Event(demo.get_time(3, 13), partial(inspect_forklift, template_name=WEEKLY_TEMPLATE_NAME))
    yield Event(demo.get_time(1, 15), partial(schedule_forklift, demo))
    yield Event(
        demo.get_time(1, 13), partial(inspect_asset, demo, EQUIPMENT_BY_TAG["FL-007"], {}, reading=214)
    )


def schedule_forklift(demo: Demo) -> None:
    template_ids = dict(Template.get_visible_rows(demo.admin).values_list("name", "id"))
    with begin_write(demo.supervisor) as write:
        asset = demo.get_asset(SCHEDULED_TAG)
        settings_list = [
            ScheduleSettings(asset.template_id, 1, IntervalUnit.SHIFT, is_use_based=True),
            ScheduleSettings(template_ids[WEEKLY_TEMPLATE_NAME], 7),
            ScheduleSettings(template_ids[SERVICE_TEMPLATE_NAME], 500, IntervalUnit.METER),
        ]
        replace_schedules(write, {asset: settings_list})
