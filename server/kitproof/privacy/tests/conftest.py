from datetime import timedelta

import pytest
from django.utils import timezone


@pytest.fixture
def advance_years(time_machine):
    return lambda years: time_machine.move_to(timezone.now() + timedelta(days=366 * years))
