from typing import Unpack

from kitproof.accounts.models import User
from kitproof.assets.models import Asset, Category
from kitproof.certificates.blocks import refresh_blocks
from kitproof.certificates.models import CertificateType
from kitproof.core.errors import ConflictError
from kitproof.core.import_marker import mark_import_running
from kitproof.writes.documented_records import RecordTypeDetails
from kitproof.writes.transaction import begin_write


def update_certificate_type(
    *, actor: User, certificate_type: CertificateType, **details: Unpack[RecordTypeDetails]
) -> CertificateType:
    references = [{"certificateTypeId": str(certificate_type.id)}]
    # A new name changes every asset that has the type.
    with mark_import_running(actor.organisation_id), begin_write(actor) as write:
        certificate_type = write.reload_row(certificate_type)
        categories = Category.get_organisation_rows(write.organisation_id)
        if (
            details.get("is_archived")
            and categories.filter(certificate_requirements__contains=references).exists()
        ):
            message = f"A category requires certificate type {certificate_type.id}."
            raise ConflictError("certificate_type_required", message, field_name="isArchived")
        previous_name = certificate_type.name
        write.update_row(certificate_type, **details)
        if certificate_type.name != previous_name:
            assets = Asset.get_organisation_rows(write.organisation_id)
            refresh_blocks(write, list(assets.filter(certificate_summaries__contains=references)))
    return certificate_type
