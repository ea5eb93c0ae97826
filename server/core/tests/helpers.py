import time
from concurrent.futures import ThreadPoolExecutor
from contextlib import contextmanager
from threading import Barrier

import pytest
from django.db import connection, transaction
from django.test.utils import CaptureQueriesContext

WRITE_DELAY_SEC = 0.05


def get_refusal(response):
    return response.status_code, response.json()["reason"]


def get_result_values(response, field_name):
    return [result[field_name] for result in response.json()["results"]]


def reload_record(record):
    return type(record).objects.get(pk=record.pk)


def count_queries(operation):
    with CaptureQueriesContext(connection) as queries:
        operation()
    return len(queries)


@contextmanager
def roll_back_changes():
    """Undo the block's writes. An atomic block would do so too, but cannot hold a durable one."""
    savepoint_id = transaction.savepoint()
    try:
        yield
    finally:
        transaction.savepoint_rollback(savepoint_id)


def run_concurrently(operations):
    """Start all operations together, each on its own connection, and return their results."""
    barrier = Barrier(len(operations))

    def run_operation(operation):
        barrier.wait()
        try:
            with connection.execute_wrapper(_delay_write):
                return operation()
        finally:
            connection.close()

    with ThreadPoolExecutor(len(operations)) as executor:
        return list(executor.map(run_operation, operations))


def _delay_write(execute, sql, params, many, context):
    """Let operations that hold no lock all read before one writes, so that a race always occurs."""
    if sql.startswith(("INSERT", "UPDATE", "DELETE")):
        time.sleep(WRITE_DELAY_SEC)
    return execute(sql, params, many, context)


def wait_until_lock_is_awaited(timeout_sec=10):
    """Return once another connection waits for a lock that this connection holds."""
    deadline = time.monotonic() + timeout_sec
    with connection.cursor() as cursor:
        while time.monotonic() < deadline:
            cursor.execute(
                "SELECT 1 FROM pg_locks"
                " WHERE NOT granted AND pg_backend_pid() = ANY(pg_blocking_pids(pid))"
            )
            if cursor.fetchone():
                return
            time.sleep(0.01)
    pytest.fail(f"No connection waited for a lock within {timeout_sec} s.")
