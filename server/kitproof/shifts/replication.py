from datetime import timedelta

from django.db.models import Q
from django.utils import timezone

from kitproof.shifts.models import Shift
from kitproof.shifts.serializers import ShiftSerializer
from kitproof.sync.registry import ReplicatedEntity, ScopeKind

# There is no upper bound: a delta pull carries only writes, so it would miss a shift that time alone
# brought into range. Devices delete the shifts that pass the lower bound.
REPLICATED_HISTORY = timedelta(days=21)

REPLICATED_ENTITIES = [
    ReplicatedEntity(
        Shift,
        ShiftSerializer,
        lambda user: Q(start__gte=timezone.now() - REPLICATED_HISTORY),
        scope_kind=ScopeKind.WORK,
    )
]
