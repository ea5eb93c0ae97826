"""Raises alerts and checks clients in while processes are killed and restarted."""

import time
from collections import Counter
from concurrent.futures import ThreadPoolExecutor, as_completed
from itertools import cycle

from bookings.models import CheckInMethod
from dev.fault_injection.client import RetryingClient
from dev.fault_injection.cluster import Cluster
from dev.fault_injection.records import CHECK_IN_CODE, CLIENT_ID, Member
from dev.results import CheckResult
from partners.services import create_api_key

CONCURRENT_CLIENT_COUNT = 8
MEMBERS_PER_OUTAGE = 100
OUTAGE_DURATION_SEC = 2


def run_load(cluster: Cluster, members: list[Member]) -> list[CheckResult]:
    """Return once the server has accepted the alert and the check-in of every member."""
    client = RetryingClient([process.address for process in cluster.web_processes])
    _, platform_key = create_api_key(name="Fault injection", spa=None)
    first_web, second_web = cluster.web_processes
    kill_order = [
        first_web,
        cluster.worker,
        cluster.redis,
        second_web,
        cluster.worker,
        cluster.redis,
    ]
    targets = cycle(kill_order)
    kill_counts: Counter[str] = Counter()

    executor = ThreadPoolExecutor(CONCURRENT_CLIENT_COUNT)
    futures = [
        executor.submit(_send_requests, client, member, method, platform_key)
        for member, method in zip(members, cycle(CheckInMethod))
    ]
    try:
        for finished_count, future in enumerate(as_completed(futures), start=1):
            future.result()
            if finished_count % MEMBERS_PER_OUTAGE == 0 and not futures[-1].done():
                target = next(targets)
                target.kill()
                kill_counts[target.name] += 1
                time.sleep(OUTAGE_DURATION_SEC)
                target.start()
    finally:
        executor.shutdown(cancel_futures=True)

    # A run in which a process survived, or no request failed, would prove nothing.
    is_each_target_killed = all(target.name in kill_counts for target in kill_order)
    return [
        CheckResult("Kills under load", dict(kill_counts), is_each_target_killed),
        CheckResult("Retried requests", dict(Counter(client.failures)), bool(client.failures)),
    ]


def _send_requests(
    client: RetryingClient, member: Member, method: CheckInMethod, platform_key: str
) -> None:
    therapist_authorization = f"Bearer {member.access_token}"
    spa_id = str(member.spa.id)

    if method == CheckInMethod.CODE:
        client.post_until_accepted(
            "/checkin/code", therapist_authorization, {"code": CHECK_IN_CODE}
        )
    else:
        token = client.post_until_accepted(
            "/checkin/token", therapist_authorization, {"spaId": spa_id}
        )
        scan = {"qrPayload": token["qrPayload"], "clientId": CLIENT_ID}
        client.post_until_accepted("/partner/checkin/scan", f"Api-Key {platform_key}", scan)

    alert = {"id": str(member.alert_id), "spaId": spa_id}
    client.post_until_accepted("/sos", therapist_authorization, alert)
    # An unacknowledged alert is repeated, which would hide the loss of its first messages.
    client.post_until_accepted(
        f"/partner/sos/{member.alert_id}/acknowledge", f"Api-Key {member.spa_key}"
    )
