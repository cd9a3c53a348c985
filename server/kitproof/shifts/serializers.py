from kitproof.accounts.models import Site, User
from kitproof.api.fields import InstantField, RelatedIdField
from kitproof.api.serializers import CamelCaseSerializer, IdempotentInputSerializer, OutputSerializer
from kitproof.shifts.models import Shift


class ShiftSerializer(OutputSerializer):
    class Meta:
        model = Shift
        fields = ["id", "user_id", "site_id", "start", "end", "source", "external_id"]


class ShiftInputSerializer(CamelCaseSerializer):
    user_id = RelatedIdField(User, source="user")
    site_id = RelatedIdField(Site, source="site")
    start = InstantField()
    end = InstantField()


class NewShiftSerializer(ShiftInputSerializer, IdempotentInputSerializer):
    """A shift with the same user, site, start and end as a stored one returns that shift."""
