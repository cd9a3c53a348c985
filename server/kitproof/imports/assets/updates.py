"""Plans the changes to a stored asset. A blank cell keeps the stored value.

An import never resolves an issue, removes a requirement, replaces an inspection or postpones an overdue one.
"""

from dataclasses import replace
from datetime import datetime
from typing import Any

from kitproof.assets import deadlines
from kitproof.assets.models import Asset, AssetStatus, Category, DueReason, IntervalUnit
from kitproof.assets.restrictions import is_asset_blocked
from kitproof.assets.schedule_settings import ScheduleSettings, list_schedule_settings
from kitproof.certificates.models import Certificate
from kitproof.core.naming import build_name_key
from kitproof.documents.formatting import describe_count
from kitproof.imports.assets import fields, planned_assets
from kitproof.imports.assets.certificate_columns import get_required_type_ids
from kitproof.imports.assets.intervals import Interval
from kitproof.imports.assets.matches import Match
from kitproof.imports.assets.planned_assets import PlannedAsset, PlanningContext
from kitproof.imports.assets.rows import AssetRow, choose_name_field
from kitproof.imports.assets.statuses import has_blocking_issue, list_statuses
from kitproof.imports.csv_files import remove_text_marker
from kitproof.imports.fields import Field
from kitproof.imports.plans import Action, Difference, UnappliedReason
from kitproof.imports.rows import normalise_text

TEXT_FIELDS_BY_ATTRIBUTE = {
    "make": fields.MAKE,
    "model": fields.MODEL,
    "serial": fields.SERIAL,
    "location": fields.LOCATION,
}


def plan_stored_asset(item: AssetRow, match: Match, context: PlanningContext) -> PlannedAsset:
    resolve_stored_names(item, match.asset)
    planned = AssetUpdate(item, match.asset, context).build_plan()
    if match.is_identified and not match.asset.archived_at:
        return planned
    if planned.opens_blocking_issue:
        item.row.add_problem(choose_name_field(item.row), "faulty_asset_unidentified")
    reason = UnappliedReason.ASSET_ARCHIVED if match.asset.archived_at else UnappliedReason.ASSET_UNIDENTIFIED
    differences = [replace(difference, unapplied_reason=reason) for difference in planned.differences]
    return PlannedAsset(item.row, Action.KEEP, match.asset, differences=differences, item=item)


def resolve_stored_names(item: AssetRow, asset: Asset) -> None:
    """The name of the asset's own site or template means that one, even if it is archived or not unique."""
    row = item.row
    if build_name_key(row.get_text(fields.SITE)) == build_name_key(asset.site.name):
        item.site, item.location = asset.site, row.get_text(fields.LOCATION)
    if build_name_key(row.get_text(fields.TEMPLATE)) == build_name_key(asset.template.name):
        item.template = asset.template
        row.remove_problems(fields.TEMPLATE)


def is_same_text(cell: str, stored_text: str) -> bool:
    """True if `cell` is what the importer reads from a file that holds `stored_text`."""
    text = normalise_text(stored_text)
    return cell in (text, remove_text_marker(text))


def keeps_requirements(category: Category | None, stored: Category | None) -> bool:
    category, stored = category or Category(), stored or Category()
    # Any one qualification type suffices, so an additional type weakens the requirement.
    accepted_ids, stored_ids = set(category.qualification_type_ids), set(stored.qualification_type_ids)
    if stored_ids and not (accepted_ids and accepted_ids <= stored_ids):
        return False
    return get_required_type_ids(stored) <= get_required_type_ids(category)


