"""An idea week runs from Sunday at 09:00 to the next Sunday at 09:00, in a user's time zone."""

from datetime import UTC, date, datetime, time, timedelta
from zoneinfo import ZoneInfo

WEEK = timedelta(days=7)
GENERATION_TIME = time(9)


def compute_week_start(now: datetime, time_zone: str) -> date:
    """Return the date of the latest Sunday whose generation time is at or before `now`."""
    local_date = now.astimezone(ZoneInfo(time_zone)).date()
    sunday = local_date - timedelta(days=local_date.isoweekday() % 7)
    return sunday if compute_generation_time(sunday, time_zone) <= now else sunday - WEEK


def compute_generation_time(week_start: date, time_zone: str) -> datetime:
    return datetime.combine(week_start, GENERATION_TIME, ZoneInfo(time_zone)).astimezone(UTC)
