"""
After each step of a random history, the server, its list filter and the app's own rule must
agree, and the oracle must accept the result. READINESS_SEED_COUNT runs more histories.
"""

import os
from dataclasses import dataclass
from datetime import UTC, datetime

import pytest
from django.utils import timezone

from kitproof.assets.models import Asset
from kitproof.workflows.derived_columns import find_inconsistent_asset_ids
from tests.readiness.device import StaffDevice, run_app_rule
from tests.readiness.simulation import Simulation
from tests.tenant import create_client

SEED_COUNT = int(os.environ.get("READINESS_SEED_COUNT", "6"))
MIN_STEP_COUNT = 40
MAX_STEP_COUNT = 300
# Most histories cross the change to British Summer Time on 28 March.
START_TIME = datetime(2027, 3, 20, 22, 30, tzinfo=UTC)


@dataclass(frozen=True)
class Snapshot:
    at: datetime
    server_result: dict
    matching_filters: list[str]
    # The app's inputs after a pull, and before it if the step's inspection were still unsent.
    pulled_input: dict
    unsent_input: dict
    oracle_unmet_conditions: list[str]
    is_blocked_in_oracle: bool
    history: str


def take_snapshot(simulation, device):
    now = timezone.now()
    client = create_client(simulation.tenant.supervisor)
    previous_asset, device_asset = device.asset, device.pull_asset()
    pulled_input = {
        "asset": device_asset,
        "at": now.isoformat(),
        "shifts": device.shifts,
        "unsentInspections": [],
    }
    unsent_values = {"asset": previous_asset, "unsentInspections": [simulation.inspection]}
    status = client.get(f"/assets/{simulation.asset.id}").json()["status"]
    return Snapshot(
        at=now,
        server_result=client.get(f"/assets/{simulation.asset.id}/restrictions").json(),
        matching_filters=[
            value
            for value in ("blocked", "check_required", "ready")
            if client.get("/assets", {"readiness": value, "status": status}).json()["results"]
        ],
        pulled_input=pulled_input,
        unsent_input=pulled_input | unsent_values if simulation.inspection else pulled_input,
        oracle_unmet_conditions=simulation.oracle.list_unmet_conditions(now),
        is_blocked_in_oracle=simulation.oracle.is_blocked(now),
        history="\n".join([*simulation.log_lines, f"{now} {device_asset}"]),
    )


def has_been_ready(snapshots):
    return any(snapshot.server_result["readiness"] == "ready" for snapshot in snapshots)


def is_history_complete(snapshots):
    return len(snapshots) >= (MIN_STEP_COUNT if has_been_ready(snapshots) else MAX_STEP_COUNT)


def assert_app_agrees(snapshot, app_result, unsent_result):
    readiness = snapshot.server_result["readiness"]
    assert app_result["restrictions"] == snapshot.server_result["restrictions"], snapshot.history
    assert app_result["readiness"] == readiness, snapshot.history
    assert app_result["isListedAsReady"] == (readiness == "ready"), snapshot.history
    assert unsent_result["readiness"] == readiness, snapshot.history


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
    while not is_history_complete(snapshots):
        simulation.run_step()
        snapshots.append(take_snapshot(simulation, device))
        inconsistent_ids = find_inconsistent_asset_ids(tenant.organisation.id, Asset.unscoped.all())
        assert inconsistent_ids == [], snapshots[-1].history

    results = run_app_rule([item for row in snapshots for item in (row.pulled_input, row.unsent_input)])
    for snapshot, app_result, unsent_result in zip(snapshots, results[::2], results[1::2], strict=True):
        assert_app_agrees(snapshot, app_result, unsent_result)
        assert_filter_agrees(snapshot)
        assert_oracle_agrees(snapshot)
    # A server that never answered `ready` would satisfy the oracle.
    assert has_been_ready(snapshots), snapshots[-1].history
