from django.db.models import Q

from kitproof.issues.models import Issue
from kitproof.issues.serializers import IssueSerializer
from kitproof.sync.registry import ReplicatedEntity, ScopeKind

REPLICATED_ENTITIES = [
    ReplicatedEntity(Issue, IssueSerializer, lambda user: Q(resolved_at=None), scope_kind=ScopeKind.REGISTER)
]
