from django.db.models import Q

from kitproof.qualifications.models import Qualification, QualificationType
from kitproof.qualifications.serializers import QualificationSerializer, QualificationTypeSerializer
from kitproof.sync.registry import ReplicatedEntity, ScopeKind

REPLICATED_ENTITIES = [
    ReplicatedEntity(QualificationType, QualificationTypeSerializer, scope_kind=ScopeKind.REGISTER),
    ReplicatedEntity(
        Qualification, QualificationSerializer, lambda user: Q(voided_at=None), scope_kind=ScopeKind.WORK
    ),
]
