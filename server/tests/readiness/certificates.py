"""The certificate steps of a random history, and the oracle's model of them."""

from datetime import date, timedelta

from django.utils import timezone

from kitproof.certificates.tasks import scan_due_blocks
from kitproof.certificates.tests.factories import build_certificate_body, create_certificate_type, get_day


class CertificateOracle:
    def __init__(self, time_zone):
        self.time_zone = time_zone
        self.required_from = date.max
        # `(examined on, entered at, expires on)` of each certificate that is not voided.
        self.certificates_by_id = {}
        self.repair_dates_by_issue_id = {}

    def list_overdue_issue_ids(self, at):
        today = at.astimezone(self.time_zone).date()
        return [issue_id for issue_id, fix_by in self.repair_dates_by_issue_id.items() if fix_by < today]

    def is_uncertified(self, at):
        today = at.astimezone(self.time_zone).date()
        *_, expires_on = max(self.certificates_by_id.values(), default=[date.min])
        return self.required_from <= today and expires_on < today

    def is_blocked(self, at):
        return self.is_uncertified(at) or bool(self.list_overdue_issue_ids(at))


class CertificateSteps:
    def __init__(self, simulation):
        self.simulation = simulation
        self.oracle = simulation.oracle.certificates
        self.certificate_type = create_certificate_type(simulation.tenant)

    def get_weights_by_action(self):
        return {
            self.record_certificate: 40 if self.oracle.is_uncertified(timezone.now()) else 2,
            self.void_certificate: 1 if self.oracle.certificates_by_id else 0,
            self.require_certificate: 2,
            scan_due_blocks: 1,
        }

    def choose_day(self, *offsets):
        return get_day(self.simulation.random.choice(offsets))

    def send_request(self, *request):
        return self.simulation.send_request(self.simulation.tenant.supervisor, *request)

    def record_certificate(self):
        examined_on, expires_on = self.choose_day(0, 0, -30), self.choose_day(-1, 0, 5, 90, 90)
        fix_by = expires_on - timedelta(days=1)
        defect = {"description": "Worn chain", "kind": "timed", "fixBy": fix_by}
        body = build_certificate_body(
            self.simulation.asset,
            self.certificate_type,
            examinedOn=examined_on,
            expiresOn=expires_on,
            defects=self.simulation.random.choice([[], [], [defect]]),
        )
        if certificate := self.send_request("post", "/certificates", body):
            self.oracle.certificates_by_id[certificate["id"]] = (examined_on, timezone.now(), expires_on)
            self.oracle.repair_dates_by_issue_id |= {row["issueId"]: fix_by for row in certificate["defects"]}

    def void_certificate(self):
        certificate_id, _ = self.oracle.certificates_by_id.popitem()
        self.send_request("post", f"/certificates/{certificate_id}/void", {"reason": "Wrong asset"})

    def require_certificate(self):
        self.oracle.required_from = self.choose_day(0, 1, 5)
        requirement = {
            "certificateTypeId": self.certificate_type.id,
            "requiredFrom": self.oracle.required_from,
        }
        path = f"/categories/{self.simulation.asset.category_id}"
        self.send_request("patch", path, {"certificateRequirements": [requirement]})
