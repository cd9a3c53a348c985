from kitproof.assets.tests.factories import create_asset
from kitproof.inspections.tests.factories import create_inspection
from kitproof.issues.tests.factories import create_issue
from kitproof.notifications.tests.factories import get_notification_titles


def test_failed_inspection_sends_supervisors_an_urgent_notification(tenant):
    inspection = create_inspection(tenant, is_failed=True)

    notification = tenant.supervisor.notifications.get()
    assert (notification.ref_id, notification.is_urgent) == (inspection.blocking_issue_id, True)


def test_notification_names_the_failed_item(tenant):
    create_inspection(tenant, create_asset(tenant, asset_tag="PT-008"), is_failed=True)

    assert tenant.supervisor.notifications.get().body == "PT-008 · Failed: Guard closes"


def test_notification_omits_the_free_text_of_the_issue(tenant):
    create_issue(
        tenant, create_asset(tenant, asset_tag="PT-008"), severity="low", description="Sam dropped it"
    )

    assert tenant.supervisor.notifications.get().body == "PT-008 · Low severity"


def test_supervisor_is_not_notified_of_their_own_report(tenant):
    create_issue(tenant, actor=tenant.supervisor)

    assert get_notification_titles(tenant.supervisor_client) == []


def test_report_by_a_supervisor_notifies_the_other_supervisors(tenant):
    create_issue(tenant, actor=tenant.supervisor)

    assert get_notification_titles(tenant.admin_client) == ["Out of service: Circular saw"]
