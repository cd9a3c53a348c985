from drf_spectacular.utils import extend_schema
from rest_framework.request import Request
from rest_framework.response import Response

from kitproof.api.views import BaseView
from kitproof.core.roles import Role
from kitproof.sync.cursors import decode_cursors
from kitproof.sync.scopes import get_working_set_scope, list_scopes
from kitproof.sync.selectors import get_sync_page
from kitproof.sync.serializers import SyncPageSerializer, SyncQuerySerializer


class SyncView(BaseView):
    minimum_roles = {"get": Role.STAFF}

    @extend_schema(parameters=[SyncQuerySerializer], responses=SyncPageSerializer)
    def get(self, request: Request) -> Response:
        """Return the changes to the user's working set since `cursor`."""
        query = self.validate_query(SyncQuerySerializer)
        scopes = list_scopes(self.user) if query["by_scope"] else [get_working_set_scope(self.user)]
        page = get_sync_page(self.user, scopes, decode_cursors(query["cursor"]))
        return Response(SyncPageSerializer(page).data)
