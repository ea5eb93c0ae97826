from collections.abc import Iterator
from pathlib import Path

from dev.fault_injection.cluster import run_cluster
from dev.fault_injection.load import run_load
from dev.fault_injection.records import create_members
from dev.fault_injection.redis_checks import check_connections, check_sos_latencies
from dev.fault_injection.verification import check_deliveries_are_sent, verify_outcome
from dev.http_servers import run_server
from dev.results import CheckResult
from dev.webhook_receiver import WebhookReceiver
from spas.serializers import MAX_MANAGER_COUNT

SPA_COUNT = 50
MEMBERS_PER_SPA = 20


def run_scenario(*, output_directory: Path) -> Iterator[CheckResult]:
    with (
        run_server(WebhookReceiver()) as receiver,
        run_cluster(output_directory=output_directory) as cluster,
    ):
        members = []
        for _ in range(SPA_COUNT):
            members += create_members(
                member_count=MEMBERS_PER_SPA, manager_count=1, webhook_url=receiver.url
            )
        yield from run_load(cluster, members)
        yield from verify_outcome(members, receiver)

        members = create_members(
            member_count=3, manager_count=MAX_MANAGER_COUNT, webhook_url=receiver.url
        )
        yield from check_connections(cluster, members[0])
        yield from check_sos_latencies(cluster, members)
        yield check_deliveries_are_sent()
