import re
from datetime import timedelta
from smtplib import SMTPDataError

import pytest
import time_machine
from django.test import Client
from django.utils import timezone

from kitproof.accounts import tasks
from kitproof.accounts.models import PasswordLink, Session
from kitproof.accounts.sessions import create_session
from kitproof.accounts.tests.factories import NEW_PASSWORD, build_user_body
from kitproof.accounts.tests.requests import patch_user, post_login, post_refresh, post_reset
from tests.concurrency import run_concurrently


def get_last_link(mailbox):
    return re.search(r"http\S+", mailbox.collect_messages()[-1].get_body("plain").get_content())[0]


def submit_password(url, password=NEW_PASSWORD, confirmation=None):
    return Client(enforce_csrf_checks=True).post(
        url, {"password": password, "confirmation": confirmation or password}
    )


def advance_clock(**duration):
    return time_machine.travel(timezone.now() + timedelta(**duration))


@pytest.fixture
def invited_user(tenant):
    return tenant.admin_client.post("/users", build_user_body()).json()


@pytest.fixture
def invitation_url(invited_user, mailbox):
    return get_last_link(mailbox)


@pytest.fixture
def reset_url(tenant, mailbox):
    post_reset(tenant.staff.email.upper())
    return get_last_link(mailbox)


def test_invited_user_signs_in_with_chosen_password(invitation_url):
    submit_password(invitation_url)

    assert post_login("sam@example.com", NEW_PASSWORD).json()["user"]["mustChangePassword"] is False


def test_resent_invitation_replaces_previous_link(tenant, invited_user, invitation_url, mailbox, client):
    tenant.admin_client.post(f"/users/{invited_user['id']}/invitation")

    assert [client.get(url).status_code for url in (invitation_url, get_last_link(mailbox))] == [410, 200]


def test_accepted_invitation_cannot_be_resent(tenant, invited_user, invitation_url):
    submit_password(invitation_url)

    response = tenant.admin_client.post(f"/users/{invited_user['id']}/invitation")

    assert response.json()["code"] == "user_not_invited"


def test_corrected_address_receives_new_invitation(tenant, invited_user, invitation_url, mailbox):
    patch_user(tenant, invited_user["id"], email="reed@example.com")

    assert [message["To"] for message in mailbox.collect_messages()] == [
        "sam@example.com",
        "reed@example.com",
    ]


@pytest.mark.parametrize("changes", [{"email": "reed@example.com"}, {"active": False}])
def test_user_change_invalidates_link(tenant, reset_url, changes):
    patch_user(tenant, tenant.staff.id, **changes)

    assert submit_password(reset_url).status_code == 410


@pytest.mark.parametrize(
    ("url_fixture", "age", "expected_status"),
    [
        ("reset_url", {"minutes": 55}, 200),
        ("reset_url", {"minutes": 61}, 410),
        ("invitation_url", {"days": 6}, 200),
        ("invitation_url", {"days": 7, "minutes": 1}, 410),
    ],
)
def test_link_expires(tenant, request, url_fixture, age, expected_status):
    url = request.getfixturevalue(url_fixture)

    with advance_clock(**age):
        assert submit_password(url).status_code == expected_status


def test_opening_link_does_not_use_it(reset_url, client):
    client.get(reset_url)

    assert "Password changed" in submit_password(reset_url).text


@pytest.mark.django_db(transaction=True)
def test_link_is_single_use_under_concurrency(reset_url):
    status_codes = run_concurrently(lambda index: submit_password(reset_url).status_code, 4)

    assert sorted(status_codes) == [200, 410, 410, 410]


@pytest.mark.parametrize("suffix", ["x", "%00", "%F0%9F%94%91"])
def test_altered_token_is_refused(reset_url, suffix):
    assert submit_password(reset_url + suffix).status_code == 410


def test_page_explains_weak_password(reset_url):
    assert "This password is too common." in submit_password(reset_url, "password123").text


