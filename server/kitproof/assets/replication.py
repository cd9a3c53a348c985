from kitproof.assets.models import Asset
from kitproof.assets.serializers import AssetSerializer
from kitproof.sync.registry import ReplicatedEntity

REPLICATED_ENTITIES = [ReplicatedEntity(Asset, AssetSerializer)]
