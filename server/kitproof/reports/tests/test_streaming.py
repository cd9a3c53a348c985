from django.db.models import Func, IntegerField

from kitproof.accounts.models import Site
from kitproof.reports.tabular.csv_files import copy_as_csv


def test_closing_the_stream_cancels_the_query(transactional_db, tenant):
    numbers = Func(1, 2_000_000_000, function="generate_series", output_field=IntegerField())
    chunks = copy_as_csv(Site.unscoped.values_list(numbers))
    next(chunks)

    chunks.close()

    assert Site.unscoped.count() == 1
