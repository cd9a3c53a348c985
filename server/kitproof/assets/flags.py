from collections.abc import Mapping
from datetime import datetime

from kitproof.assets.models import Asset
from kitproof.core.models import PhotoRefusalReason, RecordFlag
from kitproof.core.times import is_device_clock_ahead


def compute_record_flags(asset: Asset, *, device_time: datetime, received_at: datetime) -> list[str]:
    """Return the flags that apply to every kind of field record about `asset`."""
    conditions = {
        RecordFlag.DEVICE_CLOCK_AHEAD: is_device_clock_ahead(device_time, received_at),
        RecordFlag.ASSET_ARCHIVED: asset.archived_at is not None,
    }
    return [flag for flag, applies in conditions.items() if applies]


def compute_condition_flags(condition: Mapping[str, object]) -> list[str]:
    """Return the flags that the `condition` of an inspection, a handover or a return raises."""
    is_photo_unrelated = condition.get("refusalReason") == PhotoRefusalReason.UNRELATED
    return [RecordFlag.PHOTO_UNRELATED] if is_photo_unrelated else []
