from datetime import timedelta

from django.utils import timezone

from kitproof.shifts.models import Shift
from kitproof.shifts.tasks import delete_shifts_of_inactive_users
from kitproof.shifts.tests.factories import create_shift
from kitproof.sync.tests.pulling import get_current_cursor, pull_records


def create_future_shift(tenant, user):
    return create_shift(tenant, user=user, start=timezone.now() + timedelta(days=1))


def test_deactivation_removes_future_shifts_from_devices(tenant):
    shift = create_future_shift(tenant, tenant.staff)
    cursor = get_current_cursor(tenant.supervisor_client)

    tenant.admin_client.patch(f"/users/{tenant.staff.id}", {"active": False})

    assert pull_records(tenant.supervisor_client, "shift", cursor) == {str(shift.id): None}


def test_deactivation_keeps_a_shift_that_has_started(tenant):
    shift = create_shift(tenant, start=timezone.now() - timedelta(hours=1))

    tenant.admin_client.patch(f"/users/{tenant.staff.id}", {"active": False})

    assert list(Shift.get_visible_rows(tenant.admin)) == [shift]


def test_task_removes_only_the_shifts_of_inactive_users(tenant):
    create_future_shift(tenant, tenant.create_user(is_active=False))
    active_users_shift = create_future_shift(tenant, tenant.staff)

    delete_shifts_of_inactive_users()

    assert list(Shift.get_visible_rows(tenant.admin)) == [active_users_shift]
