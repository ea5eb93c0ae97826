"""Rate limits and lockouts that hold under concurrent requests.

A caller locks the subject's `AttemptLog` row, checks its rules and records the attempt in one
transaction, so concurrent requests for one subject are counted in sequence.
"""

import math
from dataclasses import dataclass
from datetime import datetime, timedelta

from django.utils import timezone

from core.hashing import compute_keyed_hash
from core.models import AttemptLog

# Must be at least the longest `window` of any rule.
ATTEMPT_RETENTION = timedelta(days=1)


@dataclass(frozen=True)
class RateLimit:
    """Allows `max_count` attempts in any period of length `window`."""

    max_count: int
    window: timedelta

    def get_wait_sec(self, log: AttemptLog) -> int:
        if len(log.timestamps) < self.max_count:
            return 0
        return _get_seconds_until(log.timestamps[-self.max_count] + self.window)


@dataclass(frozen=True)
class Lockout:
    """Refuses attempts for one `window` after `failure_count` failures within one `window`."""

    failure_count: int
    window: timedelta

    def get_wait_sec(self, log: AttemptLog) -> int:
        failures = log.timestamps[-self.failure_count :]
        if len(failures) < self.failure_count or failures[-1] - failures[0] >= self.window:
            return 0
        return _get_seconds_until(failures[-1] + self.window)


def lock_attempt_log(*, action: str, subject: str) -> AttemptLog:
    """Return the log, locked until the enclosing transaction ends.

    The key is hashed because `subject` can be a phone number or an IP address.
    """
    key = compute_keyed_hash(purpose=action, value=subject)
    log, _ = AttemptLog.objects.select_for_update().get_or_create(key=key)
    return log


def record_attempt(log: AttemptLog) -> None:
    now = timezone.now()
    retained = [timestamp for timestamp in log.timestamps if now - timestamp < ATTEMPT_RETENTION]
    log.timestamps = [*retained, now]
    log.save()


def _get_seconds_until(instant: datetime) -> int:
    return max(0, math.ceil((instant - timezone.now()).total_seconds()))
