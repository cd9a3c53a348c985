from rest_framework import serializers

from kitproof.accounts.models import Site
from kitproof.api.fields import RelatedIdField
from kitproof.api.serializers import CamelCaseSerializer

DEFAULT_GROUP_COUNT = 10
MAX_GROUP_COUNT = 640


class CertificateExpiryQuerySerializer(CamelCaseSerializer):
    site_id = RelatedIdField(Site, source="site", required=False)
    limit = serializers.IntegerField(
        min_value=1, max_value=MAX_GROUP_COUNT, default=DEFAULT_GROUP_COUNT, help_text="Groups per window."
    )


class CertificateGroupSerializer(CamelCaseSerializer):
    expires_on = serializers.DateField()
    certificate_type_id = serializers.UUIDField()
    site_id = serializers.UUIDField(source="asset_site_id")
    category_id = serializers.UUIDField(allow_null=True)
    asset_ids = serializers.ListField(child=serializers.UUIDField())


class ExpiryWindowSerializer(CamelCaseSerializer):
    max_day_count = serializers.IntegerField(
        help_text="The days from today to its last date. It starts after the previous window; -1 has expired."
    )
    count = serializers.IntegerField(source="certificate_count")
    groups = CertificateGroupSerializer(many=True)
    has_more = serializers.BooleanField()


class CertificateExpiriesSerializer(CamelCaseSerializer):
    windows = ExpiryWindowSerializer(many=True)
