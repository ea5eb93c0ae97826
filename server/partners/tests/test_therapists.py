import pytest

from availability.tests.requests import build_week, put_week
from core.pagination import DEFAULT_PAGE_SIZE
from core.tests.helpers import get_refusal, get_result_values
from partners.tests.requests import set_priority_status
from spas.tests.factories import MembershipFactory


def test_spa_reads_the_availability_of_its_therapist(spa_client, therapist_client, membership):
    days = build_week("22:00-24:00", "00:00-02:00")
    put_week(therapist_client, days)

    response = spa_client.get("/partner/therapists")

    assert get_result_values(response, "availability") == [{"days": days}]


@pytest.mark.parametrize("status", ["pending", "rejected", "cancelled", "removed"])
def test_therapist_approved_only_elsewhere_is_not_listed(spa_client, spa, therapist, status):
    MembershipFactory(therapist=therapist, spa=spa, status=status)
    MembershipFactory(therapist=therapist)

    assert spa_client.get("/partner/therapists").json()["results"] == []


def test_list_has_no_phone_number(spa_client, therapist, membership):
    assert therapist.user.phone not in spa_client.get("/partner/therapists").text


def test_pages_list_each_therapist_once(spa_client, spa):
    memberships = MembershipFactory.create_batch(DEFAULT_PAGE_SIZE + 1, spa=spa)

    first_page = spa_client.get("/partner/therapists")
    second_page = spa_client.get("/partner/therapists", {"cursor": first_page.json()["nextCursor"]})

    listed_ids = get_result_values(first_page, "id") + get_result_values(second_page, "id")
    assert sorted(listed_ids) == sorted(str(membership.therapist_id) for membership in memberships)


def test_platform_sets_the_priority_status(platform_client, therapist_client, therapist):
    set_priority_status(platform_client, therapist, "active")

    assert therapist_client.get("/therapists/me").json()["priorityStatus"] == "active"


def test_unknown_priority_status_is_refused(platform_client, therapist):
    response = set_priority_status(platform_client, therapist, "gold")

    assert get_refusal(response) == (400, "invalid_input")


def test_deleted_therapist_gets_no_priority_status(platform_client, therapist_client, therapist):
    therapist_client.delete("/therapists/me")

    assert set_priority_status(platform_client, therapist, "active").status_code == 404
