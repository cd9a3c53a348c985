from datetime import datetime

from kitproof.assets.restrictions import AssetState, get_readiness, list_restrictions
from kitproof.assets.user_state import UserState
from tests.rule_cases import parametrize_rule_cases


def list_case_restrictions(case):
    user = case["user"]
    return list_restrictions(
        AssetState("available", [], [], []),
        at=datetime.fromisoformat(case["at"]),
        until=datetime.fromisoformat(case["until"]) if "until" in case else None,
        user=UserState(user["requiredTypeIds"], user["qualifications"], user["timeZone"]),
    )


@parametrize_rule_cases("userRestrictions")
def test_user_restriction_rule(case):
    assert [(row.code, row.level, row.ref_id) for row in list_case_restrictions(case)] == [
        (expected["code"], expected["level"], expected.get("refId"))
        for expected in case["expectedRestrictions"]
    ]


@parametrize_rule_cases("userRestrictions")
def test_user_restriction_changes_no_readiness(case):
    assert get_readiness(list_case_restrictions(case)) == "ready"
