"""An examiner's visit records one certificate for each of many assets."""

from collections.abc import Mapping, Sequence
from typing import NamedTuple
from uuid import UUID, uuid5

from kitproof.accounts.models import User
from kitproof.assets.models import Asset
from kitproof.certificates.models import Certificate
from kitproof.certificates.services import Examination, build_certificate, store_certificates
from kitproof.core.errors import NotFoundError
from kitproof.writes.transaction import begin_write


class Visit(NamedTuple):
    id: UUID
    certificate_count: int
    is_created: bool


def record_visit(
    *,
    actor: User,
    client_id: UUID,
    examinations_by_asset_id: Mapping[UUID, Examination],
    replaced_client_ids: Sequence[UUID] = (),
) -> Visit:
    """Store every certificate or none. A repeated `client_id` stores nothing."""
    with begin_write(actor) as write:
        stored_certificates = Certificate.get_organisation_rows(write.organisation_id)
        if stored_count := stored_certificates.filter(visit_id=client_id).count():
            return Visit(client_id, stored_count, is_created=False)
        assets = Asset.get_visible_rows(actor).prefetch_related("site").in_bulk(examinations_by_asset_id)
        if unknown_ids := examinations_by_asset_id.keys() - assets.keys():
            raise NotFoundError("not_found", f"No asset has the id {min(unknown_ids)}.", field_name="assets")
        certificates = [
            build_certificate(
                write,
                examination,
                certificate_id=uuid5(client_id, str(asset_id)),
                asset=assets[asset_id],
                author=actor,
                visit_id=client_id,
            )
            for asset_id, examination in examinations_by_asset_id.items()
        ]
        replaced_rows = stored_certificates.filter(visit_id__in=replaced_client_ids, author=actor)
        store_certificates(
            write, certificates, replaced_rows=list(replaced_rows.select_related("asset__site"))
        )
    return Visit(client_id, len(certificates), is_created=True)
