from unittest import mock

import redis
from django.db import OperationalError


def test_liveness_needs_no_database(client):
    assert client.get("/health").status_code == 200


def test_readiness_reports_both_services(anonymous_client):
    assert anonymous_client.get("/ready").json() == {"database": True, "redis": True}


def test_process_stays_ready_without_redis(anonymous_client):
    with mock.patch("redis.Redis.ping", side_effect=redis.ConnectionError):
        assert anonymous_client.get("/ready").status_code == 200


def test_process_is_not_ready_without_the_database(anonymous_client):
    with mock.patch("django.db.backends.utils.CursorWrapper.execute", side_effect=OperationalError):
        assert anonymous_client.get("/ready").status_code == 503
