"""Copies to each asset what its category requires, and the certificates that count."""

from collections import defaultdict
from collections.abc import Iterable, Mapping, Sequence
from datetime import date
from operator import attrgetter
from uuid import UUID

from kitproof.accounts.selectors import get_time_zones_by_site_id
from kitproof.assets.models import Asset, Category
from kitproof.assets.status import AssetFacts, store_asset_facts
from kitproof.assets.timed_blocks import CertificateRequirement, CertificateSummary, format_day_end
from kitproof.certificates.models import Certificate, CertificateType
from kitproof.core.times import format_iso_instant, get_start_of_day
from kitproof.writes.transaction import Write


def select_current_certificates(certificates: Iterable[Certificate]) -> list[Certificate]:
    """Return the latest examination for each asset and type. `certificates` excludes the voided ones."""
    oldest_first = sorted(certificates, key=attrgetter("examined_on", "received_at", "id"))
    return list({(row.asset_id, row.certificate_type_id): row for row in oldest_first}.values())


def mark_current_certificates(write: Write, assets: Sequence[Asset]) -> None:
    certificates = list(Certificate.unscoped.filter(asset__in=assets))
    current = set(select_current_certificates(row for row in certificates if row.voided_at is None))
    write.update_rows((row, {"is_current": row in current}) for row in certificates)


def build_certificate_summaries(
    certificates: Iterable[Certificate],
    requirements: Iterable[CertificateRequirement],
    type_names: Mapping[str, str],
    time_zone: str,
) -> list[CertificateSummary]:
    """Summarise each type that one asset needs or has. `certificates` excludes the voided ones."""
    current = {str(row.certificate_type_id): row for row in select_current_certificates(certificates)}
    required_times = {
        requirement["certificateTypeId"]: format_iso_instant(
            get_start_of_day(date.fromisoformat(requirement["requiredFrom"]), time_zone)
        )
        for requirement in requirements
    }
    summaries = []
    for type_id in current.keys() | required_times.keys():
        certificate = current.get(type_id)
        summaries.append(
            CertificateSummary(
                certificateTypeId=type_id,
                typeName=type_names[type_id],
                requiredAt=required_times.get(type_id),
                certificateId=str(certificate.id) if certificate else None,
                expiresOn=certificate.expires_on.isoformat() if certificate else None,
                expiresAt=format_day_end(certificate.expires_on, time_zone) if certificate else None,
            )
        )
    return sorted(summaries, key=lambda summary: (summary["typeName"], summary["certificateTypeId"]))


def load_type_names(organisation_id: UUID) -> dict[str, str]:
    rows = CertificateType.get_organisation_rows(organisation_id).values_list("id", "name")
    return {str(type_id): name for type_id, name in rows}


def refresh_certificate_summaries(write: Write, assets: Sequence[Asset]) -> None:
    certificates_by_asset_id = defaultdict(list)
    for certificate in Certificate.unscoped.filter(asset__in=assets, is_current=True):
        certificates_by_asset_id[certificate.asset_id].append(certificate)
    categories = Category.get_organisation_rows(write.organisation_id).in_bulk()
    type_names = load_type_names(write.organisation_id)
    time_zones = get_time_zones_by_site_id(write.organisation_id)
    facts_by_asset = {}
    for asset in assets:
        requirements = categories[asset.category_id].certificate_requirements if asset.category_id else []
        summaries = build_certificate_summaries(
            certificates_by_asset_id[asset.id], requirements, type_names, time_zones[asset.site_id]
        )
        if summaries or asset.certificate_summaries:
            facts_by_asset[asset] = AssetFacts(certificate_summaries=summaries)
    store_asset_facts(write, facts_by_asset)
