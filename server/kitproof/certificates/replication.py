from django.db.models import Q

from kitproof.certificates.models import Certificate, CertificateType
from kitproof.certificates.serializers import CertificateSerializer, CertificateTypeSerializer
from kitproof.sync.registry import ReplicatedEntity, ScopeKind

REPLICATED_ENTITIES = [
    ReplicatedEntity(CertificateType, CertificateTypeSerializer, scope_kind=ScopeKind.REGISTER),
    ReplicatedEntity(
        Certificate, CertificateSerializer, lambda user: Q(is_current=True), scope_kind=ScopeKind.REGISTER
    ),
]
