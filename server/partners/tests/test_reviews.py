from uuid import uuid4

import pytest

from bookings.tests.factories import create_booking
from core.tests.helpers import get_refusal, run_concurrently
from partners.tests.requests import post_review


@pytest.fixture
def booking(membership):
    return create_booking(membership, status="completed")


def test_therapist_sees_a_posted_review(platform_client, therapist_client, booking):
    review = post_review(platform_client, booking.id).json()

    assert therapist_client.get("/reviews").json()["results"] == [review]


def test_review_names_the_service_of_its_booking(platform_client, booking):
    assert post_review(platform_client, booking.id).json()["serviceName"] == booking.service_name


def test_contact_details_are_redacted(platform_client, booking):
    comment = "Room 204 was calm. Call (415) 555-0132 or maya@mail.example"

    review = post_review(platform_client, booking.id, comment=comment).json()

    assert review["comment"] == "Room 204 was calm. Call [removed] or [removed]"


def test_second_review_is_refused(platform_client, booking):
    post_review(platform_client, booking.id)

    assert get_refusal(post_review(platform_client, booking.id)) == (409, "review_exists")


@pytest.mark.django_db(transaction=True)
def test_concurrent_posts_create_one_review(platform_client, booking):
    responses = run_concurrently([lambda: post_review(platform_client, booking.id)] * 3)

    assert sorted(response.status_code for response in responses) == [201, 409, 409]


@pytest.mark.parametrize("status", ["pending", "confirmed", "checked_in", "cancelled", "no_show"])
def test_booking_must_be_completed(platform_client, membership, status):
    booking = create_booking(membership, status=status)

    assert get_refusal(post_review(platform_client, booking.id)) == (409, "booking_not_completed")


@pytest.mark.parametrize("fields", [{"rating": 0}, {"rating": 6}, {"comment": "a" * 2001}])
def test_invalid_field_is_named(platform_client, booking, fields):
    response = post_review(platform_client, booking.id, **fields)

    assert response.json()["fieldErrors"].keys() == fields.keys()


def test_unknown_booking_is_not_found(platform_client):
    assert get_refusal(post_review(platform_client, uuid4())) == (404, "not_found")


def test_deleted_therapist_gets_no_review(platform_client, therapist_client, booking):
    therapist_client.delete("/therapists/me")

    assert get_refusal(post_review(platform_client, booking.id)) == (404, "not_found")
