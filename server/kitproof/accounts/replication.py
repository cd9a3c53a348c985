from kitproof.accounts.models import Organisation, Site, Team, User
from kitproof.accounts.serializers import (
    OrganisationSerializer,
    SiteSerializer,
    TeamSerializer,
    UserSerializer,
)
from kitproof.sync.registry import ReplicatedEntity

REPLICATED_ENTITIES = [
    ReplicatedEntity(Organisation, OrganisationSerializer),
    ReplicatedEntity(Site, SiteSerializer),
    ReplicatedEntity(Team, TeamSerializer),
    ReplicatedEntity(User, UserSerializer),
]
