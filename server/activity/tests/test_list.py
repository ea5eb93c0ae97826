from datetime import timedelta
from uuid import uuid4

from django.utils import timezone

from activity.models import Activity
from core.tests.helpers import count_queries, get_refusal, get_result_values
from memberships.services import decide_membership
from spas.tests.factories import MembershipFactory


def create_entry(membership, *, age_min=1):
    """Return the id of a new, unread entry about a booking."""
    entry = Activity.objects.create(
        therapist=membership.therapist,
        spa=membership.spa,
        type="booking_assigned",
        record_id=uuid4(),
        created_at=timezone.now() - timedelta(minutes=age_min),
    )
    return str(entry.id)


def mark_read(client, entry_id):
    return client.post("/activity/read", {"newestEntryId": entry_id})


def get_unread_count(client):
    return client.get("/activity").json()["unreadCount"]


def test_pages_list_every_entry_once_and_newest_first(therapist_client, membership):
    expected_ids = [create_entry(membership, age_min=age_min) for age_min in range(35)]

    first_page = therapist_client.get("/activity")
    last_page = therapist_client.get("/activity", {"cursor": first_page.json()["nextCursor"]})

    assert get_result_values(first_page, "id") + get_result_values(last_page, "id") == expected_ids
    assert last_page.json()["nextCursor"] is None


def test_list_omits_other_therapists(therapist_client, spa, membership):
    create_entry(MembershipFactory(spa=spa))

    assert therapist_client.get("/activity").json()["results"] == []


def test_unread_count_includes_every_page(therapist_client, membership):
    for _ in range(35):
        create_entry(membership)

    assert get_unread_count(therapist_client) == 35


def test_unread_count_omits_read_entries(therapist_client, membership):
    mark_read(therapist_client, create_entry(membership))

    assert get_unread_count(therapist_client) == 0


def test_marking_leaves_only_newer_entries_unread(therapist_client, membership):
    _, middle_id, _ = [create_entry(membership, age_min=age_min) for age_min in range(3)]

    mark_read(therapist_client, middle_id)

    assert get_result_values(therapist_client.get("/activity"), "isRead") == [False, True, True]


def test_marking_leaves_the_entries_of_other_therapists_unread(therapist_client, spa, membership):
    other_id = create_entry(MembershipFactory(spa=spa), age_min=5)

    mark_read(therapist_client, create_entry(membership))

    assert not Activity.objects.get(id=other_id).is_read


def test_entry_of_another_therapist_cannot_be_marked(therapist_client):
    other_id = create_entry(MembershipFactory())

    assert get_refusal(mark_read(therapist_client, other_id)) == (404, "not_found")


def test_removal_hides_the_booking_entries_of_that_spa(
    therapist_client, membership, dubai_membership
):
    create_entry(membership)
    create_entry(dubai_membership)

    decide_membership(membership=membership, status="removed")

    entries = therapist_client.get("/activity").json()["results"]
    assert [(entry["type"], entry["spaName"]) for entry in entries] == [
        ("membership_removed", "Lotus House Spa"),
        ("booking_assigned", "Dune Spa"),
    ]


def test_unread_count_omits_hidden_entries(therapist_client, therapist):
    create_entry(MembershipFactory(therapist=therapist, status="removed"))

    assert get_unread_count(therapist_client) == 0


def test_query_count_is_independent_of_the_row_count(therapist_client, therapist, membership):
    create_entry(membership)
    expected_count = count_queries(lambda: therapist_client.get("/activity"))
    for _ in range(3):
        create_entry(MembershipFactory(therapist=therapist))

    assert count_queries(lambda: therapist_client.get("/activity")) == expected_count
