"""The web page that an invitation or password reset link opens."""

from http import HTTPStatus

from django.http import HttpRequest, HttpResponse
from django.shortcuts import render
from django.views.decorators.csrf import csrf_exempt
from django.views.decorators.debug import sensitive_post_parameters
from django.views.decorators.http import require_http_methods

from kitproof.accounts.forms import NewPasswordForm
from kitproof.accounts.link_tokens import find_valid_link
from kitproof.accounts.models import LinkPurpose
from kitproof.accounts.passwords import redeem_password_link
from kitproof.core.errors import NotFoundError


# The token in the URL is the only credential: there is no cookie that a forged request could use.
@csrf_exempt
@sensitive_post_parameters()
@require_http_methods(["GET", "HEAD", "POST"])
def handle_password_page(request: HttpRequest) -> HttpResponse:
    """Only a valid POST consumes the link, so a GET by a mail scanner leaves it valid."""
    link = find_valid_link(request.GET.get("token", ""))
    if link is None or link.user is None:
        return render_invalid_link(request)
    form = NewPasswordForm(request.POST if request.method == "POST" else None, user=link.user)
    context = {"form": form, "user": link.user, "is_invitation": link.purpose == LinkPurpose.INVITATION}
    if not form.is_valid():
        return render(request, "accounts/pages/password_form.html", context)
    try:
        redeem_password_link(link=link, user=link.user, password=form.cleaned_data["password"])
    except NotFoundError:
        return render_invalid_link(request)
    return render(request, "accounts/pages/password_saved.html", context)


def render_invalid_link(request: HttpRequest) -> HttpResponse:
    return render(request, "accounts/pages/invalid_link.html", status=HTTPStatus.GONE)
