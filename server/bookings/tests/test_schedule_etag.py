from datetime import timedelta
from unittest.mock import patch
from uuid import uuid4

import pytest

from accounts.tests.clients import create_user_client
from bookings.etags import compute_schedule_etag
from bookings.models import Booking
from bookings.services import complete_finished_bookings, update_booking
from bookings.tests.factories import create_booking
from checkin.tests.requests import enter_code
from core.tests.helpers import count_queries, get_refusal, get_result_values, roll_back_changes
from memberships.services import decide_membership, end_membership
from partners.tests.requests import put_booking
from spas.tests.factories import MembershipFactory
from therapists.models import Therapist

PATH = "/bookings?from=2027-01-08&to=2027-01-09"


def get_etag(client):
    return client.get(PATH)["ETag"]


def revalidate_schedule(client, etag, path=PATH):
    return client.get(path, headers={"If-None-Match": etag})


def copy_booking(booking):
    booking.id, booking.external_id, booking.status = uuid4(), "copy", "completed"
    return booking


@pytest.fixture
def booking(membership):
    return create_booking(membership, code="123456")


@pytest.fixture
def etag(therapist_client, booking):
    return get_etag(therapist_client)


@pytest.fixture
def colleague(spa):
    return MembershipFactory(spa=spa).therapist


def test_unchanged_schedule_has_no_body(therapist_client, etag):
    response = revalidate_schedule(therapist_client, etag)

    assert (response.status_code, response.content, response["ETag"]) == (304, b"", etag)


def test_unchanged_schedule_queries_only_the_session(therapist_client, etag):
    assert count_queries(lambda: revalidate_schedule(therapist_client, etag)) == 1


def test_etag_weakened_by_a_compressing_proxy_matches(therapist_client, etag):
    assert revalidate_schedule(therapist_client, f"W/{etag}").status_code == 304


def test_booking_of_a_colleague_keeps_the_etag(therapist_client, etag, colleague):
    create_booking(colleague.memberships.get())

    assert get_etag(therapist_client) == etag


def test_assignment_changes_the_etag(therapist_client, etag, spa_client, membership):
    put_booking(spa_client, membership, startAt="2027-01-09T10:00:00-06:00")

    assert get_etag(therapist_client) != etag


def test_edit_is_returned_despite_the_previous_etag(therapist_client, etag, booking):
    update_booking(booking=booking, room="Room 9")

    assert get_result_values(revalidate_schedule(therapist_client, etag), "room") == ["Room 9"]


def test_reassignment_changes_the_previous_therapists_etag(
    therapist_client, etag, booking, colleague
):
    update_booking(booking=booking, therapist_id=colleague.pk)

    assert get_etag(therapist_client) != etag


@pytest.mark.parametrize(
    "reassign_booking",
    [update_booking, lambda booking, **fields: Booking.objects.update(**fields)],
    ids=["service", "queryset"],
)
def test_reassignment_changes_the_new_therapists_etag(booking, colleague, reassign_booking):
    client = create_user_client(colleague.user)
    etag = get_etag(client)

    reassign_booking(booking=booking, therapist_id=colleague.pk)

    assert get_etag(client) != etag


def test_check_in_changes_the_etag(therapist_client, etag):
    enter_code(therapist_client, "123456")

    assert get_etag(therapist_client) != etag


def test_automatic_completion_changes_the_etag(therapist_client, membership, clock):
    create_booking(membership, status="checked_in")
    etag = get_etag(therapist_client)
    clock.shift(timedelta(hours=4))

    complete_finished_bookings()

    assert get_etag(therapist_client) != etag


def test_removed_member_is_refused_despite_the_previous_etag(therapist_client, membership):
    etag = get_etag(therapist_client)

    decide_membership(membership=membership, status="removed")

    assert get_refusal(revalidate_schedule(therapist_client, etag)) == (403, "membership_required")


def test_leaving_a_spa_changes_the_etag(therapist_client, dubai_membership, etag):
    end_membership(membership=dubai_membership)

    assert get_etag(therapist_client) != etag


def test_reapproval_changes_the_etag(therapist_client, therapist, dubai_membership, membership):
    end_membership(membership=membership)
    request = MembershipFactory(therapist=therapist, spa=membership.spa, status="pending")
    etag = get_etag(therapist_client)

    decide_membership(membership=request, status="approved")

    assert get_etag(therapist_client) != etag


ORM_WRITES = {
    "save": lambda booking: booking.save(),
    "delete": lambda booking: booking.delete(),
    "queryset_update": lambda booking: booking.spa.bookings.update(room="Room 9"),
    "queryset_delete": lambda booking: booking.spa.bookings.all().delete(),
    "bulk_create": lambda booking: Booking.objects.bulk_create([copy_booking(booking)]),
    "bulk_update": lambda booking: Booking.objects.bulk_update([booking], ["room"]),
}


@pytest.mark.parametrize("method", ORM_WRITES)
def test_write_outside_the_services_changes_the_etag(therapist_client, etag, booking, method):
    ORM_WRITES[method](booking)

    assert get_etag(therapist_client) != etag


def test_saving_a_stale_therapist_does_not_restore_an_etag(therapist_client, etag, booking):
    stale_therapist = Therapist.objects.get()
    update_booking(booking=booking, room="Room 9")

    stale_therapist.save()

    assert get_etag(therapist_client) != etag


def test_etag_does_not_match_another_date_range(therapist_client, etag):
    path = "/bookings?from=2027-01-09&to=2027-01-10"

    assert revalidate_schedule(therapist_client, etag, path).status_code == 200


def test_therapists_with_one_version_have_different_etags(therapist_client, booking, colleague):
    Therapist.objects.update(schedule_version=uuid4())

    assert get_etag(create_user_client(colleague.user)) != get_etag(therapist_client)


def test_write_during_the_request_invalidates_its_etag(therapist_client, booking):
    def compute_etag_after_write(**arguments):
        update_booking(booking=booking, room="Room 9")
        return compute_schedule_etag(**arguments)

    with patch("bookings.views.compute_schedule_etag", compute_etag_after_write):
        etag = get_etag(therapist_client)

    assert get_etag(therapist_client) != etag


def test_etag_is_not_reused_after_a_database_restore(therapist_client, booking):
    with roll_back_changes():
        update_booking(booking=booking, room="Room 8")
        etag = get_etag(therapist_client)

    update_booking(booking=booking, room="Room 9")

    assert get_etag(therapist_client) != etag


def test_release_changes_the_etag(therapist_client, etag):
    with patch("bookings.etags.RELEASE_ID", "next-release"):
        assert get_etag(therapist_client) != etag
