from uuid import UUID

from drf_spectacular.utils import extend_schema
from rest_framework import status
from rest_framework.decorators import action
from rest_framework.mixins import ListModelMixin, RetrieveModelMixin
from rest_framework.request import Request
from rest_framework.response import Response

from kitproof.api.views import TenantViewSet
from kitproof.assets.category_serializers import (
    CategoryEditSerializer,
    CategoryMergeSerializer,
    CategorySerializer,
    NewCategorySerializer,
)
from kitproof.assets.models import Category
from kitproof.core.roles import Role
from kitproof.workflows import categories as services


class CategoryViewSet(ListModelMixin, RetrieveModelMixin, TenantViewSet):
    model = Category
    serializer_class = CategorySerializer
    ordering = ("name", "id")
    minimum_roles = {
        "list": Role.STAFF,
        "retrieve": Role.STAFF,
        "create": Role.SUPERVISOR,
        "partial_update": Role.SUPERVISOR,
        "destroy": Role.SUPERVISOR,
        "merge_category": Role.SUPERVISOR,
    }

    @extend_schema(
        request=NewCategorySerializer, responses={200: CategorySerializer, 201: CategorySerializer}
    )
    def create(self, request: Request) -> Response:
        return self.create_record_once(NewCategorySerializer, services.create_category)

    @extend_schema(request=CategoryEditSerializer)
    def partial_update(self, request: Request, pk: UUID) -> Response:
        category = self.get_object()
        changes = self.validate_body(CategoryEditSerializer)
        return self.build_response(services.update_category(actor=self.user, category=category, **changes))

    def destroy(self, request: Request, pk: UUID) -> Response:
        """Gives 409 while the category has an asset, even an archived one."""
        services.delete_category(actor=self.user, category=self.get_object())
        return Response(status=status.HTTP_204_NO_CONTENT)

    @extend_schema(request=CategoryMergeSerializer)
    @action(detail=True, methods=["post"], url_path="merge")
    def merge_category(self, request: Request, pk: UUID) -> Response:
        """Move the assets and requirements of this category to the target, and return the target."""
        source = self.get_object()
        body = self.validate_body(CategoryMergeSerializer)
        return self.build_response(services.merge_categories(actor=self.user, source=source, **body))
