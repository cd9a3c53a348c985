from kitproof.accounts.models import Site
from kitproof.api.fields import RelatedIdField
from kitproof.api.serializers import CamelCaseSerializer
from kitproof.assets.models import Asset


class LabelQuerySerializer(CamelCaseSerializer):
    site_id = RelatedIdField(Site, source="site", required=False)
    asset_id = RelatedIdField(Asset, source="asset", required=False)
