from datetime import timedelta
from uuid import uuid4

from django.utils import timezone

from kitproof.accounts.models import LinkPurpose, PasswordLink
from kitproof.accounts.passwords import redeem_password_link
from kitproof.accounts.tests.factories import PASSWORD
from kitproof.accounts.users import create_user
from kitproof.annotations.services import create_annotation
from kitproof.assignments.tests.factories import create_assignment
from kitproof.hr.models import HrConnection
from kitproof.inspections.tests.factories import create_inspection
from kitproof.loans.tests.factories import create_loan, create_loan_request, create_returned_loan
from kitproof.notifications.inbox import update_notification_settings
from kitproof.notifications.models import PushToken
from kitproof.privacy import data_requests
from kitproof.shifts.tests.factories import create_shift
from kitproof.workflows.users import update_user

# Matches each current and previous name and address of the user of `create_user_with_history`.
IDENTITY_PATTERN = "(?i)zofia|quill|wrexley"


def create_data_request(tenant, **overrides):
    return data_requests.create_data_request(**{"actor": tenant.staff} | overrides)


def post_erasure(tenant, user, **request_fields):
    data_request = create_data_request(tenant, actor=tenant.admin, user=user, **request_fields)
    return tenant.admin_client.post(f"/data-requests/{data_request.id}/erase")


def create_renamed_user(tenant):
    user = create_user(actor=tenant.admin, name="Zofia Quill", email="quill@example.com", role="staff")
    redeem_password_link(link=user.password_links.get(), user=user, password=PASSWORD)
    return update_user(actor=tenant.admin, user=user, name="Zofia Wrexley", email="wrexley@example.com")


def create_user_with_history(tenant):
    user = create_renamed_user(tenant)
    now = timezone.now()
    inspection = create_inspection(tenant, author=user, is_failed=True)
    create_annotation(actor=user, client_id=uuid4(), subject=inspection, text="Tagged out")
    create_assignment(tenant, user=user)
    create_returned_loan(tenant, create_loan(tenant, borrower_user=user))
    create_loan_request(tenant, actor=user, note="Ring Zofia when it is ready")
    create_shift(tenant, user=user, start=now - timedelta(days=1), external_id="wrexley@example.com/1")
    create_shift(tenant, user=user, start=now + timedelta(days=1), external_id="wrexley@example.com/2")
    update_notification_settings(actor=user, muted_kinds=["issue"])
    PushToken.objects.create(session=user.sessions.first(), token="zofia-phone")
    PasswordLink.objects.create(user=user, purpose=LinkPurpose.RESET, expires_at=now + timedelta(hours=1))
    HrConnection.unscoped.create(
        organisation=tenant.organisation,
        default_site=tenant.site,
        last_result={"unmatched_people": ["WREXLEY, Z."], "unmatched_person_count": 1},
    )
    earlier_request = create_data_request(tenant, actor=user, note="Regards, Zofia")
    data_requests.decline_data_request(
        actor=tenant.admin, data_request=earlier_request, reason="Zofia still works here"
    )
    return user
