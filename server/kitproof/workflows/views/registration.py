from drf_spectacular.utils import extend_schema
from rest_framework import status
from rest_framework.request import Request
from rest_framework.response import Response

from kitproof.accounts import auth_serializers as serializers
from kitproof.accounts.rate_limits import count_attempt, get_client_address
from kitproof.accounts.sessions import create_session
from kitproof.accounts.setup_code import check_setup_code, is_setup_code_required
from kitproof.api.views import PublicView
from kitproof.workflows.registration import is_registration_open, register_organisation


class RegistrationView(PublicView):
    @extend_schema(responses=serializers.RegistrationStatusSerializer)
    def get(self, request: Request) -> Response:
        """Report whether this server accepts a new organisation."""
        values = {"is_open": is_registration_open(), "is_setup_code_required": is_setup_code_required()}
        return Response(serializers.RegistrationStatusSerializer(values).data)

    @extend_schema(
        request=serializers.RegistrationSerializer, responses={201: serializers.SessionTokensSerializer}
    )
    def post(self, request: Request) -> Response:
        """Create an organisation with its first site, first Admin and starter templates."""
        registration = self.validate_body(serializers.RegistrationSerializer)
        count_attempt("registration_per_address", get_client_address(request))
        count_attempt("registration_per_account", registration["email"])
        check_setup_code(registration.pop("setup_code"))
        tokens = create_session(register_organisation(**registration))
        return Response(serializers.SessionTokensSerializer(tokens).data, status.HTTP_201_CREATED)
