from django.db.models import Q

from kitproof.qualifications.models import Qualification, QualificationType
from kitproof.qualifications.serializers import QualificationSerializer, QualificationTypeSerializer
from kitproof.sync.registry import ReplicatedEntity

REPLICATED_ENTITIES = [
    ReplicatedEntity(QualificationType, QualificationTypeSerializer),
    ReplicatedEntity(Qualification, QualificationSerializer, lambda user: Q(voided_at=None)),
]
