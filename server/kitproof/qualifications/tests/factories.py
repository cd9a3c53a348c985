from uuid import uuid4

from kitproof.assets.tests.factories import create_asset, create_category
from kitproof.certificates.tests.factories import get_day
from kitproof.qualifications import services
from kitproof.qualifications.models import QualificationType
from kitproof.writes.documented_records import create_record_type


def create_qualification_type(tenant, name="IPAF PAL card"):
    return create_record_type(QualificationType, actor=tenant.supervisor, name=name)


def create_qualification(tenant, qualification_type=None, **overrides):
    """The Staff user's card, which is valid for a year."""
    fields = {"user": tenant.staff, "expires_on": get_day(365), "reference": "OP-204518"} | overrides
    return services.record_qualification(
        actor=tenant.supervisor,
        client_id=uuid4(),
        qualification_type=qualification_type or create_qualification_type(tenant),
        **fields,
    )


def void_qualification(tenant, qualification):
    return services.void_qualification(
        actor=tenant.supervisor, qualification=qualification, reason="Withdrawn"
    )


def create_restricted_asset(tenant, *qualification_types):
    """Return an asset whose user needs one of `qualification_types`."""
    category = create_category(tenant, qualification_type_ids=[row.id for row in qualification_types])
    return create_asset(tenant, category_name=category.name)


def build_qualification_body(tenant, **overrides):
    return {
        "clientId": str(uuid4()),
        "userId": str(tenant.staff.id),
        "qualificationTypeId": str(create_qualification_type(tenant).id),
    } | overrides