def test_page_explains_mismatched_confirmation(reset_url):
    assert "The two passwords do not match." in submit_password(reset_url, confirmation="other").text


def test_reset_ends_sessions(tenant, reset_url):
    tokens = create_session(tenant.staff)

    submit_password(reset_url)

    assert post_refresh(tokens).status_code == 401


def test_reset_response_does_not_reveal_address(tenant):
    responses = [post_reset(email) for email in (tenant.staff.email, "unknown@example.com")]

    assert [(response.status_code, response.content) for response in responses] == [(204, b"")] * 2


@pytest.mark.parametrize("email", ["unknown@example.com", "deactivated@example.com"])
def test_reset_sends_nothing_without_active_user(tenant, mailbox, email):
    tenant.create_user(email="deactivated@example.com", is_active=False)

    post_reset(email)

    assert mailbox.collect_messages() == []


@pytest.fixture
def invitation_with_markup(tenant, invited_user, mailbox):
    """The invitation email of an organisation whose name holds HTML and a line break."""
    tenant.admin_client.patch("/organisation", {"name": "<b>A&B</b>\nBcc: x"})
    [message] = mailbox.collect_messages()
    return message


def test_organisation_name_cannot_add_an_email_header(invitation_with_markup):
    assert invitation_with_markup["Subject"] == "Join <b>A&B</b> Bcc: x on Kitproof"


def test_organisation_name_is_unescaped_in_the_plain_body(invitation_with_markup):
    assert "<b>A&B</b>" in invitation_with_markup.get_body("plain").get_content()


def test_organisation_name_is_escaped_in_the_html_body(invitation_with_markup):
    assert "&lt;b&gt;A&amp;B" in invitation_with_markup.get_body("html").get_content()


def test_organisation_name_is_escaped_in_the_password_page(invitation_with_markup, mailbox, client):
    assert "&lt;b&gt;A&amp;B" in client.get(get_last_link(mailbox)).text


def test_email_is_retried_after_smtp_failure(invited_user, mailbox, monkeypatch):
    monkeypatch.setattr(tasks, "enqueue_task", lambda task, *arguments: task(*arguments))
    mailbox.is_refusing = True
    with pytest.raises(SMTPDataError):
        mailbox.collect_messages()
    mailbox.is_refusing = False

    with advance_clock(minutes=2):
        tasks.retry_unsent_password_links()

    assert [message["To"] for message in mailbox.messages] == ["sam@example.com"]


@pytest.fixture
def refused_user_url(invited_user, mailbox):
    """The URL of a user whose invitation the SMTP server has refused once."""
    mailbox.is_refusing = True
    with pytest.raises(SMTPDataError):
        mailbox.collect_messages()
    mailbox.is_refusing = False
    return f"/users/{invited_user['id']}"


def test_admin_sees_that_an_invitation_was_refused(tenant, refused_user_url):
    assert tenant.admin_client.get(refused_user_url).json()["hasInvitationFailed"] is True


def test_successful_retry_clears_the_invitation_failure(tenant, refused_user_url, mailbox):
    with advance_clock(minutes=2):
        mailbox.collect_messages()

    assert tenant.admin_client.get(refused_user_url).json()["hasInvitationFailed"] is False


def test_corrected_address_clears_the_invitation_failure(tenant, refused_user_url):
    response = tenant.admin_client.patch(refused_user_url, {"email": "sam.reed@example.com"})

    assert response.json()["hasInvitationFailed"] is False


def test_delivered_email_is_not_sent_again(invitation_url, mailbox):
    with advance_clock(hours=1):
        assert len(mailbox.collect_messages()) == 1


@pytest.mark.parametrize(("day_count", "expected_counts"), [(1, (1, 1)), (8, (0, 1)), (91, (0, 0))])
def test_expired_links_and_sessions_are_deleted(invited_user, day_count, expected_counts):
    with advance_clock(days=day_count):
        tasks.delete_expired_credentials()

    assert (PasswordLink.objects.count(), Session.objects.count()) == expected_counts
