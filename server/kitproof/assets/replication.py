from kitproof.assets.category_serializers import CategorySerializer
from kitproof.assets.models import Asset, Category
from kitproof.assets.serializers import AssetSerializer
from kitproof.sync.registry import ReplicatedEntity, ScopeKind

REPLICATED_ENTITIES = [
    ReplicatedEntity(Category, CategorySerializer, scope_kind=ScopeKind.REGISTER),
    ReplicatedEntity(Asset, AssetSerializer, scope_kind=ScopeKind.REGISTER),
]
