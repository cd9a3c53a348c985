from drf_spectacular.utils import extend_schema
from rest_framework.request import Request
from rest_framework.response import Response

from kitproof.api.views import BaseView
from kitproof.core.roles import Role
from kitproof.sync.cursors import decode_cursor
from kitproof.sync.selectors import get_sync_page
from kitproof.sync.serializers import SyncPageSerializer, SyncQuerySerializer


class SyncView(BaseView):
    minimum_roles = {"get": Role.STAFF}

    @extend_schema(parameters=[SyncQuerySerializer], responses=SyncPageSerializer)
    def get(self, request: Request) -> Response:
        """Return the changes to the user's working set since `cursor`."""
        cursor = decode_cursor(self.validate_query(SyncQuerySerializer)["cursor"])
        page = get_sync_page(self.user, cursor)
        return Response(SyncPageSerializer(page, context={"request": request}).data)
