import json

import pytest
from django.conf import settings

RULE_CASES = json.loads((settings.BASE_DIR.parent / "test" / "rule-cases.json").read_bytes())


def parametrize_rule_cases(rule_name):
    """Run a test with each `case` that the app's tests of the same rule use."""
    return pytest.mark.parametrize("case", RULE_CASES[rule_name], ids=lambda case: case["name"])
