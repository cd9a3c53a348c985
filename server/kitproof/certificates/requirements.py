"""The certificate types that a category requires."""

from collections.abc import Mapping
from datetime import date
from uuid import UUID

from kitproof.accounts.selectors import get_time_zones_by_site_id
from kitproof.assets.models import Category
from kitproof.assets.timed_blocks import CertificateRequirement
from kitproof.certificates.blocks import refresh_blocks
from kitproof.certificates.models import CertificateType
from kitproof.core.times import get_local_date
from kitproof.writes.documented_records import validate_required_types
from kitproof.writes.transaction import Write


def change_requirements(write: Write, category: Category, start_dates: Mapping[UUID, date | None]) -> None:
    """Require exactly the types in `start_dates`. None keeps a stored date, and otherwise means at once."""
    validate_required_types(write, CertificateType, start_dates.keys(), field_name="certificateRequirements")
    time_zones = get_time_zones_by_site_id(write.organisation_id).values()
    earliest_today = min(get_local_date(write.now, time_zone) for time_zone in time_zones)
    stored_dates = {
        row["certificateTypeId"]: row["requiredFrom"] for row in category.certificate_requirements
    }
    requirements = [
        CertificateRequirement(
            certificateTypeId=str(type_id),
            requiredFrom=str(start_date or stored_dates.get(str(type_id), earliest_today)),
        )
        for type_id, start_date in start_dates.items()
    ]
    store_requirements(write, category, requirements)


def store_requirements(write: Write, category: Category, requirements: list[CertificateRequirement]) -> None:
    if requirements != category.certificate_requirements:
        write.update_row(category, action="requirements_changed", certificate_requirements=requirements)
        refresh_blocks(write, list(category.assets.prefetch_related("site")))
