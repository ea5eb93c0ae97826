from unittest.mock import patch

import pytest

from config.tests.examples import (
    Example,
    clear_deletion_blockers,
    create_example_records,
    create_examples,
)

# These answer 409 while the booking and the alert that other examples need are active.
BLOCKABLE_OPERATION_IDS = {"deleteAccount", "endMembership"}


@pytest.fixture(autouse=True)
def _isolate_webhooks():
    """Replaces the resolver and the sender, so that no webhook URL is looked up or contacted."""
    with (
        patch("notifications.webhooks.socket") as socket_mock,
        patch("notifications.sending.post_webhook"),
    ):
        socket_mock.getaddrinfo.return_value = [(None, None, None, "", ("192.0.2.1", 0))]
        yield


@pytest.fixture
def records(membership, alert_id):
    return create_example_records(membership, alert_id)


@pytest.fixture
def example(operation_id, records, spa, therapist):
    """A request to `operation_id` that succeeds for the owner of `records`."""
    if operation_id in BLOCKABLE_OPERATION_IDS:
        clear_deletion_blockers(therapist)
    return create_examples(records, spa).get(operation_id, Example())
