"""Checks of connections and latency while Redis is idle, restarted, stopped or hung."""

import json
import time
from collections.abc import Iterator

import httpx
import redis
from websockets.exceptions import ConnectionClosed
from websockets.sync.client import ClientConnection, connect

from dev.fault_injection.client import REQUEST_TIMEOUT_SEC
from dev.fault_injection.cluster import Cluster
from dev.fault_injection.records import Member
from dev.processes import START_TIMEOUT_SEC, wait_until
from dev.results import CheckResult, check_equal
from notifications.services import BROKER_RETRY_DELAY_SEC

# Longer than every Redis `socket_timeout` in the settings.
IDLE_DURATION_SEC = 20
SOCKET_CLOSE_TIMEOUT_SEC = 10
MAX_SOS_LATENCY_SEC = REQUEST_TIMEOUT_SEC / 2


def check_connections(cluster: Cluster, member: Member) -> Iterator[CheckResult]:
    # The periodic tasks would keep the worker busy.
    cluster.beat.kill()
    wait_until(lambda: bool(_get_worker_connection_ids(cluster)), timeout_sec=START_TIMEOUT_SEC)
    connection_ids = _get_worker_connection_ids(cluster)

    with connect(f"ws://{cluster.events.address}/events", proxy=None) as socket:
        socket.send(json.dumps({"accessToken": member.access_token}))
        socket.recv(REQUEST_TIMEOUT_SEC)

        is_open = not _wait_until_closed(socket, timeout_sec=IDLE_DURATION_SEC)
        yield check_equal("Idle WebSocket stays open", is_open, expected=True)
        is_kept = bool(connection_ids & _get_worker_connection_ids(cluster))
        yield check_equal("Idle worker keeps its broker connection", is_kept, expected=True)

        cluster.redis.kill()
        cluster.redis.start()
        is_closed = _wait_until_closed(socket, timeout_sec=SOCKET_CLOSE_TIMEOUT_SEC)
        yield check_equal("WebSocket closes when Redis restarts", is_closed, expected=True)
    cluster.beat.start()


def check_sos_latencies(cluster: Cluster, members: list[Member]) -> Iterator[CheckResult]:
    yield _check_sos_latency(cluster, members[0], redis_state="running")
    cluster.redis.suspend()
    yield _check_sos_latency(cluster, members[1], redis_state="hung")
    cluster.redis.kill()
    # Otherwise the web process would skip Redis because of the previous failure.
    time.sleep(BROKER_RETRY_DELAY_SEC)
    yield _check_sos_latency(cluster, members[2], redis_state="stopped")
    cluster.redis.start()


def _check_sos_latency(cluster: Cluster, member: Member, *, redis_state: str) -> CheckResult:
    description = f"POST /sos to {member.spa.managers.count()} managers, Redis {redis_state}"
    try:
        response = httpx.post(
            f"http://{cluster.web_processes[0].address}/sos",
            headers={"Authorization": f"Bearer {member.access_token}"},
            json={"id": str(member.alert_id), "spaId": str(member.spa.id)},
            timeout=REQUEST_TIMEOUT_SEC,
            trust_env=False,
        ).raise_for_status()
    except httpx.HTTPError as error:
        return CheckResult(description, type(error).__name__, is_passed=False)
    latency_sec = response.elapsed.total_seconds()
    return CheckResult(description, f"{latency_sec:.2f} s", latency_sec < MAX_SOS_LATENCY_SEC)


def _get_worker_connection_ids(cluster: Cluster) -> set[str]:
    """Return the ids of the Redis connections that wait for a task."""
    with redis.Redis.from_url(f"redis://{cluster.redis.address}") as client:
        return {entry["id"] for entry in client.client_list() if entry["cmd"] == "brpop"}


def _wait_until_closed(socket: ClientConnection, *, timeout_sec: float) -> bool:
    try:
        while True:
            socket.recv(timeout_sec)
    except TimeoutError:
        return False
    except ConnectionClosed:
        return True
