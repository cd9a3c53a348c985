"""
After each step of a random history, the server, its list filter and the app's own rule must
agree, and the oracle must accept the result. READINESS_SEED_COUNT runs more histories.
"""

import json
import os
import subprocess
from dataclasses import dataclass
from datetime import UTC, datetime

import pytest
from django.utils import timezone

from tests.readiness.simulation import Simulation
from tests.settings import REPOSITORY_DIRECTORY
from tests.tenant import create_client

SEED_COUNT = int(os.environ.get("READINESS_SEED_COUNT", "6"))
STEP_COUNT = 40
# Most histories cross the change to British Summer Time on 28 March.
START_TIME = datetime(2027, 3, 20, 22, 30, tzinfo=UTC)
APP_RULE_SCRIPT = "test/domain/evaluateRestrictions.js"


@dataclass(frozen=True)
class Snapshot:
    at: datetime
    server_result: dict
    matching_filters: list[str]
    device_asset: dict
    inspection: dict | None
    oracle_unmet_conditions: list[str]
    is_blocked_in_oracle: bool
    history: str


class StaffDevice:
    """Holds the asset as delta pulls deliver it, so a change that is not replicated leaves it stale."""

    def __init__(self, user):
        self.user = user
        self.cursor = ""
        self.asset = None
        self.pull_asset()

    def pull_asset(self):
        page = create_client(self.user).get("/sync", {"cursor": self.cursor}).json()
        self.cursor = page["cursor"]
        for change in page["changes"]:
            if change["entity"] == "asset":
                self.asset = change["record"]
        return self.pull_asset() if page["hasMore"] else self.asset


def take_snapshot(simulation, device):
    now = timezone.now()
    client = create_client(simulation.tenant.supervisor)
    inspection = simulation.inspection and simulation.inspection | {"previousAsset": device.asset}
    device_asset = device.pull_asset()
    return Snapshot(
        at=now,
        server_result=client.get(f"/assets/{simulation.asset.id}/restrictions").json(),
        matching_filters=[
            value
            for value in ("blocked", "check_required", "ready")
            if client.get("/assets", {"readiness": value, "status": device_asset["status"]}).json()["results"]
        ],
        device_asset=device_asset,
        inspection=inspection,
        oracle_unmet_conditions=simulation.oracle.list_unmet_conditions(now),
        is_blocked_in_oracle=simulation.oracle.is_blocked(),
        history="\n".join([*simulation.log_lines, f"{now} {device_asset}"]),
    )


def run_app_rule(snapshots):
    inputs = [
        {"asset": snapshot.device_asset, "at": snapshot.at.isoformat(), "inspection": snapshot.inspection}
        for snapshot in snapshots
    ]
    output = subprocess.check_output(
        ["node", APP_RULE_SCRIPT], input=json.dumps(inputs), text=True, cwd=REPOSITORY_DIRECTORY
    )
    return json.loads(output)


def assert_app_agrees(snapshot, app_result):
    readiness = snapshot.server_result["readiness"]
    assert app_result["restrictions"] == snapshot.server_result["restrictions"], snapshot.history
    assert app_result["readiness"] == readiness, snapshot.history
    assert app_result["isListedAsReady"] == (readiness == "ready"), snapshot.history
    if snapshot.inspection:
        assert app_result["readinessWhileUnsent"] == readiness, snapshot.history


def assert_filter_agrees(snapshot):
    assert snapshot.matching_filters == [snapshot.server_result["readiness"]], snapshot.history


def assert_oracle_agrees(snapshot):
    readiness = snapshot.server_result["readiness"]
    assert (readiness == "blocked") == snapshot.is_blocked_in_oracle, snapshot.history
    if readiness == "ready":
        assert snapshot.oracle_unmet_conditions == [], snapshot.history


@pytest.mark.parametrize("seed", range(SEED_COUNT))
def test_app_server_and_oracle_agree_throughout_a_random_history(tenant, time_machine, seed):
    time_machine.move_to(START_TIME, tick=False)
    simulation = Simulation(tenant, time_machine, seed=seed)
    device = StaffDevice(tenant.staff)

    snapshots = []
    for _ in range(STEP_COUNT):
        simulation.run_step()
        snapshots.append(take_snapshot(simulation, device))

    for snapshot, app_result in zip(snapshots, run_app_rule(snapshots), strict=True):
        assert_app_agrees(snapshot, app_result)
        assert_filter_agrees(snapshot)
        assert_oracle_agrees(snapshot)
    # A server that never answered `ready` would satisfy the oracle.
    assert "ready" in {snapshot.server_result["readiness"] for snapshot in snapshots}
