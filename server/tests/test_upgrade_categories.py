"""The category strings of a released version become rows."""

import pytest
from django.db import connection

from kitproof.assets.models import Asset
from tests import releases

pytestmark = pytest.mark.django_db

SPELLINGS_BY_TAG = {"IN-DATE": "CHAIN  hoists", "REPAIRED": "Chain hoists", "LOAN-RETURNED": "Chain hoists"}


def test_spellings_become_one_category_with_the_most_used_name():
    releases.load_dump("1.1.0")
    with connection.cursor() as cursor:
        for asset_tag, spelling in SPELLINGS_BY_TAG.items():
            cursor.execute(
                "UPDATE assets_asset SET category = %s WHERE asset_tag = %s", [spelling, asset_tag]
            )

    releases.apply_migrations()

    assets = Asset.unscoped.filter(asset_tag__in=SPELLINGS_BY_TAG)
    assert (
        list(assets.values_list("category_name", "category__name")) == [("Chain hoists", "Chain hoists")] * 3
    )
