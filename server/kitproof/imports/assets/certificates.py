"""Plans the certificates that a register's dates describe."""

from collections.abc import Iterable
from datetime import date, datetime
from uuid import UUID

from dateutil.relativedelta import relativedelta

from kitproof.accounts.models import User
from kitproof.assets.models import Asset, Category
from kitproof.certificates.models import Certificate
from kitproof.core.times import get_local_date
from kitproof.documents.formatting import format_date
from kitproof.imports.assets.certificate_columns import CertificateDates, is_type_required
from kitproof.imports.assets.rows import AssetRow
from kitproof.imports.plans import Difference, UnappliedReason

EXAMINER_NAME = "Not named in the imported register"
ESTIMATED_DATE_REFERENCE = "Examination date estimated from the expiry date"
DEFAULT_INTERVAL_MONTHS = 12


class CertificatePlanner:
    def __init__(self, actor: User, stored_assets: Iterable[Asset], now: datetime) -> None:
        self.actor = actor
        self.now = now
        # Voided certificates are included, so that repeating an import does not bring one back.
        certificates = Certificate.get_organisation_rows(actor.organisation_id).filter(
            asset__in=stored_assets
        )
        self.stored_keys = set(certificates.values_list("asset_id", "certificate_type_id", "expires_on"))

    def build_certificate(self, item: AssetRow, asset: Asset, dates: CertificateDates) -> Certificate:
        site = item.site or asset.site
        today = get_local_date(self.now, site.time_zone)
        examined_on = dates.examined_on or min(estimate_examination_date(dates), today)
        if examined_on > min(dates.expires_on, today):
            item.row.add_problem(dates.field.examination_field, "certificate_dates_invalid")
        return Certificate(
            organisation_id=asset.organisation_id,
            asset=asset,
            site=site,
            author=self.actor,
            received_at=self.now,
            certificate_type=dates.certificate_type,
            examined_on=examined_on,
            expires_on=dates.expires_on,
            examiner_name=EXAMINER_NAME,
            reference="" if dates.examined_on else ESTIMATED_DATE_REFERENCE,
        )

    def find_difference(self, item: AssetRow, asset: Asset, dates: CertificateDates) -> Difference | None:
        """Compare `dates` with the certificate that counts for `asset`. Only a later one applies."""
        type_id = dates.certificate_type.id
        stored_expiry = find_stored_expiry(asset, type_id)
        if stored_expiry == dates.expires_on:
            return None
        is_stored = (asset.id, type_id, dates.expires_on) in self.stored_keys
        is_superseded = stored_expiry is not None and stored_expiry > dates.expires_on
        return Difference(
            item.row.get_header(dates.field),
            format_date(stored_expiry) if stored_expiry else "",
            format_date(dates.expires_on),
            UnappliedReason.CERTIFICATE_STORED if is_stored or is_superseded else None,
        )


def estimate_examination_date(dates: CertificateDates) -> date:
    return dates.expires_on - relativedelta(
        months=dates.certificate_type.interval_months or DEFAULT_INTERVAL_MONTHS
    )


def find_stored_expiry(asset: Asset, certificate_type_id: UUID) -> date | None:
    for summary in asset.certificate_summaries:
        if summary["certificateTypeId"] == str(certificate_type_id) and summary["expiresOn"]:
            return date.fromisoformat(summary["expiresOn"])
    return None


def is_unenforced_expiry(certificate: Certificate, category: Category | None) -> bool:
    """True if `certificate` has expired but blocks nothing, because `category` does not require its type."""
    today = get_local_date(certificate.received_at, certificate.site.time_zone)
    return certificate.expires_on < today and not is_type_required(certificate.certificate_type, category)
