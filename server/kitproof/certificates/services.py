from collections.abc import Sequence
from dataclasses import dataclass
from datetime import date
from uuid import UUID

from kitproof.accounts.models import User
from kitproof.assets.models import Asset
from kitproof.certificates.blocks import apply_block_effects, refresh_blocks
from kitproof.certificates.defects import (
    Defect,
    build_stored_defects,
    open_defect_issues,
    reuse_defect_issues,
)
from kitproof.certificates.models import Certificate, CertificateType
from kitproof.certificates.summaries import mark_current_certificates, refresh_certificate_summaries
from kitproof.core.errors import NotFoundError, RequestError
from kitproof.core.times import get_local_date
from kitproof.media.documents import link_documents
from kitproof.writes.documented_records import REPLACEMENT_REASON, void_records
from kitproof.writes.transaction import Write, begin_write


@dataclass(frozen=True, kw_only=True)
class Examination:
    """What an examiner's report says about one asset."""

    certificate_type: CertificateType
    examined_on: date
    expires_on: date
    examiner_name: str
    examiner_company: str = ""
    reference: str = ""
    document_keys: Sequence[UUID] = ()
    defects: Sequence[Defect] = ()


def record_certificate(
    *,
    actor: User,
    client_id: UUID,
    asset: Asset,
    examination: Examination,
    replaced_client_ids: Sequence[UUID] = (),
) -> Certificate:
    with begin_write(actor) as write:
        certificate = build_certificate(
            write, examination, certificate_id=client_id, asset=write.reload_row(asset), author=actor
        )
        replaced_rows = Certificate.unscoped.filter(pk__in=replaced_client_ids, author=actor)
        store_certificates(write, [certificate], replaced_rows=list(replaced_rows))
        return write.reload_row(certificate)


def build_certificate(
    write: Write,
    examination: Examination,
    *,
    certificate_id: UUID,
    asset: Asset,
    author: User,
    visit_id: UUID | None = None,
) -> Certificate:
    """`asset` was read under the lock."""
    if asset.deleted_at:
        raise NotFoundError("not_found", f"Asset {asset.id} is deleted.", field_name="assetId")
    validate_dates(examination, today=get_local_date(write.now, asset.site.time_zone))
    return Certificate(
        id=certificate_id,
        organisation_id=write.organisation_id,
        asset=asset,
        site_id=asset.site_id,
        author=author,
        received_at=write.now,
        visit_id=visit_id,
        certificate_type=examination.certificate_type,
        examined_on=examination.examined_on,
        expires_on=examination.expires_on,
        examiner_name=examination.examiner_name,
        examiner_company=examination.examiner_company,
        reference=examination.reference,
        document_keys=list(examination.document_keys),
        defects=build_stored_defects(certificate_id, examination.defects),
    )


def validate_dates(examination: Examination, *, today: date) -> None:
    if examination.examined_on > today:
        message = f"examinedOn {examination.examined_on} is after {today}, the date at the asset's site."
        raise RequestError("examined_in_future", message, field_name="examinedOn")
    if examination.expires_on < examination.examined_on:
        message = f"expiresOn {examination.expires_on} is before examinedOn {examination.examined_on}."
        raise RequestError("expires_before_examination", message, field_name="expiresOn")


def store_certificates(
    write: Write, certificates: Sequence[Certificate], *, replaced_rows: Sequence[Certificate] = ()
) -> None:
    """Insert `certificates`, void `replaced_rows` and apply the effects, with no query per certificate."""
    assets = list(dict.fromkeys(certificate.asset for certificate in [*certificates, *replaced_rows]))
    reuse_defect_issues(certificates, replaced_rows)
    with apply_block_effects(write, assets):
        void_records(write, replaced_rows, reason=REPLACEMENT_REASON)
        write.create_rows(certificates)
        link_documents(
            write, {row: row.document_keys for row in certificates}, field_name="documentKeys", is_shared=True
        )
        write.update_rows((asset, {"has_history": True}) for asset in assets)
        # Defects come first, so that the audit trail never shows an asset with a dangerous one as available.
        open_defect_issues(write, certificates)
        mark_current_certificates(write, assets)
        refresh_certificate_summaries(write, assets)


def void_certificate(*, actor: User, certificate: Certificate, reason: str) -> Certificate:
    """The issues that its defects opened stay open."""
    with begin_write(actor) as write:
        mark_certificate_voided(write, write.reload_row(certificate), reason=reason)
        return write.reload_row(certificate)


def mark_certificate_voided(write: Write, certificate: Certificate, *, reason: str) -> None:
    void_records(write, [certificate], reason=reason)
    assets = [write.reload_row(certificate.asset)]
    mark_current_certificates(write, assets)
    refresh_blocks(write, assets)
