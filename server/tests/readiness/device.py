import json
import subprocess

from tests.settings import REPOSITORY_DIRECTORY
from tests.tenant import create_client

APP_RULE_SCRIPT = "test/domain/evaluateRestrictions.js"


class StaffDevice:
    """Holds records as delta pulls deliver them, so a change that is not replicated leaves them stale."""

    def __init__(self, user):
        self.user = user
        self.cursor = ""
        self.asset = None
        self.shifts = []
        self.pull_asset()

    def pull_asset(self):
        page = create_client(self.user).get("/sync", {"cursor": self.cursor}).json()
        self.cursor = page["cursor"]
        for change in page["changes"]:
            if change["entity"] == "asset":
                self.asset = change["record"]
            elif change["entity"] == "shift":
                self.shifts = [*self.shifts, change["record"]]
        return self.pull_asset() if page["hasMore"] else self.asset


def run_app_rule(inputs):
    """Evaluate each `{asset, at, shifts, unsentInspections}` with the app's own code."""
    output = subprocess.check_output(
        ["node", APP_RULE_SCRIPT], input=json.dumps(inputs), text=True, cwd=REPOSITORY_DIRECTORY
    )
    return json.loads(output)
