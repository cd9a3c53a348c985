from http import HTTPStatus

from django.http import HttpRequest, HttpResponse
from django.shortcuts import render
from django.views.decorators.csrf import csrf_exempt
from django.views.decorators.http import require_http_methods

from kitproof.notifications.inbox import set_kind_muted
from kitproof.notifications.models import NotificationKind
from kitproof.notifications.selectors import get_notification_settings
from kitproof.weekly_summary.unsubscribe_links import find_token_user


# The token in the URL is the only credential: there is no cookie that a forged request could use.
@csrf_exempt
@require_http_methods(["GET", "HEAD", "POST"])
def handle_unsubscribe_page(request: HttpRequest) -> HttpResponse:
    """Only a POST unsubscribes, so a GET by a mail scanner changes nothing."""
    user = find_token_user(request.GET.get("token", ""))
    if user is None:
        return render(request, "weekly_summary/invalid_link.html", status=HTTPStatus.GONE)
    if request.method == "POST":
        set_kind_muted(actor=user, kind=NotificationKind.WEEKLY_SUMMARY, is_muted=True)
    is_muted = NotificationKind.WEEKLY_SUMMARY in get_notification_settings(user).muted_kinds
    return render(
        request, "weekly_summary/unsubscribed.html" if is_muted else "weekly_summary/unsubscribe.html"
    )
