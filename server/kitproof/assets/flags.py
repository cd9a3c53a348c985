from datetime import datetime

from kitproof.assets.models import Asset
from kitproof.core.models import RecordFlag
from kitproof.core.times import is_device_clock_ahead


def compute_record_flags(asset: Asset, *, device_time: datetime, received_at: datetime) -> list[str]:
    """Return the flags that apply to every kind of field record about `asset`."""
    conditions = {
        RecordFlag.DEVICE_CLOCK_AHEAD: is_device_clock_ahead(device_time, received_at),
        RecordFlag.ASSET_ARCHIVED: asset.archived_at is not None,
    }
    return [flag for flag, applies in conditions.items() if applies]
