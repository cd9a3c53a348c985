from django.db.models import Q

from kitproof.assignments.models import OPEN_STATUSES, Assignment
from kitproof.assignments.serializers import AssignmentSerializer
from kitproof.sync.registry import ReplicatedEntity, ScopeKind

REPLICATED_ENTITIES = [
    ReplicatedEntity(
        Assignment, AssignmentSerializer, lambda user: Q(status__in=OPEN_STATUSES), scope_kind=ScopeKind.WORK
    )
]
