from django.urls import path

from kitproof.api.routing import build_resource_urls
from kitproof.workflows.views.assets import AssetViewSet
from kitproof.workflows.views.bulk_assets import BulkAssetViewSet
from kitproof.workflows.views.categories import CategoryViewSet
from kitproof.workflows.views.inspections import InspectionViewSet
from kitproof.workflows.views.issues import IssueViewSet
from kitproof.workflows.views.losses import LoanWriteOffView, MissingReportViewSet
from kitproof.workflows.views.registration import RegistrationView
from kitproof.workflows.views.schedules import ScheduleViewSet
from kitproof.workflows.views.sites import SiteViewSet
from kitproof.workflows.views.templates import TemplateArchiveView
from kitproof.workflows.views.uploads import MediaUploadView
from kitproof.workflows.views.users import UserViewSet

urlpatterns = [
    path("auth/register", RegistrationView.as_view()),
    path("loans/<uuid:pk>/write-off", LoanWriteOffView.as_view()),
    path("media", MediaUploadView.as_view()),
    path("templates/<uuid:pk>/archive", TemplateArchiveView.as_view()),
    *build_resource_urls("assets", AssetViewSet),
    *build_resource_urls("assets", BulkAssetViewSet),
    *build_resource_urls("categories", CategoryViewSet),
    *build_resource_urls("inspections", InspectionViewSet),
    *build_resource_urls("issues", IssueViewSet),
    *build_resource_urls("missing-reports", MissingReportViewSet),
    *build_resource_urls("schedules", ScheduleViewSet),
    *build_resource_urls("users", UserViewSet),
    *build_resource_urls("sites", SiteViewSet),
]
