import pytest

from kitproof.assets.sightings import get_last_seen_at
from kitproof.inspections.models import Inspection
from kitproof.loans.models import Loan

pytestmark = pytest.mark.django_db


@pytest.mark.parametrize("release", ["1.1.0"], indirect=True)
def test_upgraded_asset_was_last_seen_in_its_latest_record(release):
    loans = Loan.unscoped.all()
    sightings = [
        *((row.checked_at, row.asset) for row in Inspection.unscoped.all()),
        *((loan.out_at, loan.asset) for loan in loans),
        *((loan.returned_at, loan.asset) for loan in loans if loan.return_signature_key),
    ]
    expected_times = {asset: seen_at for seen_at, asset in sorted(sightings, key=lambda row: row[0])}

    assert expected_times
    assert {asset: get_last_seen_at(asset) for asset in expected_times} == expected_times
