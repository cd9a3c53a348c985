from datetime import timedelta

import pytest
from django.utils import timezone

from kitproof.accounts.models import ErasureMarker
from kitproof.accounts.tasks import delete_expired_erasure_markers
from kitproof.accounts.tests.factories import create_borrower
from kitproof.imports.tests.files import get_counts, get_errors, get_skipped_rows
from kitproof.imports.tests.user_files import get_user
from kitproof.privacy.tests.factories import post_erasure

HEADER = "Name,Email,Company\n"


def test_address_identifies_a_renamed_user(tenant, sam, import_users):
    import_users(f"{HEADER}Samuel Reed,SAM@example.com")

    assert get_user(tenant, "Samuel Reed")["id"] == str(sam.id)


@pytest.mark.usefixtures("sam")
def test_row_without_an_address_matches_a_user_by_name(import_users):
    assert get_counts(import_users(f'{HEADER}"REED, Sam"')) == (0, 0, 1)


def test_added_address_invites_the_existing_borrower(tenant, import_users):
    borrower = create_borrower(tenant, name="Dan Price")

    import_users(f"{HEADER}Dan Price,dan@example.com")

    user = get_user(tenant, "Dan Price")
    assert (user["id"], user["status"]) == (str(borrower.id), "invited")


@pytest.mark.usefixtures("sam")
def test_known_name_with_another_address_is_a_listed_namesake(import_users):
    result = import_users(f"{HEADER}Sam Reed,other.sam@example.com")

    assert (get_counts(result), result["namesakeNames"]) == ((1, 0, 0), ["Sam Reed"])


def test_namesakes_in_one_file_stay_apart_when_it_is_repeated(import_users):
    content = f"{HEADER}Dan Price,dan@example.com\nDan Price\nDan Price,,Northside\nDan Price,,Acme"
    import_users(content)

    assert get_counts(import_users(content)) == (0, 0, 4)


def test_name_that_fits_two_users_is_refused(tenant, import_users):
    for company in ["Northside", "Acme"]:
        create_borrower(tenant, name="Dan Price", company=company)

    assert get_errors(import_users(f"{HEADER}Dan Price")) == [(2, "Name", "user_ambiguous")]


def test_differing_rows_for_one_address_are_refused(import_users):
    result = import_users(f"{HEADER}Dan Price,office@example.com\nOla Nowak,office@example.com")

    assert get_errors(result) == [(3, "Email", "user_repeated")]


def test_identical_row_is_skipped(import_users):
    assert get_skipped_rows(import_users(f"{HEADER}Dan Price\nDan Price")) == [(3, "repeated_row")]


def test_address_in_another_organisation_is_refused(other_tenant, import_users):
    result = import_users(f"{HEADER}Dan Price,{other_tenant.staff.email}")

    assert get_errors(result) == [(2, "Email", "email_in_use")]


@pytest.mark.parametrize("email", ["colin@example.com", "colin.new@example.com", ""])
def test_deactivated_user_is_skipped(tenant, import_users, email):
    tenant.create_user(name="Colin Firbank", email="colin@example.com", is_active=False)

    result = import_users(f"{HEADER}Colin Firbank,{email}")

    assert (get_skipped_rows(result), get_counts(result)) == ([(2, "user_deactivated")], (0, 0, 0))


def test_address_of_an_erased_user_is_skipped(tenant, sam, import_users):
    post_erasure(tenant, sam)

    result = import_users(f"{HEADER}Samuel Reed,SAM@example.com")

    assert (get_skipped_rows(result), get_counts(result)) == ([(2, "user_erased")], (0, 0, 0))


@pytest.mark.parametrize("email", ["other.sam@example.com", ""])
def test_namesake_of_an_erased_user_is_added(tenant, sam, import_users, email):
    post_erasure(tenant, sam)

    assert get_counts(import_users(f"{HEADER}Sam Reed,{email}")) == (1, 0, 0)


@pytest.mark.parametrize(("age_days", "expected_count"), [(330, 1), (367, 0)])
def test_erasure_marker_is_deleted_within_a_year(tenant, sam, time_machine, age_days, expected_count):
    post_erasure(tenant, sam)
    time_machine.move_to(timezone.now() + timedelta(days=age_days))

    delete_expired_erasure_markers()

    assert ErasureMarker.objects.count() == expected_count


def test_erasure_in_another_organisation_skips_nobody(other_tenant, import_users):
    post_erasure(other_tenant, other_tenant.create_user(email="dan@example.com"))

    assert get_counts(import_users(f"{HEADER}Dan Price,dan@example.com")) == (1, 0, 0)
