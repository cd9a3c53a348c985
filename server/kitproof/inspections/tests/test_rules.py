from kitproof.accounts.models import Site
from kitproof.inspections.geofence import Position, compute_distance_m, is_location_verified
from kitproof.inspections.results import AnsweredItem, compute_result
from tests.rule_cases import parametrize_rule_cases


@parametrize_rule_cases("geofence")
def test_geofence_rule(case):
    site = Site(lat=case["site"]["lat"], lng=case["site"]["lng"], radius_m=case["site"]["radiusM"])
    position = Position(*(case["position"][key] for key in ("lat", "lng", "accuracyM", "isMocked")))

    assert round(compute_distance_m(position, site)) == case["expectedDistanceM"]
    assert is_location_verified(position, site) == case["expectedVerified"]


@parametrize_rule_cases("result")
def test_result_rule(case):
    answered_item = AnsweredItem(case["item"], {"value": case["value"]})

    assert answered_item.is_failed == case["expectedItemFailed"]
    assert compute_result([answered_item]) == case["expectedResult"]
