"""The Admin reviews most starter templates and later edits two of them."""

from collections.abc import Iterator
from functools import partial
from typing import Any
from uuid import uuid4

from demo.context import HISTORY_DAY_COUNT, Demo, Event
from kitproof.checklists.models import ITEM_DEFAULTS, Template
from kitproof.checklists.services import mark_template_reviewed, update_template

UNREVIEWED_NAMES = ["Pallet truck check", "Tower scaffold check"]
# Template name, days ago and label.
ADDED_ITEMS = [
    ("Power tool check", 55, "Side handle fitted and tight"),
    ("Lift truck check", 66, "Floor under the truck is dry"),
]
# Template name, days ago, item index and changed fields.
CHANGED_ITEMS = [
    ("Power tool check", 27, 6, {"label": "PAT label present and in date", "critical": True}),
]


def build_events(demo: Demo) -> Iterator[Event]:
    yield Event(demo.get_time(HISTORY_DAY_COUNT, 6), partial(review_templates, demo))
    for name, days_ago, label in ADDED_ITEMS:
        yield Event(demo.get_time(days_ago, 16), partial(append_item, demo, name, label))
    for name, days_ago, index, changes in CHANGED_ITEMS:
        yield Event(demo.get_time(days_ago, 16), partial(change_item, demo, name, index, changes))


def review_templates(demo: Demo) -> None:
    for template in Template.get_visible_rows(demo.admin).exclude(name__in=UNREVIEWED_NAMES):
        mark_template_reviewed(actor=demo.admin, template=template)


def append_item(demo: Demo, name: str, label: str) -> None:
    template = Template.get_visible_rows(demo.admin).get(name=name)
    item = {"id": str(uuid4()), "label": label, "type": "pass_fail", "critical": False, **ITEM_DEFAULTS}
    update_template(actor=demo.admin, template=template, items=[*template.items, item])


def change_item(demo: Demo, name: str, index: int, changes: dict[str, Any]) -> None:
    template = Template.get_visible_rows(demo.admin).get(name=name)
    items = list(template.items)
    items[index] = items[index] | changes
    update_template(actor=demo.admin, template=template, items=items)
