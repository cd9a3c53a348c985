from datetime import timedelta

from django.utils import timezone

from kitproof.shifts.models import Shift
from kitproof.writes.transaction import begin_write


def create_shift(tenant, **overrides):
    start = overrides.get("start", timezone.now())
    fields = {"user": tenant.staff, "site": tenant.site, "start": start, "end": start + timedelta(hours=8)}
    with begin_write(tenant.admin) as write:
        return write.create_row(Shift(organisation=tenant.organisation, **fields | overrides))


def build_shift_body(tenant, **overrides):
    return {
        "userId": str(tenant.staff.id),
        "siteId": str(tenant.site.id),
        "start": "2027-01-08T07:00:00Z",
        "end": "2027-01-08T15:30:00Z",
    } | overrides
