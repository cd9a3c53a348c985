import pytest

from kitproof.inspections.tests.factories import create_flagged_reading, create_inspection
from kitproof.workflows.inspections import review_inspection
from tests.tenant import create_client


def create_failure(tenant):
    return create_inspection(tenant, is_failed=True)


def create_reviewed_failure(tenant):
    return review_inspection(actor=tenant.supervisor, inspection=create_failure(tenant))


def create_unserviceable_pass(tenant):
    return create_inspection(tenant, aiCondition={"score": 1, "notes": 'Cracked 9" blade'})


@pytest.mark.parametrize(
    "create_record",
    [
        create_inspection,
        create_failure,
        create_reviewed_failure,
        create_unserviceable_pass,
        create_flagged_reading,
    ],
)
@pytest.mark.parametrize("reader_role", ["staff", "supervisor"])
def test_list_row_equals_the_detail_response(tenant, create_record, reader_role):
    inspection = create_record(tenant)
    client = create_client(tenant.create_user(role=reader_role))

    response = client.get("/inspections", {"assetId": inspection.asset_id})

    assert response.json()["results"][0] == client.get(f"/inspections/{inspection.id}").json()


@pytest.mark.parametrize(
    ("started_at", "expected"),
    [
        ("2025-06-01T15:00:00+01:00", "2025-06-01T14:00:00Z"),
        ("2025-06-01T15:00:00.25Z", "2025-06-01T15:00:00.250000Z"),
    ],
)
def test_timestamp_is_in_utc_and_has_microseconds_unless_they_are_zero(tenant, started_at, expected):
    create_inspection(tenant, startedAt=started_at)

    response = tenant.staff_client.get("/inspections")

    assert response.json()["results"][0]["startedAt"] == expected


def test_next_page_continues_after_the_last_row(tenant):
    earlier = create_inspection(tenant)
    create_inspection(tenant, earlier.asset)
    first_page = tenant.staff_client.get("/inspections", {"pageSize": 1}).json()

    response = tenant.staff_client.get(first_page["next"])

    assert [row["id"] for row in response.json()["results"]] == [str(earlier.id)]
