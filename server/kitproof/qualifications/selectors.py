from collections.abc import Iterable
from uuid import UUID

from django.db.models import Exists, OuterRef, Q, QuerySet

from kitproof.assets.models import Asset
from kitproof.assets.user_state import QualificationSummary, UserState
from kitproof.core.text_keys import build_sort_key
from kitproof.qualifications.models import Qualification, QualificationType


def get_required_type_ids(asset: Asset) -> list[UUID]:
    return asset.category.qualification_type_ids if asset.category else []


def load_user_state(asset: Asset, user_id: UUID) -> UserState:
    # Django sends no query for an empty `__in`, so an asset without a requirement costs none here.
    qualifications = Qualification.unscoped.filter(
        user_id=user_id, qualification_type_id__in=get_required_type_ids(asset), voided_at=None
    )
    return build_user_state(asset, qualifications)


def build_user_state(asset: Asset, qualifications: Iterable[Qualification]) -> UserState:
    return UserState(
        required_type_ids=[str(type_id) for type_id in get_required_type_ids(asset)],
        qualifications=[summarise_qualification(qualification) for qualification in qualifications],
        time_zone=asset.site.time_zone,
    )


def describe_required_types(asset: Asset) -> str:
    """Return text such as "CPCS card or NPORS card"."""
    types = QualificationType.unscoped.filter(pk__in=get_required_type_ids(asset))
    return " or ".join(types.order_by(build_sort_key("name")).values_list("name", flat=True))


def summarise_qualification(qualification: Qualification) -> QualificationSummary:
    return {
        "id": str(qualification.id),
        "qualificationTypeId": str(qualification.qualification_type_id),
        "expiresOn": qualification.expires_on.isoformat() if qualification.expires_on else None,
    }


def get_unrenewed_qualifications(organisation_id: UUID) -> QuerySet[Qualification]:
    """Return those of active users that have an expiry date, and that no other of their type outlasts."""
    qualifications = Qualification.get_organisation_rows(organisation_id).filter(voided_at=None)
    expires_on = OuterRef("expires_on")
    renewals = qualifications.filter(
        Q(expires_on=None) | Q(expires_on__gt=expires_on) | Q(expires_on=expires_on, pk__gt=OuterRef("pk")),
        user=OuterRef("user"),
        qualification_type=OuterRef("qualification_type"),
    )
    return qualifications.filter(~Exists(renewals), expires_on__isnull=False, user__is_active=True)
