from datetime import timedelta

import pytest

from bookings.tests.factories import create_booking
from core.tests.helpers import (
    count_queries,
    get_refusal,
    get_result_values,
    reload_record,
    run_concurrently,
)
from notifications.tasks import enqueue_due_deliveries
from spas.tests.factories import MembershipFactory, SpaFactory


def request_membership(client, spa):
    return client.post("/memberships", {"spaId": str(spa.id)})


def end_membership(client, membership):
    return client.delete(f"/memberships/{membership.id}")


def test_request_is_pending(therapist_client, spa):
    assert request_membership(therapist_client, spa).json()["status"] == "pending"


def test_second_request_is_refused(therapist_client, spa):
    request_membership(therapist_client, spa)

    assert get_refusal(request_membership(therapist_client, spa)) == (409, "duplicate_request")


@pytest.mark.django_db(transaction=True)
def test_concurrent_requests_create_one_membership(therapist_client, spa):
    responses = run_concurrently([lambda: request_membership(therapist_client, spa)] * 5)

    assert sorted(response.status_code for response in responses) == [201] + [409] * 4


def test_request_by_a_member_is_refused(therapist_client, membership):
    response = request_membership(therapist_client, membership.spa)

    assert get_refusal(response) == (409, "membership_exists")


def test_request_to_an_inactive_spa_is_not_found(therapist_client):
    assert request_membership(therapist_client, SpaFactory(active=False)).status_code == 404


@pytest.mark.parametrize("status", ["rejected", "cancelled", "removed"])
def test_therapist_can_ask_again(therapist_client, therapist, spa, status):
    MembershipFactory(therapist=therapist, spa=spa, status=status)

    assert request_membership(therapist_client, spa).status_code == 201


def test_list_has_the_latest_membership_of_each_spa(therapist_client, therapist, spa, clock):
    MembershipFactory(therapist=therapist, spa=spa, status="rejected")
    clock.shift(timedelta(days=1))
    request_membership(therapist_client, spa)

    assert get_result_values(therapist_client.get("/memberships"), "status") == ["pending"]


def test_ending_a_pending_request_cancels_it(therapist_client, therapist):
    membership = MembershipFactory(therapist=therapist, status="pending")

    end_membership(therapist_client, membership)

    assert reload_record(membership).status == "cancelled"


def test_cancellation_does_not_end_a_membership_that_was_approved_meanwhile(
    therapist_client, membership
):
    response = therapist_client.delete(f"/memberships/{membership.id}?status=pending")

    assert get_refusal(response) == (409, "membership_exists")


def test_member_can_leave(therapist_client, membership):
    end_membership(therapist_client, membership)

    assert reload_record(membership).status == "removed"


def test_active_booking_blocks_leaving(therapist_client, membership):
    create_booking(membership)

    response = end_membership(therapist_client, membership)

    assert get_refusal(response) == (409, "active_bookings_exist")


def test_booking_at_another_spa_does_not_block_leaving(therapist_client, therapist, membership):
    create_booking(MembershipFactory(therapist=therapist))

    assert end_membership(therapist_client, membership).status_code == 204


def test_membership_of_another_therapist_is_not_found(therapist_client):
    assert end_membership(therapist_client, MembershipFactory()).status_code == 404


def test_manager_gets_one_email_for_a_repeated_request(therapist_client, spa, mailoutbox):
    request_membership(therapist_client, spa)
    request_membership(therapist_client, spa)

    enqueue_due_deliveries()

    assert [(email.to, email.subject) for email in mailoutbox] == [
        ([spa.managers.get().email], "Asha Nair asks to join Lotus House Spa")
    ]


def test_query_count_is_independent_of_the_row_count(therapist_client, therapist):
    expected_count = count_queries(lambda: therapist_client.get("/memberships"))
    MembershipFactory.create_batch(5, therapist=therapist)

    assert count_queries(lambda: therapist_client.get("/memberships")) == expected_count
