import pytest

from bookings.tests.factories import create_booking
from core.tests.helpers import get_refusal, get_result_values, reload_record
from spas.tests.factories import MembershipFactory


def decide_membership(client, membership, status):
    return client.patch(f"/partner/memberships/{membership.id}", {"status": status})


def test_list_is_filtered_by_status(spa_client, spa, membership):
    pending_membership = MembershipFactory(spa=spa, status="pending")

    response = spa_client.get("/partner/memberships?status=pending")

    assert get_result_values(response, "id") == [str(pending_membership.id)]


def test_list_omits_other_spas(spa_client):
    MembershipFactory()

    assert spa_client.get("/partner/memberships").json()["results"] == []


def test_list_omits_the_phone_number(spa_client, therapist, membership):
    assert therapist.user.phone not in spa_client.get("/partner/memberships").text


@pytest.mark.parametrize(
    ("status", "decision"),
    [
        ("pending", "approved"),
        ("pending", "rejected"),
        ("approved", "removed"),
        ("approved", "approved"),
    ],
)
def test_valid_decision_is_applied(spa_client, spa, status, decision):
    membership = MembershipFactory(spa=spa, status=status)

    assert decide_membership(spa_client, membership, decision).json()["status"] == decision


@pytest.mark.parametrize(
    ("status", "decision"),
    [("cancelled", "approved"), ("rejected", "approved"), ("approved", "rejected")],
)
def test_invalid_decision_is_refused(spa_client, spa, status, decision):
    response = decide_membership(spa_client, MembershipFactory(spa=spa, status=status), decision)

    assert get_refusal(response) == (409, "invalid_transition")


def test_membership_of_another_spa_is_not_found(spa_client):
    assert decide_membership(spa_client, MembershipFactory(), "removed").status_code == 404


@pytest.mark.parametrize(
    ("status", "expected_status"),
    [("pending", "cancelled"), ("confirmed", "cancelled"), ("completed", "completed")],
)
def test_removal_cancels_unserved_bookings(spa_client, membership, status, expected_status):
    booking = create_booking(membership, status=status)

    decide_membership(spa_client, membership, "removed")

    assert reload_record(booking).status == expected_status
