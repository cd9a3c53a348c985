from django_filters import rest_framework as filters

from kitproof.api.filters import CamelCaseFilterSet


class CertificateFilterSet(CamelCaseFilterSet):
    asset_id = filters.UUIDFilter()
    certificate_type_id = filters.UUIDFilter()
    visit_id = filters.UUIDFilter()
    is_current = filters.BooleanFilter()
