from typing import Any

from rest_framework import serializers

from kitproof.accounts.date_range_filters import DATE_VALIDATORS
from kitproof.accounts.models import Site
from kitproof.core.fields import RelatedIdField
from kitproof.core.serializers import CamelCaseSerializer
from kitproof.reports.periods import Period


class PeriodQuerySerializer(CamelCaseSerializer):
    start_date = serializers.DateField(validators=DATE_VALIDATORS, help_text="In each site's time zone.")
    end_date = serializers.DateField(validators=DATE_VALIDATORS, help_text="Inclusive.")

    def validate(self, attrs: dict[str, Any]) -> dict[str, Any]:
        period = Period(attrs.pop("start_date"), attrs.pop("end_date"))
        if period.end_date < period.start_date:
            raise serializers.ValidationError({"endDate": "endDate must not be before startDate."})
        return attrs | {"period": period}


class ReportQuerySerializer(PeriodQuerySerializer):
    site_id = RelatedIdField(Site, source="site", required=False)


class ReportSizeSerializer(CamelCaseSerializer):
    row_count = serializers.IntegerField()
    max_pdf_row_count = serializers.IntegerField()
