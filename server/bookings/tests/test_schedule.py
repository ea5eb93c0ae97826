from decimal import Decimal

import pytest

from bookings.tests.factories import create_booking
from core.tests.helpers import count_queries, get_refusal, get_result_values
from spas.tests.factories import MembershipFactory

DAY_MIN = 24 * 60


def get_schedule(client, query="from=2027-01-08&to=2027-01-09"):
    return client.get(f"/bookings?{query}")


def test_schedule_requires_an_approved_membership(therapist_client):
    assert get_refusal(get_schedule(therapist_client)) == (403, "membership_required")


def test_date_range_is_inclusive(therapist_client, membership):
    for day_offset in (2, 1, 0, -1):
        create_booking(membership, starts_in_min=day_offset * DAY_MIN)

    service_dates = get_result_values(get_schedule(therapist_client), "serviceDate")

    assert service_dates == ["2027-01-08", "2027-01-09"]


@pytest.mark.parametrize(
    "query",
    [
        "",
        "from=2027-01-08",
        "from=2027-01-08&to=2027-01-07",
        "from=2027-01-01&to=2027-03-04",
        "from=01/02/2027&to=01/03/2027",
    ],
)
def test_invalid_date_range_is_refused(therapist_client, membership, query):
    assert get_refusal(get_schedule(therapist_client, query)) == (400, "invalid_input")


def test_bookings_of_a_removed_membership_are_hidden(therapist_client, therapist, membership):
    create_booking(MembershipFactory(therapist=therapist, status="removed"))

    assert get_schedule(therapist_client).json() == {"results": []}


def test_booking_of_another_therapist_is_not_found(therapist_client, membership):
    booking = create_booking(MembershipFactory(spa=membership.spa))

    assert therapist_client.get(f"/bookings/{booking.id}").status_code == 404


@pytest.mark.parametrize("field_name", ["client_id", "check_in_code_hash"])
def test_private_field_is_not_returned(therapist_client, membership, field_name):
    booking = create_booking(membership, code="123456")

    (result,) = get_schedule(therapist_client).json()["results"]

    assert getattr(booking, field_name) not in result.values()


@pytest.mark.parametrize(("amount", "expected"), [("50", "50.00"), ("12.345", "12.345")])
def test_price_is_a_decimal_string(therapist_client, membership, amount, expected):
    create_booking(membership, price_amount=Decimal(amount))

    assert get_result_values(get_schedule(therapist_client), "priceAmount") == [expected]


def test_detail_equals_the_list_entry(therapist_client, membership):
    booking = create_booking(membership)

    detail = therapist_client.get(f"/bookings/{booking.id}").json()

    assert get_schedule(therapist_client).json()["results"] == [detail]


def test_query_count_is_independent_of_the_row_count(therapist_client, membership):
    create_booking(membership, starts_in_min=-60)
    expected_count = count_queries(lambda: get_schedule(therapist_client))
    for index in range(5):
        create_booking(membership, starts_in_min=index * 60)

    assert count_queries(lambda: get_schedule(therapist_client)) == expected_count


def test_schedule_is_not_stored_by_http_caches(therapist_client, membership):
    assert get_schedule(therapist_client)["Cache-Control"] == "no-store"
