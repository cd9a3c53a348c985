from uuid import UUID

from drf_spectacular.utils import extend_schema
from rest_framework.request import Request
from rest_framework.response import Response

from kitproof.accounts import borrowers
from kitproof.accounts.models import User
from kitproof.accounts.serializers import BorrowerInputSerializer, NewBorrowerSerializer, UserSerializer
from kitproof.api.views import TenantViewSet
from kitproof.core.roles import Role


class BorrowerViewSet(TenantViewSet):
    model = User
    serializer_class = UserSerializer
    minimum_roles = {"create": Role.SUPERVISOR, "partial_update": Role.SUPERVISOR}

    @extend_schema(request=NewBorrowerSerializer, responses={200: UserSerializer, 201: UserSerializer})
    def create(self, request: Request) -> Response:
        """Add a user who can borrow but not sign in. `GET /users?canSignIn=false` lists them."""
        return self.create_record_once(NewBorrowerSerializer, borrowers.create_borrower)

    @extend_schema(request=BorrowerInputSerializer)
    def partial_update(self, request: Request, pk: UUID) -> Response:
        borrower = self.get_object()
        changes = self.validate_body(BorrowerInputSerializer)
        return self.build_response(borrowers.update_borrower(actor=self.user, borrower=borrower, **changes))
