import pytest

from availability.tests.requests import (
    delete_override,
    post_override,
    put_override,
)
from notifications.models import Delivery
from spas.services import set_webhook_endpoint


@pytest.mark.parametrize(
    "change_overrides",
    [
        lambda client, _: post_override(client, "2027-01-20"),
        lambda client, override: put_override(client, override, "2027-01-20"),
        delete_override,
    ],
    ids=["creation", "replacement", "deletion"],
)
def test_change_queues_a_webhook_for_each_spa(
    therapist_client, spa, dubai_membership, override, change_overrides
):
    set_webhook_endpoint(spa=spa, url="https://lotus.example/webhook")
    set_webhook_endpoint(spa=dubai_membership.spa, url="https://dune.example/webhook")

    change_overrides(therapist_client, override)

    assert sorted(Delivery.objects.values_list("recipient", "subject")) == [
        ("https://dune.example/webhook", "availability.changed"),
        ("https://lotus.example/webhook", "availability.changed"),
    ]


def test_repeated_creation_queues_no_webhook(therapist_client, spa, override):
    set_webhook_endpoint(spa=spa, url="https://lotus.example/webhook")

    post_override(therapist_client, "2027-01-15", "2027-01-17")

    assert not Delivery.objects.exists()
