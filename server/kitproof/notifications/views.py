from typing import cast
from uuid import UUID

from django_filters import rest_framework as filters
from drf_spectacular.utils import extend_schema
from rest_framework import status
from rest_framework.decorators import action
from rest_framework.mixins import ListModelMixin, RetrieveModelMixin
from rest_framework.request import Request
from rest_framework.response import Response

from kitproof.accounts.models import Session
from kitproof.api.filters import CamelCaseFilterSet
from kitproof.api.views import BaseView, TenantViewSet
from kitproof.core.roles import Role
from kitproof.notifications import inbox, push
from kitproof.notifications.models import Notification, NotificationKind
from kitproof.notifications.selectors import get_notification_settings
from kitproof.notifications.serializers import (
    KindSettingSerializer,
    NotificationSerializer,
    NotificationSettingsSerializer,
    PushTokenSerializer,
    ReadAllSerializer,
)


class NotificationFilterSet(CamelCaseFilterSet):
    kind = filters.ChoiceFilter(choices=NotificationKind.choices)
    ref_id = filters.UUIDFilter()
    is_unread = filters.BooleanFilter(field_name="read_at", lookup_expr="isnull")


class NotificationViewSet(ListModelMixin, RetrieveModelMixin, TenantViewSet):
    model = Notification
    serializer_class = NotificationSerializer
    filterset_class = NotificationFilterSet
    ordering = ("-sent_at", "-id")
    minimum_roles = dict.fromkeys(["list", "retrieve", "mark_read", "mark_all_read"], Role.STAFF)

    @extend_schema(request=None)
    @action(detail=True, methods=["post"], url_path="read")
    def mark_read(self, request: Request, pk: UUID) -> Response:
        return self.build_response(inbox.read_notification(actor=self.user, notification=self.get_object()))

    @extend_schema(request=ReadAllSerializer, responses={204: None})
    @action(detail=False, methods=["post"], url_path="read-all")
    def mark_all_read(self, request: Request) -> Response:
        inbox.read_all_notifications(actor=self.user, **self.validate_body(ReadAllSerializer))
        return Response(status=status.HTTP_204_NO_CONTENT)


class NotificationSettingsView(BaseView):
    minimum_roles = {"get": Role.STAFF, "put": Role.STAFF, "post": Role.STAFF}
    serializer_class = NotificationSettingsSerializer

    def get(self, request: Request) -> Response:
        return Response(NotificationSettingsSerializer(get_notification_settings(self.user)).data)

    def put(self, request: Request) -> Response:
        changes = self.validate_body(NotificationSettingsSerializer)
        stored_settings = inbox.update_notification_settings(actor=self.user, **changes)
        return Response(NotificationSettingsSerializer(stored_settings).data)

    @extend_schema(request=KindSettingSerializer)
    def post(self, request: Request) -> Response:
        """Mute or unmute one kind, and keep the others as they are stored."""
        stored_settings = inbox.set_kind_muted(actor=self.user, **self.validate_body(KindSettingSerializer))
        return Response(NotificationSettingsSerializer(stored_settings).data)


class PushTokenView(BaseView):
    """The push token of the session that makes the request."""

    minimum_roles = {"put": Role.STAFF, "delete": Role.STAFF}

    @extend_schema(request=PushTokenSerializer, responses={204: None})
    def put(self, request: Request) -> Response:
        push.register_push_token(
            session=cast(Session, request.auth), **self.validate_body(PushTokenSerializer)
        )
        return Response(status=status.HTTP_204_NO_CONTENT)

    @extend_schema(responses={204: None})
    def delete(self, request: Request) -> Response:
        push.unregister_push_token(session=cast(Session, request.auth))
        return Response(status=status.HTTP_204_NO_CONTENT)
