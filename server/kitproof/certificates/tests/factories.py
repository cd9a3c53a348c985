from datetime import timedelta
from uuid import uuid4

from django.utils import timezone

from kitproof.assets.tests.factories import create_asset, create_category
from kitproof.certificates.models import CertificateType
from kitproof.certificates.services import Examination, record_certificate
from kitproof.core.times import DEFAULT_TIME_ZONE, get_local_date, get_start_of_day
from kitproof.writes.documented_records import create_record_type


def get_day(offset):
    return get_local_date(timezone.now(), DEFAULT_TIME_ZONE) + timedelta(days=offset)


def get_day_start(offset, time_zone=DEFAULT_TIME_ZONE):
    return get_start_of_day(get_day(offset), time_zone)


def create_certificate_type(tenant, name="Thorough examination"):
    return create_record_type(CertificateType, actor=tenant.supervisor, name=name, interval_months=6)


def create_requiring_category(tenant, certificate_type, required_from=None):
    return create_category(tenant, certificate_start_dates={certificate_type.id: required_from})


def create_certificate(tenant, asset=None, certificate_type=None, actor=None, **overrides):
    fields = {
        "examined_on": get_day(-10),
        "expires_on": get_day(170),
        "examiner_name": "Ian Rhodes",
    } | overrides
    examination = Examination(certificate_type=certificate_type or create_certificate_type(tenant), **fields)
    return record_certificate(
        actor=actor or tenant.supervisor,
        client_id=uuid4(),
        asset=asset or create_asset(tenant),
        examination=examination,
    )


def build_examination_body(certificate_type, **overrides):
    return {
        "clientId": str(uuid4()),
        "certificateTypeId": str(certificate_type.id),
        "examinedOn": str(get_day(-10)),
        "expiresOn": str(get_day(170)),
        "examinerName": "Ian Rhodes",
    } | overrides


def build_certificate_body(asset, certificate_type, **overrides):
    return build_examination_body(certificate_type, assetId=str(asset.id), **overrides)


def build_visit_body(assets, certificate_type, **overrides):
    items = [{"assetId": str(asset.id)} for asset in assets]
    return build_examination_body(certificate_type, assets=items, **overrides)
