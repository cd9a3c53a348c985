import csv

from django.http import HttpResponse
from drf_spectacular.utils import extend_schema
from rest_framework.parsers import MultiPartParser
from rest_framework.request import Request
from rest_framework.response import Response

from kitproof.api.downloads import CSV_CONTENT_TYPE, CSV_RESPONSES
from kitproof.api.views import BaseView, FileViewMixin
from kitproof.core.roles import Role
from kitproof.documents.spreadsheets import escape_formula
from kitproof.imports.assets.importer import ASSET_IMPORTER
from kitproof.imports.assets.serializers import AssetImportResultSerializer, AssetImportSerializer
from kitproof.imports.progress import load_progress
from kitproof.imports.request_serializers import ImportProgressQuerySerializer
from kitproof.imports.result_serializers import ImportProgressSerializer
from kitproof.imports.samples import build_asset_sample, build_shift_sample, build_user_sample
from kitproof.imports.services import import_file
from kitproof.imports.shifts.importer import build_shift_importer
from kitproof.imports.shifts.serializers import ShiftImportResultSerializer, ShiftImportSerializer
from kitproof.imports.users.importer import build_user_importer
from kitproof.imports.users.serializers import UserImportResultSerializer, UserImportSerializer


class ShiftImportView(BaseView):
    parser_classes = [MultiPartParser]

    @extend_schema(request=ShiftImportSerializer, responses=ShiftImportResultSerializer)
    def post(self, request: Request) -> Response:
        """Import a CSV, .xlsx or .xls rota. Nothing is stored unless `errors` is empty."""
        options = self.validate_body(ShiftImportSerializer)
        importer = build_shift_importer(
            week_start=options.pop("week_start", None),
            clock_format=options.pop("clock_format", None),
            shift_code_mapping=options.pop("shift_code_mapping", None),
        )
        result = import_file(actor=self.user, importer=importer, **options)
        return Response(ShiftImportResultSerializer(result).data)


class AssetImportView(BaseView):
    parser_classes = [MultiPartParser]
    minimum_roles = {"post": Role.SUPERVISOR}

    @extend_schema(request=AssetImportSerializer, responses=AssetImportResultSerializer)
    def post(self, request: Request) -> Response:
        """Import a CSV, .xlsx or .xls asset register. Nothing is stored unless `errors` is empty."""
        options = self.validate_body(AssetImportSerializer)
        result = import_file(actor=self.user, importer=ASSET_IMPORTER, **options)
        return Response(AssetImportResultSerializer(result).data)


class UserImportView(BaseView):
    parser_classes = [MultiPartParser]

    @extend_schema(request=UserImportSerializer, responses=UserImportResultSerializer)
    def post(self, request: Request) -> Response:
        """Import a CSV, .xlsx or .xls staff list. Unless `dryRun` is set, new addresses are invited."""
        options = self.validate_body(UserImportSerializer)
        importer = build_user_importer(allow_promotions=options.pop("allow_promotions"))
        result = import_file(actor=self.user, importer=importer, **options)
        return Response(UserImportResultSerializer(result).data)


class ImportProgressView(BaseView):
    minimum_roles = {"get": Role.SUPERVISOR}

    @extend_schema(parameters=[ImportProgressQuerySerializer], responses=ImportProgressSerializer)
    def get(self, request: Request) -> Response:
        """Return the progress of the caller's own import that was sent with `progressId`."""
        progress = load_progress(self.user, **self.validate_query(ImportProgressQuerySerializer))
        return Response(ImportProgressSerializer(progress).data)


class ShiftSampleView(FileViewMixin, BaseView):
    @extend_schema(responses=CSV_RESPONSES)
    def get(self, request: Request) -> HttpResponse:
        return build_csv_response(build_shift_sample(self.user))


class UserSampleView(FileViewMixin, BaseView):
    @extend_schema(responses=CSV_RESPONSES)
    def get(self, request: Request) -> HttpResponse:
        return build_csv_response(build_user_sample(self.user))


class AssetSampleView(FileViewMixin, BaseView):
    minimum_roles = {"get": Role.SUPERVISOR}

    @extend_schema(responses=CSV_RESPONSES)
    def get(self, request: Request) -> HttpResponse:
        return build_csv_response(build_asset_sample(self.user))


def build_csv_response(rows: list[list[str]]) -> HttpResponse:
    # Excel reads a CSV file as UTF-8 only if it starts with a byte order mark.
    response = HttpResponse("\ufeff", content_type=CSV_CONTENT_TYPE)
    csv.writer(response).writerows([escape_formula(cell) for cell in row] for row in rows)
    return response
