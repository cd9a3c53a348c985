from uuid import UUID

from drf_spectacular.utils import extend_schema
from rest_framework import status
from rest_framework.mixins import ListModelMixin, RetrieveModelMixin
from rest_framework.request import Request
from rest_framework.response import Response

from kitproof.accounts import organisations, serializers, teams
from kitproof.accounts.models import Team
from kitproof.api.views import BaseView, NameOrderedViewSet
from kitproof.core.roles import Role


class OrganisationView(BaseView):
    minimum_roles = {"get": Role.STAFF}

    @extend_schema(responses=serializers.OrganisationSerializer)
    def get(self, request: Request) -> Response:
        return Response(serializers.OrganisationSerializer(self.user.organisation).data)

    @extend_schema(
        request=serializers.OrganisationInputSerializer, responses=serializers.OrganisationSerializer
    )
    def patch(self, request: Request) -> Response:
        changes = self.validate_body(serializers.OrganisationInputSerializer)
        organisation = organisations.update_organisation(actor=self.user, **changes)
        return Response(serializers.OrganisationSerializer(organisation).data)


class TeamViewSet(ListModelMixin, RetrieveModelMixin, NameOrderedViewSet):
    model = Team
    serializer_class = serializers.TeamSerializer
    minimum_roles = {"list": Role.STAFF, "retrieve": Role.STAFF}

    @extend_schema(
        request=serializers.NewTeamSerializer, responses={200: serializer_class, 201: serializer_class}
    )
    def create(self, request: Request) -> Response:
        return self.create_record_once(serializers.NewTeamSerializer, teams.create_team)

    @extend_schema(request=serializers.TeamEditSerializer)
    def partial_update(self, request: Request, pk: UUID) -> Response:
        team = self.get_object()
        changes = self.validate_body(serializers.TeamEditSerializer)
        return self.build_response(teams.update_team(actor=self.user, team=team, **changes))

    def destroy(self, request: Request, pk: UUID) -> Response:
        """Delete a team that no asset or assignment refers to."""
        teams.delete_team(actor=self.user, team=self.get_object())
        return Response(status=status.HTTP_204_NO_CONTENT)
