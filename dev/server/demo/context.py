from collections.abc import Callable
from dataclasses import dataclass, field
from datetime import date, datetime, timedelta
from random import Random
from uuid import UUID
from zoneinfo import ZoneInfo

from django.core.files.uploadedfile import SimpleUploadedFile
from PIL import Image

from kitproof.accounts.models import Site, Team, User
from kitproof.assets.models import Asset
from kitproof.core.times import DEFAULT_TIME_ZONE, get_start_of_day
from kitproof.media.images import encode_jpeg
from kitproof.media.services import upload_media

HISTORY_DAY_COUNT = 91


@dataclass(frozen=True)
class Event:
    """`run` is called with the clock set to `at`. An event in the future is skipped."""

    at: datetime
    run: Callable[[], object]


@dataclass
class Demo:
    now: datetime
    random: Random = field(default_factory=lambda: Random(7))
    # Users by first name; sites and teams by town.
    users: dict[str, User] = field(default_factory=dict)
    sites: dict[str, Site] = field(default_factory=dict)
    teams: dict[str, Team] = field(default_factory=dict)

    @property
    def admin(self) -> User:
        return self.users["Alex"]

    @property
    def supervisor(self) -> User:
        return self.users["Priya"]

    @property
    def today(self) -> date:
        return self.now.astimezone(ZoneInfo(DEFAULT_TIME_ZONE)).date()

    def get_time(self, days_ago: int, hour: float) -> datetime:
        day = self.today - timedelta(days=days_ago)
        return get_start_of_day(day, DEFAULT_TIME_ZONE) + timedelta(hours=hour)

    def get_asset(self, asset_tag: str) -> Asset:
        return Asset.get_visible_rows(self.admin).get(asset_tag=asset_tag)

    def get_site_staff(self, town: str) -> list[User]:
        return [
            user
            for user in self.users.values()
            if self.teams[town].id in user.team_ids and not user.is_supervisor
        ]


def upload_picture(author: User, picture: Image.Image, kind: str) -> UUID:
    media, _ = upload_media(
        actor=author, file=SimpleUploadedFile("demo.jpg", encode_jpeg(picture)), kind=kind
    )
    return media.id