class AssetUpdate:
    """Collects the changes that one row makes, and the differences that the preview shows."""

    def __init__(self, item: AssetRow, asset: Asset, context: PlanningContext) -> None:
        self.item = item
        self.asset = asset
        self.context = context
        self.now = context.now
        self.time_zone = (item.site or asset.site).time_zone
        self.changes: dict[str, Any] = {}
        self.differences: list[Difference] = []

    def build_plan(self) -> PlannedAsset:
        self._plan_texts()
        self._plan_category()
        self._plan_site()
        self._plan_lists()
        self._plan_status()
        stored_settings = list_schedule_settings(self.asset)[0]
        settings = self._plan_settings(stored_settings)
        self._plan_last_inspection()
        due_at = self._plan_due_time(settings)
        certificates = self._plan_certificates()
        is_changed = any(difference.unapplied_reason is None for difference in self.differences)
        return PlannedAsset(
            self.item.row,
            Action.UPDATE if is_changed else Action.KEEP,
            self.asset,
            self.changes,
            self.differences,
            item=self.item,
            schedules=[replace(settings, imported_due_at=due_at)]
            if due_at or settings != stored_settings
            else [],
            certificates=certificates,
            opens_blocking_issue="status" in self.changes,
        )

    def _add_difference(
        self, field: Field, old_text: str, new_text: str, reason: UnappliedReason | None = None
    ) -> None:
        self.differences.append(Difference(self.item.row.get_header(field), old_text, new_text, reason))

    def _format_date(self, instant: datetime | None) -> str:
        return planned_assets.format_local_date(instant, self.time_zone)

    def _plan_texts(self) -> None:
        fields_by_attribute = dict(TEXT_FIELDS_BY_ATTRIBUTE)
        # A model that stands in for a blank name does not replace the stored name.
        if self.item.row.get_text(fields.NAME):
            fields_by_attribute["name"] = fields.NAME
        if self.item.asset_tag.upper() != self.asset.asset_tag.upper():
            fields_by_attribute["asset_tag"] = fields.TAG
        for attribute, field in fields_by_attribute.items():
            old_text, new_text = getattr(self.asset, attribute), getattr(self.item, attribute)
            if new_text and not is_same_text(new_text, old_text):
                self.changes[attribute] = new_text
                self._add_difference(field, old_text, new_text)

    def _plan_category(self) -> None:
        item, asset = self.item, self.asset
        if item.category_name in ("", asset.category_name):
            return
        is_applied = keeps_requirements(item.category, asset.category)
        if is_applied:
            self.changes["category_name"] = item.category_name
        reason = None if is_applied else UnappliedReason.REQUIREMENT_REMOVED
        self._add_difference(fields.CATEGORY, asset.category_name, item.category_name, reason)

    def _plan_site(self) -> None:
        item, asset = self.item, self.asset
        if item.site and item.site != asset.site:
            # The stored location is within the old site.
            self.changes |= {"site": item.site, "location": item.location}
            self._add_difference(fields.SITE, asset.site.name, item.site.name)
            if asset.location and not item.location:
                self._add_difference(fields.LOCATION, asset.location, "")

    def _plan_lists(self) -> None:
        """Barcodes and custom fields that the row lacks are kept."""
        barcodes = self.asset.barcodes + [
            barcode
            for barcode in self.item.barcodes
            if not any(is_same_text(barcode, stored) for stored in self.asset.barcodes)
        ]
        if barcodes != self.asset.barcodes:
            self.changes["barcodes"] = barcodes
            self._add_difference(fields.BARCODE, ", ".join(self.asset.barcodes), ", ".join(barcodes))
        fields_by_key = {build_name_key(field["label"]): field for field in self.asset.custom_fields}
        for field in self.item.custom_fields:
            key = build_name_key(field["label"])
            stored_field = fields_by_key.get(key, field | {"value": ""})
            if not is_same_text(field["value"], stored_field["value"]):
                fields_by_key[key] = stored_field | {"value": field["value"]}
                self.differences.append(Difference(field["label"], stored_field["value"], field["value"]))
        custom_fields = list(fields_by_key.values())
        if custom_fields != self.asset.custom_fields:
            self.changes["custom_fields"] = custom_fields
        planned_assets.validate_list_lengths(self.item.row, barcodes, custom_fields)

    def _plan_status(self) -> None:
        asset, status = self.asset, self.item.blocking_status
        old_text = AssetStatus(asset.get_status(self.now).status).label.capitalize()
        if self.context.imported_blocks.is_new_block(asset, status, self.item.last_inspection_date):
            self.changes |= {"status": AssetStatus.OUT_OF_SERVICE, "has_history": True}
            self._add_difference(fields.STATUS, old_text, status)
        elif status and not is_asset_blocked(asset, at=self.now):
            self._add_difference(fields.STATUS, old_text, status, UnappliedReason.ISSUE_RESOLVED)
        elif not status and has_blocking_issue(asset) and (usable_statuses := list_statuses(self.item.row)):
            self._add_difference(fields.STATUS, old_text, usable_statuses[0], UnappliedReason.ISSUE_OPEN)

    def _plan_certificates(self) -> list[Certificate]:
        planner, certificates = self.context.certificate_planner, []
        for dates in self.item.certificates:
            if difference := planner.find_difference(self.item, self.asset, dates):
                self.differences.append(difference)
                if difference.unapplied_reason is None:
                    certificates.append(planner.build_certificate(self.item, self.asset, dates))
        return certificates

    def _plan_settings(self, stored: ScheduleSettings) -> ScheduleSettings:
        template, interval = self.item.template, self.item.interval
        stored_interval = Interval(stored.interval_count, stored.interval_unit)
        # `interval_days` only approximates months and shifts, so an equal count of days keeps the unit.
        if interval in (stored_interval, Interval(self.asset.interval_days, IntervalUnit.DAY)):
            interval = None
        settings = planned_assets.override_settings(stored, template, interval)
        if interval:
            self.changes["interval_days"] = planned_assets.get_interval_days(settings)
            self._add_difference(fields.INTERVAL, describe_count(*stored_interval), describe_count(*interval))
        if template and template.id != stored.template_id:
            self.changes["template_id"] = template.id
            self._add_difference(fields.TEMPLATE, self.asset.template.name, template.name)
        return settings

    def _plan_last_inspection(self) -> None:
        asset = self.asset
        inspected_at = planned_assets.get_last_inspection_time(self.item, self.time_zone, self.now)
        old_text, new_text = self._format_date(asset.last_check_at), self._format_date(inspected_at)
        # An exported register has the last pass of the primary schedule.
        last_pass = asset.schedule_summaries[0]["lastPassedAt"]
        known_times = [asset.imported_check_at, datetime.fromisoformat(last_pass) if last_pass else None]
        if inspected_at is None or new_text in (old_text, *map(self._format_date, known_times)):
            return
        if asset.last_check_at is None:
            is_applied = not asset.has_history and asset.next_due_at >= self.now
        else:
            is_applied = asset.last_check_at == asset.imported_check_at and inspected_at < asset.last_check_at
        if is_applied:
            self.changes |= {"last_check_at": inspected_at, "imported_check_at": inspected_at}
        reason = None if is_applied else UnappliedReason.INSPECTION_REQUIRED
        self._add_difference(fields.LAST_INSPECTION, old_text, new_text, reason)

    def _plan_due_time(self, settings: ScheduleSettings) -> datetime | None:
        """Return the row's due time if it changes the deadline that the other cells leave."""
        due_at = planned_assets.get_due_time(self.item, self.time_zone)
        if due_at is None:
            return None
        deadline = self._predict_deadline(settings)
        old_text, new_text = self._format_date(deadline.next_due_at), self._format_date(due_at)
        # An exported register has the earliest due date of any schedule.
        other_due_times = [summary["nextDueAt"] for summary in self.asset.schedule_summaries[1:]]
        other_texts = [self._format_date(datetime.fromisoformat(time)) for time in other_due_times if time]
        if new_text in (old_text, *other_texts):
            return None
        is_overdue = deadline.next_due_at is not None and deadline.next_due_at < self.now
        if is_overdue or deadlines.apply_imported_due_time(deadline, due_at) == deadline:
            is_in_date = not is_overdue and deadline.due_reason in deadlines.IN_DATE_REASONS
            reason = UnappliedReason.DUE_DATE_LATER if is_in_date else UnappliedReason.INSPECTION_REQUIRED
            self._add_difference(fields.NEXT_DUE, old_text, new_text, reason)
            return None
        self._add_difference(fields.NEXT_DUE, old_text, new_text)
        return due_at

    def _predict_deadline(self, settings: ScheduleSettings) -> deadlines.Deadline:
        summary = self.asset.schedule_summaries[0]
        due_at = datetime.fromisoformat(summary["nextDueAt"] or "")
        passed_at = self.changes.get("imported_check_at")
        follows_interval = summary["dueReason"] == DueReason.INTERVAL and due_at >= self.now
        if passed_at is None and "interval_days" in self.changes and follows_interval:
            passed_at = datetime.fromisoformat(summary["lastPassedAt"] or "")
        if passed_at is None:
            return deadlines.Deadline(due_at, summary["dueReason"])
        return deadlines.compute_first_deadline(self.asset, settings, deadlines.Pass(passed_at), now=self.now)
