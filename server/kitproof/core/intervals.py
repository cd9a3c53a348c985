from django.db.models import Value
from django.db.models.functions import Coalesce

from kitproof.core.limits import MAX_INSTANT


def build_interval_end(field_name: str) -> Coalesce:
    """Replace a null end with `MAX_INSTANT`, so that one index range holds closed and open intervals."""
    return Coalesce(field_name, Value(MAX_INSTANT))
