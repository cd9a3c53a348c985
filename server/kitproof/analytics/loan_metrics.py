from typing import Any

from django.db.models import Count, F

from kitproof.analytics.scope import Scope
from kitproof.loans.models import IS_WRITTEN_OFF, Loan


def count_write_offs(scope: Scope) -> list[Any]:
    loans = scope.get_asset_records(Loan).filter(IS_WRITTEN_OFF, scope.build_period_filter("written_off_at"))
    counts = loans.values(outcome=F("write_off_outcome")).annotate(count=Count("*"))
    return list(counts.order_by("-count", "outcome"))
