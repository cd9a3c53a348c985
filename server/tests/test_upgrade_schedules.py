"""An upgraded asset is never greener than its stored history. Each asset tag names that history."""

import pytest
from django.utils import timezone

from kitproof.assets.models import Asset
from kitproof.assets.schedules import summarise_schedule
from kitproof.assets.status import AssetFacts, derive_asset_values
from kitproof.assets.tests.queries import list_restriction_codes
from kitproof.assignments.models import OPEN_STATUSES, Assignment
from kitproof.inspections.models import Inspection
from kitproof.issues.models import Issue
from tests import releases

pytestmark = pytest.mark.django_db

EXPECTED_CODES_BY_TAG = {
    "IN-DATE": [],
    "IN-DATE-ACROSS-CLOCK-CHANGE": [],
    "OVERDUE": ["inspection_overdue"],
    "NEVER-CHECKED": ["never_inspected"],
    "NEVER-CHECKED-OVERDUE": ["never_inspected", "inspection_overdue"],
    "OTHER-TEMPLATE-ONLY": ["never_inspected", "inspection_overdue"],
    "TEMPLATE-CHANGED": ["never_inspected"],
    "INTERVAL-CHANGED": [],
    "IMPORTED-IN-DATE": [],
    "IMPORTED-OVERDUE": ["inspection_overdue"],
    "IMPORTED-OTHER-TEMPLATE": [],
    "RESCHEDULED": [],
    "RESCHEDULED-AFTER-LAPSE": ["inspection_overdue"],
    "RESCHEDULED-NEVER-CHECKED": ["never_inspected"],
    "ALL-NA": ["never_inspected"],
    "ALL-NA-AFTER-PASS": [],
    "CRITICAL-NA": ["never_inspected"],
    "BLOCKED": ["blocking_issue"],
    "REPAIRED": ["inspection_overdue", "reinspection_due"],
    "REPAIRED-OTHER-TEMPLATE": ["inspection_overdue", "reinspection_due"],
    "REPAIRED-RECHECKED": [],
    "ONE-OFF-OPEN": [],
    "ONE-OFF-OVERDUE": ["inspection_overdue"],
}


@pytest.fixture(autouse=True)
def move_to_dump_time(time_machine):
    time_machine.move_to(releases.DUMPED_AT)


@pytest.mark.parametrize("release", ["1.1.0"], indirect=True)
class TestNamedHistories:
    @pytest.mark.parametrize(("asset_tag", "expected_codes"), EXPECTED_CODES_BY_TAG.items())
    def test_restrictions_follow_the_history(self, release, asset_tag, expected_codes):
        assert list_restriction_codes(Asset.unscoped.get(asset_tag=asset_tag)) == expected_codes

    def test_inspection_of_nothing_loses_the_day_that_it_added(self, release):
        asset = Asset.unscoped.get(asset_tag="ALL-NA-AFTER-PASS")

        assert asset.next_due_at.date().isoformat() == "2027-01-11"


@pytest.mark.parametrize("release", releases.VERSIONS, indirect=True)
class TestEveryRelease:
    def test_derived_columns_are_what_the_services_would_store(self, release):
        for asset in Asset.unscoped.all():
            facts = AssetFacts(schedule_summaries=[summarise_schedule(asset.schedules.get())])
            expected_values = derive_asset_values(asset, facts, now=timezone.now())

            assert {name: getattr(asset, name) for name in expected_values} == expected_values

    def test_every_open_recurring_assignment_follows_its_schedule(self, release):
        assignments = Assignment.unscoped.filter(is_recurring=True, status__in=OPEN_STATUSES)

        assert set(assignments.values_list("schedule_id", "due_at")) == set(
            assignments.values_list("asset__schedules__id", "asset__schedules__next_due_at")
        )

    def test_every_inspection_summary_has_its_condition_score(self, release):
        summaries = Asset.unscoped.filter(last_check__isnull=False).values_list("last_check", flat=True)
        inspections = [Inspection.unscoped.get(pk=summary["inspectionId"]) for summary in summaries]

        assert [summary["conditionScore"] for summary in summaries] == [
            inspection.ai_condition["score"] for inspection in inspections
        ]

    def test_every_blocking_inspection_names_its_issue(self, release):
        links = Inspection.unscoped.exclude(blocking_issue_id=None).values_list("id", "blocking_issue_id")

        assert set(links) == set(Issue.unscoped.exclude(inspection=None).values_list("inspection_id", "id"))
