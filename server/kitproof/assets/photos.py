from kitproof.accounts.models import User
from kitproof.assets.models import Asset
from kitproof.media.models import MediaKind
from kitproof.media.services import link_media
from kitproof.writes.transaction import Write


def link_reference_photos(write: Write, asset: Asset, actor: User) -> None:
    link_media(write, asset, asset.photo_keys, author=actor, kind=MediaKind.REFERENCE, field_name="photoKeys")
