import pytest


@pytest.mark.parametrize(
    ("body", "expected_kinds"),
    [
        ({"kind": "assignment", "isMuted": True}, ["assignment", "issue", "overdue"]),
        ({"kind": "issue", "isMuted": False}, ["overdue"]),
    ],
)
def test_change_of_one_kind_keeps_the_others(tenant, body, expected_kinds):
    tenant.staff_client.put("/me/notification-settings", {"mutedKinds": ["issue", "overdue"]})

    response = tenant.staff_client.post("/me/notification-settings", body)

    assert response.json()["mutedKinds"] == expected_kinds
