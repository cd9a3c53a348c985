from typing import Any

from rest_framework import serializers

from kitproof.accounts.date_ranges import DateRangeSerializer
from kitproof.accounts.models import Site
from kitproof.api.fields import InstantField, RelatedIdField
from kitproof.api.serializers import CamelCaseSerializer
from kitproof.reports.periods import Period


class PeriodQuerySerializer(DateRangeSerializer):
    def validate(self, attrs: dict[str, Any]) -> dict[str, Any]:
        attrs = super().validate(attrs)
        period = Period(attrs.pop("start_date"), attrs.pop("end_date"))
        return attrs | {"period": period}


class SiteQuerySerializer(CamelCaseSerializer):
    site_id = RelatedIdField(Site, source="site", required=False)


class ReportQuerySerializer(PeriodQuerySerializer, SiteQuerySerializer):
    pass


class ReportSizeSerializer(CamelCaseSerializer):
    row_count = serializers.IntegerField()
    max_pdf_row_count = serializers.IntegerField()
    max_xlsx_row_count = serializers.IntegerField()


class PastStateQuerySerializer(CamelCaseSerializer):
    at = InstantField()
