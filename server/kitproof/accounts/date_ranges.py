"""The parameters `startDate` and `endDate`, both inclusive and in the time zone of each row's site."""

from datetime import date
from functools import cached_property
from typing import Any, ClassVar

from django.core.validators import MaxValueValidator, MinValueValidator
from django.db.models import QuerySet
from django_filters import rest_framework as filters
from rest_framework import serializers

from kitproof.accounts.site_calendar import SiteCalendar
from kitproof.api.filters import CamelCaseFilterSet
from kitproof.api.serializers import CamelCaseSerializer
from kitproof.core.limits import MAX_INSTANT, MIN_INSTANT

DATE_VALIDATORS = [MinValueValidator(MIN_INSTANT.date()), MaxValueValidator(MAX_INSTANT.date())]


class DateRangeSerializer(CamelCaseSerializer):
    start_date = serializers.DateField(validators=DATE_VALIDATORS, help_text="In each site's time zone.")
    end_date = serializers.DateField(validators=DATE_VALIDATORS, help_text="Inclusive.")

    def validate(self, attrs: dict[str, Any]) -> dict[str, Any]:
        if attrs["end_date"] < attrs["start_date"]:
            raise serializers.ValidationError({"endDate": "endDate must not be before startDate."})
        return attrs


class SiteDateRangeFilterSet(CamelCaseFilterSet):
    date_field_name: ClassVar[str]

    start_date = filters.DateFilter(method="filter_start_date", validators=DATE_VALIDATORS)
    end_date = filters.DateFilter(method="filter_end_date", validators=DATE_VALIDATORS)

    @cached_property
    def calendar(self) -> SiteCalendar:
        return SiteCalendar(self.request.user.organisation_id)

    def filter_start_date(self, rows: QuerySet[Any], name: str, day: date) -> QuerySet[Any]:
        return rows.filter(self.calendar.build_start_filter(self.date_field_name, day))

    def filter_end_date(self, rows: QuerySet[Any], name: str, day: date) -> QuerySet[Any]:
        return rows.filter(self.calendar.build_end_filter(self.date_field_name, day))
