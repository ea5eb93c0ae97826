import pytest

from core.tests.helpers import count_queries, get_refusal
from reports.tests.factories import create_served_booking
from spas.tests.factories import MembershipFactory

pytestmark = pytest.mark.usefixtures("membership")

PERIOD = {"from": "2026-12-01", "to": "2027-01-31"}


def get_summary(client, **query):
    return client.get("/work-summary", PERIOD | query).json()


def list_group_counts(client, group_name):
    return [(group["key"], group["servedCount"]) for group in get_summary(client)[group_name]]


def test_period_without_bookings_has_no_groups(therapist_client):
    assert get_summary(therapist_client) == {
        "servedCount": 0,
        "servedMinutes": 0,
        "revenue": [],
        "days": [],
        "months": [],
        "spas": [],
        "services": [],
    }


def test_bookings_and_minutes_are_totalled(therapist_client, membership):
    create_served_booking(membership, duration_min=60)
    create_served_booking(membership, duration_min=45)

    summary = get_summary(therapist_client)

    assert (summary["servedCount"], summary["servedMinutes"]) == (2, 105)


def test_revenue_has_one_exact_total_per_currency(therapist_client, membership):
    create_served_booking(membership, price_amount="0.10")
    create_served_booking(membership, price_amount="0.20", service_name="Facial")
    create_served_booking(membership, price_amount="8000", currency="JPY")

    assert get_summary(therapist_client)["revenue"] == [
        {"amount": "8000.00", "currency": "JPY"},
        {"amount": "0.30", "currency": "USD"},
    ]


@pytest.mark.parametrize(
    ("status", "expected_count"),
    [
        ("pending", 0),
        ("confirmed", 0),
        ("checked_in", 1),
        ("completed", 1),
        ("cancelled", 0),
        ("no_show", 0),
    ],
)
def test_only_served_bookings_count(therapist_client, membership, status, expected_count):
    create_served_booking(membership, status=status)

    assert get_summary(therapist_client)["servedCount"] == expected_count


def test_period_includes_its_first_and_last_date(therapist_client, membership):
    for day in ("2026-11-30", "2026-12-01", "2027-01-31", "2027-02-01"):
        create_served_booking(membership, f"{day}T16:00Z")

    assert list_group_counts(therapist_client, "days") == [("2026-12-01", 1), ("2027-01-31", 1)]


def test_day_is_the_date_at_the_spa(therapist_client, membership, dubai_membership):
    create_served_booking(membership, "2027-01-05T02:00Z")
    create_served_booking(dubai_membership, "2027-01-05T22:00Z")

    assert list_group_counts(therapist_client, "days") == [("2027-01-04", 1), ("2027-01-06", 1)]


def test_bookings_are_grouped_by_month(therapist_client, membership):
    for day in ("2027-01-01", "2026-12-31", "2026-12-02"):
        create_served_booking(membership, f"{day}T16:00Z")

    assert list_group_counts(therapist_client, "months") == [("2026-12-01", 2), ("2027-01-01", 1)]


def test_bookings_are_grouped_by_service_across_spas(
    therapist_client, membership, dubai_membership
):
    create_served_booking(membership, service_name="Shiatsu")
    create_served_booking(membership, service_name="Facial")
    create_served_booking(dubai_membership, service_name="Facial")

    assert list_group_counts(therapist_client, "services") == [("Facial", 2), ("Shiatsu", 1)]


def test_spa_has_its_own_totals(therapist_client, membership, dubai_membership):
    create_served_booking(membership)
    create_served_booking(dubai_membership, duration_min=90, price_amount="400")

    assert {
        "key": str(dubai_membership.spa_id),
        "servedCount": 1,
        "servedMinutes": 90,
        "revenue": [{"amount": "400.00", "currency": "AED"}],
    } in get_summary(therapist_client)["spas"]


def test_summary_is_filtered_by_spa(therapist_client, spa, membership, dubai_membership):
    create_served_booking(membership, duration_min=45)
    create_served_booking(dubai_membership)

    assert get_summary(therapist_client, spaId=spa.id)["servedMinutes"] == 45


def test_spa_that_removed_the_therapist_is_omitted(therapist_client, therapist):
    create_served_booking(MembershipFactory(therapist=therapist, status="removed"))

    assert get_summary(therapist_client)["servedCount"] == 0


def test_other_therapists_are_omitted(therapist_client, spa):
    create_served_booking(MembershipFactory(spa=spa))

    assert get_summary(therapist_client)["servedCount"] == 0


def test_period_can_be_a_leap_year(therapist_client):
    assert therapist_client.get("/work-summary?from=2028-01-01&to=2028-12-31").status_code == 200


@pytest.mark.parametrize(
    "query",
    [
        "from=2028-01-01&to=2029-01-01",
        "from=2027-01-02&to=2027-01-01",
        "from=2027-01-01",
        "from=2027-01-01&to=2027-01-31&spaId=lotus",
    ],
)
def test_invalid_query_is_refused(therapist_client, query):
    assert get_refusal(therapist_client.get(f"/work-summary?{query}")) == (400, "invalid_input")


@pytest.mark.parametrize("path", ["/work-summary", "/work-summary/export"])
def test_query_count_is_independent_of_the_row_count(therapist_client, therapist, membership, path):
    create_served_booking(membership)
    expected_count = count_queries(lambda: therapist_client.get(path, PERIOD))
    for _ in range(3):
        create_served_booking(MembershipFactory(therapist=therapist))

    assert count_queries(lambda: therapist_client.get(path, PERIOD)) == expected_count
