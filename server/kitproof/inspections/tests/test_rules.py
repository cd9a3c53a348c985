from kitproof.accounts.models import Site
from kitproof.inspections.geofence import Position, compute_distance_m, is_location_verified
from kitproof.inspections.results import AnsweredItem, compute_result
from tests.rule_cases import parametrize_rule_cases


def build_site(case):
    return Site(lat=case["site"]["lat"], lng=case["site"]["lng"], radius_m=case["site"]["radiusM"])


def build_position(case):
    return Position(*(case["position"][key] for key in ("lat", "lng", "accuracyM", "isMocked")))


def build_answered_item(case):
    return AnsweredItem(case["item"], {"value": case["value"]})


@parametrize_rule_cases("geofence")
def test_distance_rule(case):
    assert round(compute_distance_m(build_position(case), build_site(case))) == case["expectedDistanceM"]


@parametrize_rule_cases("geofence")
def test_geofence_rule(case):
    assert is_location_verified(build_position(case), build_site(case)) == case["expectedVerified"]


@parametrize_rule_cases("result")
def test_item_failure_rule(case):
    assert build_answered_item(case).is_failed == case["expectedItemFailed"]


@parametrize_rule_cases("result")
def test_result_rule(case):
    assert compute_result([build_answered_item(case)]) == case["expectedResult"]
