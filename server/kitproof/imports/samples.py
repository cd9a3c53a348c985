"""Sample files. They use the organisation's own names, so they import as they are."""

from datetime import timedelta

from django.utils import timezone

from kitproof.accounts.models import Site, User
from kitproof.checklists.models import Template


def format_day(day_offset: int) -> str:
    return f"{timezone.now() + timedelta(days=day_offset):%d %b %Y}"


def get_first_site_name(user: User) -> str:
    return Site.get_visible_rows(user).order_by("name").values_list("name", flat=True).first() or ""


def build_shift_sample(user: User) -> list[list[str]]:
    site_name = get_first_site_name(user)
    return [
        ["Email", "Site", "Start", "End"],
        [user.email or "", site_name, f"{format_day(1)} 07:00", f"{format_day(1)} 15:30"],
        [user.email or "", site_name, f"{format_day(2)} 22:00", f"{format_day(3)} 06:00"],
    ]


def build_asset_sample(user: User) -> list[list[str]]:
    site_name = get_first_site_name(user)
    templates = Template.get_visible_rows(user).filter(archived_at=None).order_by("name")
    template = templates.filter(name__icontains="ladder").first() or templates.first()
    template_name = template.name if template else ""
    return [
        ["Name", "Tag", "Category", "Serial", "Site", "Interval Days", "Template", "Last Check"],
        ["Example ladder", "EXAMPLE-1", "Access", "EX-004417", site_name, "7", template_name, format_day(-2)],
        ["Example stepladder", "", "Access", "", site_name, "30", template_name, ""],
    ]


def build_user_sample(user: User) -> list[list[str]]:
    """The only address is that of `user`, so importing the sample invites nobody."""
    return [
        ["Name", "Email", "Role", "Teams", "Company", "IPAF PAL card expiry"],
        [user.name, user.email or "", user.get_role_display(), "", user.company, ""],
        ["Example Borrower", "", "", "", "Example Roofing", format_day(365)],
    ]
