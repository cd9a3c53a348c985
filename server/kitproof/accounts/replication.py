from kitproof.accounts.models import Organisation, Site, Team, User
from kitproof.accounts.serializers import (
    OrganisationSerializer,
    SiteSerializer,
    TeamSerializer,
    UserSerializer,
)
from kitproof.sync.registry import ReplicatedEntity, ScopeKind

REPLICATED_ENTITIES = [
    ReplicatedEntity(Organisation, OrganisationSerializer, scope_kind=ScopeKind.REGISTER),
    ReplicatedEntity(Site, SiteSerializer, scope_kind=ScopeKind.REGISTER),
    ReplicatedEntity(Team, TeamSerializer, scope_kind=ScopeKind.REGISTER),
    ReplicatedEntity(User, UserSerializer, scope_kind=ScopeKind.DIRECTORY),
]
