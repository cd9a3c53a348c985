"""Inspections when they fall due, a few of them late, and some failures with their repairs."""

from collections.abc import Iterator
from datetime import timedelta
from functools import partial
from typing import Any
from uuid import uuid4

from django.utils import timezone

from demo.catalogue import EQUIPMENT, EQUIPMENT_BY_TAG, Equipment
from demo.conditions import POOR_SCORE, build_condition, compute_worn_score
from demo.context import HISTORY_DAY_COUNT, Demo, Event, upload_picture
from demo.pictures.scenes import render_close_up, render_condition_photo
from kitproof.assets.restrictions import is_asset_blocked
from kitproof.checklists.models import Template
from kitproof.inspections.geofence import Position
from kitproof.issues.services import resolve_issue
from kitproof.workflows.inspections import submit_inspection
from kitproof.workflows.issues import report_issue

# Tag, days ago, index of the failed item, note, and the repair two days later if there is one.
FAILURES = [
    ("FL-003", 71, 2, "Oil dripping from the tilt ram", "Ram seal replaced and tested"),
    ("PT-044", 58, 2, "Cable sheath split near the plug", "New cable fitted and PAT tested"),
    ("LD-015", 44, 2, "Rear foot worn through", "Both rear feet replaced"),
    ("PT-035", 30, 2, "Battery casing cracked", "Battery replaced"),
    ("HN-102", 17, 3, "Leg buckle slips under load", "Buckle replaced by the manufacturer"),
    # Repaired after the last round of inspections, so its reinspection is still due.
    ("TW-003", 3, 1, "One castor brake does not hold", "Castor replaced"),
    # This item is not critical, so the asset stays in service with an open issue.
    ("LD-015", 2, 5, "Rating label is scratched off", None),
    ("PT-008", 1, 1, "Guard sticks open after a cut", None),
]
# Tag, days ago, severity, description, and the days ago and note of the repair if there is one.
MINOR_ISSUES = [
    ("PL-001", 63, "low", "Load rating label is peeling", (55, "New label fitted")),
    ("AP-002", 49, "medium", "Battery holds its charge for half a shift", (45, "Battery replaced")),
    ("FL-007", 23, "high", "Reversing alarm is very faint", (20, "Sounder replaced")),
    ("FL-002", 4, "medium", "Left work light flickers", None),
    ("PL-002", 9, "low", "Handle grip is torn", None),
]
OVERDUE_TAGS = ["FL-002", "LD-021"]
# Its inspection of two days ago is flagged DURATION_IMPLAUSIBLE.
FAST_INSPECTION_TAG = "PT-044"
READINGS_BY_UNIT = {"%": 85, "mm": 1010}
FINAL_METER_HOURS = 2140
DAILY_METER_HOURS = 5


def build_events(demo: Demo) -> Iterator[Event]:
    for days_ago in range(HISTORY_DAY_COUNT, 0, -1):
        for equipment in EQUIPMENT:
            if equipment.asset_tag not in OVERDUE_TAGS or days_ago > 9:
                at = demo.get_time(days_ago, demo.random.uniform(7, 8.5))
                yield Event(at, partial(inspect_if_due, demo, equipment))
    yield Event(
        demo.get_time(2, 15.4),
        partial(
            inspect_asset, demo, EQUIPMENT_BY_TAG[FAST_INSPECTION_TAG], {}, duration=timedelta(seconds=6)
        ),
    )
    for tag, days_ago, item_index, note, repair in FAILURES:
        yield Event(
            demo.get_time(days_ago, 10.7),
            partial(inspect_asset, demo, EQUIPMENT_BY_TAG[tag], {item_index: note}),
        )
        if repair:
            yield Event(demo.get_time(days_ago - 2, 14), partial(repair_asset, demo, tag, repair))
    for tag, days_ago, severity, description, minor_repair in MINOR_ISSUES:
        yield Event(
            demo.get_time(days_ago, 11), partial(report_minor_issue, demo, tag, severity, description)
        )
        if minor_repair:
            repair_days_ago, note = minor_repair
            yield Event(demo.get_time(repair_days_ago, 14), partial(repair_asset, demo, tag, note))


def inspect_if_due(demo: Demo, equipment: Equipment) -> None:
    asset = demo.get_asset(equipment.asset_tag)
    is_due = asset.next_due_at < timezone.now() + timedelta(hours=26)
    if is_due and not is_asset_blocked(asset, at=timezone.now()) and demo.random.random() < 0.7:
        inspect_asset(demo, equipment, {})


def build_passing_answer(item: dict[str, Any], upload_photo: partial[Any], reading: int) -> dict[str, Any]:
    number = reading if item["isMeter"] else READINGS_BY_UNIT.get(item["unit"])
    values = {"pass_fail": "pass", "number": number, "text": "Loading bay 2"}
    photo_keys = [str(upload_photo())] if item["type"] == "photo" else []
    return {"itemId": item["id"], "value": values.get(item["type"]), "note": "", "photoKeys": photo_keys}


def inspect_asset(
    demo: Demo,
    equipment: Equipment,
    failure_notes: dict[int, str],
    *,
    template_name: str | None = None,
    reading: int | None = None,
    duration: timedelta = timedelta(minutes=3),
) -> None:
    asset = demo.get_asset(equipment.asset_tag)
    template = (
        Template.get_visible_rows(demo.admin).get(name=template_name) if template_name else asset.template
    )
    reading = reading or FINAL_METER_HOURS - DAILY_METER_HOURS * (demo.now - timezone.now()).days
    inspector = demo.random.choice(demo.get_site_staff(equipment.town))
    upload_photo = partial(upload_picture, inspector, render_close_up(equipment), "evidence")
    answers = [build_passing_answer(item, upload_photo, reading) for item in template.items]
    for index, note in failure_notes.items():
        answers[index] |= {"value": "fail", "note": note, "photoKeys": [str(upload_photo())]}
    score = POOR_SCORE if failure_notes else compute_worn_score(demo, asset)
    is_off_site = demo.random.random() < 0.05
    submit_inspection(
        actor=inspector,
        client_id=uuid4(),
        asset=asset,
        template=template,
        template_version=template.version,
        answers=answers,
        position=Position(asset.site.lat + (0.03 if is_off_site else 0.0002), asset.site.lng, 9),
        location_reason="Checked at the customer's site" if is_off_site else "",
        photo_keys=[upload_picture(inspector, render_condition_photo(equipment), "evidence")],
        ai_condition=build_condition(asset, score),
        started_at=timezone.now() - duration,
        submitted_at=timezone.now(),
    )


def repair_asset(demo: Demo, asset_tag: str, note: str) -> None:
    issue = demo.get_asset(asset_tag).issues.get(resolved_at=None)
    resolve_issue(actor=demo.supervisor, issue=issue, note=note)


def report_minor_issue(demo: Demo, asset_tag: str, severity: str, description: str) -> None:
    reporter = demo.get_site_staff(EQUIPMENT_BY_TAG[asset_tag].town)[0]
    asset = demo.get_asset(asset_tag)
    report_issue(actor=reporter, client_id=uuid4(), asset=asset, severity=severity, description=description)
