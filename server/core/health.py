import redis
from django.conf import settings
from django.db import DatabaseError
from django.http import HttpRequest, JsonResponse

from core.models import AttemptLog

REDIS_TIMEOUT_SEC = 1


def report_liveness(request: HttpRequest) -> JsonResponse:
    return JsonResponse({"status": "ok"})


def report_readiness(request: HttpRequest) -> JsonResponse:
    """Fail only without PostgreSQL. Without Redis, the process must stay in service for SOS."""
    checks = {"database": is_database_reachable(), "redis": is_redis_reachable()}
    return JsonResponse(checks, status=200 if checks["database"] else 503)


def is_database_reachable() -> bool:
    try:
        AttemptLog.objects.exists()
    except DatabaseError:
        return False
    return True


def is_redis_reachable() -> bool:
    try:
        with redis.Redis.from_url(
            settings.REDIS_URL,
            socket_connect_timeout=REDIS_TIMEOUT_SEC,
            socket_timeout=REDIS_TIMEOUT_SEC,
        ) as client:
            client.ping()
    except redis.RedisError:
        return False
    return True
