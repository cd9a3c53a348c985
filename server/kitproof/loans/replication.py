from django.db.models import Q

from kitproof.loans.models import OPEN_REQUEST_STATUSES, Loan, LoanRequest
from kitproof.loans.request_serializers import LoanRequestSerializer
from kitproof.loans.serializers import LoanSerializer
from kitproof.sync.registry import ReplicatedEntity, ScopeKind

REPLICATED_ENTITIES = [
    ReplicatedEntity(
        Loan, LoanSerializer, lambda user: Q(returned_at=None), ("returns",), scope_kind=ScopeKind.WORK
    ),
    ReplicatedEntity(
        LoanRequest,
        LoanRequestSerializer,
        lambda user: Q(status__in=OPEN_REQUEST_STATUSES),
        ("asset",),
        scope_kind=ScopeKind.WORK,
    ),
]
