from uuid import UUID

from drf_spectacular.utils import extend_schema
from rest_framework import status
from rest_framework.decorators import action
from rest_framework.mixins import ListModelMixin, RetrieveModelMixin
from rest_framework.request import Request
from rest_framework.response import Response

from kitproof.api.views import NameOrderedViewSet
from kitproof.assets.category_schedules import list_default_settings
from kitproof.assets.category_serializers import (
    CategoryEditSerializer,
    CategoryMergeSerializer,
    CategoryPreviewInputSerializer,
    CategoryPreviewSerializer,
    CategorySerializer,
    MergePreviewSerializer,
    NewCategorySerializer,
)
from kitproof.assets.models import Category
from kitproof.core.roles import Role
from kitproof.workflows import categories as services
from kitproof.workflows import category_schedules
from kitproof.workflows.merge_previews import build_merge_preview
from kitproof.workflows.starter_categories import add_starter_categories, list_available_starters
from kitproof.workflows.starter_serializers import StarterCategorySerializer, StarterSelectionSerializer


class CategoryViewSet(ListModelMixin, RetrieveModelMixin, NameOrderedViewSet):
    model = Category
    serializer_class = CategorySerializer
    minimum_roles = {
        "list": Role.STAFF,
        "retrieve": Role.STAFF,
        "create": Role.SUPERVISOR,
        "partial_update": Role.SUPERVISOR,
        "destroy": Role.SUPERVISOR,
        "preview_schedules": Role.SUPERVISOR,
        "preview_merge": Role.SUPERVISOR,
        "merge_category": Role.SUPERVISOR,
    }

    @extend_schema(
        request=NewCategorySerializer, responses={200: CategorySerializer, 201: CategorySerializer}
    )
    def create(self, request: Request) -> Response:
        return self.create_record_once(NewCategorySerializer, services.create_category)

    @extend_schema(request=CategoryEditSerializer)
    def partial_update(self, request: Request, pk: UUID) -> Response:
        """New `schedules` apply to its assets at once. What was changed on an asset itself is kept."""
        category = self.get_object()
        changes = self.validate_body(CategoryEditSerializer)
        return self.build_response(services.update_category(actor=self.user, category=category, **changes))

    def destroy(self, request: Request, pk: UUID) -> Response:
        """Gives 409 while the category has an asset, even an archived one."""
        services.delete_category(actor=self.user, category=self.get_object())
        return Response(status=status.HTTP_204_NO_CONTENT)

    @extend_schema(request=CategoryPreviewInputSerializer, responses=CategoryPreviewSerializer)
    @action(detail=True, methods=["post"], url_path="preview")
    def preview_schedules(self, request: Request, pk: UUID) -> Response:
        """Count the unarchived assets that new default schedules would affect. Nothing is stored."""
        category = self.get_object()
        body = self.validate_body(CategoryPreviewInputSerializer)
        defaults = body.get("schedules", list_default_settings(category))
        return Response(
            CategoryPreviewSerializer(category_schedules.preview_defaults(category, defaults)).data
        )

    @extend_schema(parameters=[CategoryMergeSerializer], responses=MergePreviewSerializer)
    @action(detail=True, url_path="merge-preview")
    def preview_merge(self, request: Request, pk: UUID) -> Response:
        """Count the unarchived assets that a merge would affect."""
        preview = build_merge_preview(self.get_object(), **self.validate_query(CategoryMergeSerializer))
        return Response(MergePreviewSerializer(preview).data)

    @extend_schema(request=CategoryMergeSerializer)
    @action(detail=True, methods=["post"], url_path="merge")
    def merge_category(self, request: Request, pk: UUID) -> Response:
        """Move the assets and requirements of this category to the target, and return the target."""
        source = self.get_object()
        body = self.validate_body(CategoryMergeSerializer)
        return self.build_response(services.merge_categories(actor=self.user, source=source, **body))

    @extend_schema(responses=StarterCategorySerializer(many=True))
    @action(detail=False, url_path="starters", pagination_class=None)
    def list_starters(self, request: Request) -> Response:
        """Return the starters whose category is absent or has no default schedules."""
        starters = list_available_starters(self.user.organisation_id)
        return Response(StarterCategorySerializer(starters, many=True).data)

    @extend_schema(request=StarterSelectionSerializer, responses=CategorySerializer(many=True))
    @list_starters.mapping.post
    def add_starters(self, request: Request) -> Response:
        """Add starter categories and the templates that they lack. No asset or stored template changes."""
        categories = add_starter_categories(actor=self.user, **self.validate_body(StarterSelectionSerializer))
        return Response(CategorySerializer(categories, many=True).data)
