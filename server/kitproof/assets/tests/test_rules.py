from datetime import datetime
from uuid import uuid4

from kitproof.assets.booked_periods import IntendedLoan
from kitproof.assets.deadlines import Pass, compute_interval_end
from kitproof.assets.restrictions import AssetState, get_readiness, list_restrictions
from kitproof.assets.schedule_settings import ScheduleSettings
from tests.rule_cases import parametrize_rule_cases


def list_case_restrictions(case):
    asset = case["asset"]
    state = AssetState(
        asset["status"],
        asset["schedules"],
        asset["openIssues"],
        asset["oneOffAssignments"],
        is_missing="missingSince" in asset,
        certificates=asset.get("certificates", []),
    )
    return list_restrictions(state, at=datetime.fromisoformat(case["at"]))


@parametrize_rule_cases("restrictions")
def test_restriction_rule(case):
    restrictions = list_case_restrictions(case)

    assert [(restriction.code, restriction.level, restriction.ref_id) for restriction in restrictions] == [
        (expected["code"], expected["level"], expected.get("refId"))
        for expected in case["expectedRestrictions"]
    ]


@parametrize_rule_cases("restrictions")
def test_readiness_rule(case):
    assert get_readiness(list_case_restrictions(case)) == case["expectedReadiness"]


@parametrize_rule_cases("reservations")
def test_reservation_rule(case):
    state = AssetState("available", [], [], [], booked_periods=case["bookedPeriods"])
    intended_loan = IntendedLoan(datetime.fromisoformat(case["until"]), case["ownPeriods"])

    restrictions = list_restrictions(
        state, at=datetime.fromisoformat(case["at"]), intended_loan=intended_loan
    )

    assert any(restriction.code == "reserved" for restriction in restrictions) == case["expectedIsReserved"]


@parametrize_rule_cases("intervals")
def test_interval_rule(case):
    settings = ScheduleSettings(uuid4(), case["intervalCount"], case["intervalUnit"])

    end = compute_interval_end(settings, Pass(datetime.fromisoformat(case["start"])), case["timeZone"])

    assert end == datetime.fromisoformat(case["expectedEnd"])
