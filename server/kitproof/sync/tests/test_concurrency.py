from concurrent.futures import ThreadPoolExecutor

import pytest
from django.db import connection

from kitproof.assets.tests.factories import create_asset
from kitproof.issues.tests.factories import create_issue
from kitproof.sync.tests.pulling import get_current_cursor, pull_changes, pull_records
from kitproof.writes.transaction import begin_write
from tests.concurrency import run_concurrently

pytestmark = pytest.mark.django_db(transaction=True)


def run_on_other_connection(function):
    return run_concurrently(lambda _: function(), 1)[0]


def get_issue_ids(changes):
    return {change["id"] for change in changes if change["entity"] == "issue"}


def test_pulls_during_concurrent_commits_skip_no_row(tenant, monkeypatch):
    monkeypatch.setattr("kitproof.sync.selectors.PAGE_SIZE", 3)
    asset = create_asset(tenant)
    cursor = get_current_cursor(tenant.staff_client)
    pulled_ids = set()

    def report_issues(_):
        return [str(create_issue(tenant, asset, severity="low").id) for _ in range(10)]

    with ThreadPoolExecutor(1) as executor:
        writers = executor.submit(run_concurrently, report_issues, 5)
        while not writers.done():
            changes, cursor = pull_changes(tenant.staff_client, cursor)
            pulled_ids |= get_issue_ids(changes)
    pulled_ids |= pull_records(tenant.staff_client, "issue", cursor).keys()

    assert pulled_ids == {issue_id for issue_ids in writers.result() for issue_id in issue_ids}


def test_write_that_is_uncommitted_during_pull_arrives_in_next_pull(tenant):
    first_cursor = get_current_cursor(tenant.staff_client)

    with begin_write(tenant.admin) as write:
        write.update_row(tenant.site, name="Renamed")
        _, cursor = run_on_other_connection(lambda: pull_changes(tenant.staff_client, first_cursor))

    assert pull_records(tenant.staff_client, "site", cursor)[str(tenant.site.id)]["name"] == "Renamed"


def test_commit_after_each_query_of_pull_is_not_skipped(tenant):
    asset = create_asset(tenant)
    cursor = get_current_cursor(tenant.staff_client)
    committed_ids = set()

    def commit_after_query(execute, *arguments):
        query_result = execute(*arguments)
        committed_ids.add(str(run_on_other_connection(lambda: create_issue(tenant, asset)).id))
        return query_result

    with connection.execute_wrapper(commit_after_query):
        first_changes, cursor = pull_changes(tenant.staff_client, cursor)
    second_changes, _ = pull_changes(tenant.staff_client, cursor)

    assert len(committed_ids) >= 3
    assert get_issue_ids(first_changes + second_changes) == committed_ids
