"""Compares what the server accepted with what it stored and sent."""

from collections import Counter
from collections.abc import Iterable
from typing import Any
from uuid import UUID

from django.db.models import QuerySet

from bookings.models import Booking, BookingStatus
from dev.fault_injection.records import Member
from dev.processes import wait_until
from dev.results import CheckResult, check_equal
from dev.sms import read_sent_messages
from dev.webhook_receiver import WebhookReceiver
from notifications.models import Channel, Delivery, DeliveryStatus
from sos.models import SosAlert
from spas.messaging import WebhookType

DELIVERY_TIMEOUT_SEC = 300


def check_deliveries_are_sent() -> CheckResult:
    unsent_deliveries = Delivery.objects.exclude(status=DeliveryStatus.SENT)
    wait_until(lambda: not unsent_deliveries.exists(), timeout_sec=DELIVERY_TIMEOUT_SEC)
    return check_equal("Unsent deliveries", unsent_deliveries.count(), expected=0)


def verify_outcome(members: list[Member], receiver: WebhookReceiver) -> list[CheckResult]:
    return [
        check_deliveries_are_sent(),
        *_check_stored_records(members),
        _check_received_webhooks(members, receiver, WebhookType.SOS_RAISED),
        _check_received_webhooks(members, receiver, WebhookType.BOOKING_CHECKED_IN),
        _check_manager_sms(members),
    ]


def _check_stored_records(members: list[Member]) -> list[CheckResult]:
    records_by_description: dict[str, QuerySet[Any]] = {
        "Stored alerts": SosAlert.objects.all(),
        "Stored SOS texts": Delivery.objects.filter(channel=Channel.SMS),
        "Stored SOS webhooks": Delivery.objects.filter(subject=WebhookType.SOS_RAISED),
        "Checked-in bookings": Booking.objects.filter(status=BookingStatus.CHECKED_IN),
        "Stored check-in webhooks": Delivery.objects.filter(subject=WebhookType.BOOKING_CHECKED_IN),
    }
    return [
        _check_one_per_member(description, members, records.values_list("therapist_id", flat=True))
        for description, records in records_by_description.items()
    ]


def _check_received_webhooks(
    members: list[Member], receiver: WebhookReceiver, webhook_type: WebhookType
) -> CheckResult:
    therapist_ids = [
        UUID(payload["data"]["therapistId"])
        for payload in list(receiver.payloads_by_id.values())
        if payload["type"] == webhook_type
    ]
    return _check_one_per_member(f"Received {webhook_type} webhook ids", members, therapist_ids)


def _check_manager_sms(members: list[Member]) -> CheckResult:
    """Allow repeats: a worker that is killed between sending and committing sends again."""
    send_counts = Counter((message["to"], message["text"]) for message in read_sent_messages())
    # The therapist's phone number identifies the alert that a text is about.
    phone_pairs = SosAlert.objects.values_list("spa__managers__phone", "therapist__user__phone")
    delivered_count = sum(
        any(to == manager_phone and f"Call: {therapist_phone}" in text for to, text in send_counts)
        for manager_phone, therapist_phone in phone_pairs
    )
    return CheckResult(
        "Alerts texted to their manager",
        f"{delivered_count} ({send_counts.total() - len(send_counts)} repeated)",
        delivered_count == len(members),
    )


def _check_one_per_member(
    description: str, members: list[Member], therapist_ids: Iterable[UUID]
) -> CheckResult:
    actual = Counter(therapist_ids)
    expected = Counter(member.therapist_id for member in members)
    lost_count, duplicate_count = (expected - actual).total(), (actual - expected).total()
    summary = f"{actual.total()} ({lost_count} lost, {duplicate_count} duplicated)"
    return CheckResult(description, summary, actual == expected)
