"""Builds the development data around the current time."""

from datetime import datetime, time, timedelta
from itertools import cycle
from zoneinfo import ZoneInfo

from django.conf import settings
from django.db import transaction
from django.db.models import F
from django.utils import timezone

from accounts.models import User
from availability.models import WEEKDAYS
from availability.ranges import TimeRange
from availability.services import DayInput, replace_week
from bookings.models import Booking, BookingStatus, CheckInMethod
from bookings.services import update_booking
from bookings.times import compute_booking_times
from dev import sample_data
from dev.sample_bookings import create_sample_booking
from memberships.services import decide_membership, request_membership
from partners.models import ApiKey
from partners.services import hash_api_key
from reviews.services import create_review
from spas.models import Membership, MembershipStatus, Spa
from spas.services import create_spa
from therapists.models import Therapist
from therapists.services import create_therapist, update_profile

# At these local hours, a working day has both served and upcoming bookings.
MIDDAY_HOURS = range(11, 18)
# At any instant, at least one of these zones is within MIDDAY_HOURS.
FALLBACK_TIMEZONES = [
    "America/Los_Angeles",
    "America/New_York",
    "Europe/London",
    "Asia/Dubai",
    "Asia/Singapore",
    "Pacific/Auckland",
]
DAILY_START_TIMES = [time(9), time(11), time(14), time(16, 30)]


@transaction.atomic
def seed_database(*, preferred_timezone: str) -> None:
    """Create the sample records, and replace the work records of the sample therapists."""
    timezone_name = select_midday_timezone(preferred_timezone)
    spas = [_seed_spa(index, timezone_name) for index in range(len(sample_data.SPAS))]
    _seed_api_key(sample_data.PLATFORM_API_KEY, spa=None)
    _seed_api_key(sample_data.SPA_API_KEY, spa=spas[0])

    pending_therapist = _seed_therapist(sample_data.PENDING_THERAPIST_PHONE, "Marco Silva")
    request_membership(therapist_id=pending_therapist.pk, spa=spas[0])

    approved_therapist = _seed_therapist(sample_data.APPROVED_THERAPIST_PHONE, "Asha Nair")
    membership = request_membership(therapist_id=approved_therapist.pk, spa=spas[0])
    decide_membership(membership=membership, status=MembershipStatus.APPROVED)
    _seed_today(membership)
    _seed_other_days(membership)
    _backfill_check_ins(approved_therapist)
    _seed_profile(approved_therapist)
    _seed_reviews(approved_therapist)
    _seed_activity(membership)


def select_midday_timezone(preferred_timezone: str) -> str:
    return next(
        name
        for name in [preferred_timezone, *FALLBACK_TIMEZONES]
        if timezone.now().astimezone(ZoneInfo(name)).hour in MIDDAY_HOURS
    )


def _seed_spa(index: int, timezone_name: str) -> Spa:
    sample = sample_data.SPAS[index]
    spa = Spa.objects.filter(**sample._asdict()).first() or create_spa(
        **sample._asdict(),
        country_code="US",
        timezone=timezone_name,
        currency="USD",
        emergency_phone_number="911",
        front_desk_phone_number=f"+1510555011{index}",
        managers=[
            {
                "name": "Dana Cole",
                "phone": f"+1510555015{index}",
                "email": f"dana@spa{index}.example",
            }
        ],
    )
    spa.timezone = timezone_name
    spa.save()
    for booking in spa.bookings.all():
        times = compute_booking_times(
            start_at=booking.start_at, duration_min=booking.duration_min, zone=spa.zone_info
        )
        Booking.objects.filter(id=booking.id).update(**times)
    return spa


def _seed_api_key(key: str, *, spa: Spa | None) -> None:
    ApiKey.objects.get_or_create(key_hash=hash_api_key(key), defaults={"name": key, "spa": spa})


def _seed_therapist(phone: str, display_name: str) -> Therapist:
    user, _ = User.objects.get_or_create(phone=phone)
    therapist = Therapist.objects.filter(user=user).first() or create_therapist(
        user=user, display_name=display_name, terms_version=settings.TERMS_VERSION
    )
    therapist.bookings.all().delete()
    therapist.memberships.all().delete()
    therapist.activities.all().delete()
    return therapist


def _seed_today(membership: Membership) -> None:
    now = timezone.now().replace(second=0, microsecond=0)
    # The quarter hour that is 6 to 20 minutes away, so its check-in window is open.
    next_start_at = now + timedelta(minutes=20 - (now.minute + 5) % 15)
    offsets_and_statuses = [
        (-210, BookingStatus.COMPLETED),
        (-135, BookingStatus.COMPLETED),
        (0, BookingStatus.CONFIRMED),
        (150, BookingStatus.PENDING),
    ]
    for index, (offset_min, status) in enumerate(offsets_and_statuses):
        start_at = next_start_at + timedelta(minutes=offset_min)
        create_sample_booking(membership=membership, index=index, start_at=start_at, status=status)


def _seed_other_days(membership: Membership) -> None:
    zone = membership.spa.zone_info
    today = timezone.localdate(timezone=zone)
    days = [today + timedelta(offset) for offset in range(-35, 15) if offset]
    start_instants = [
        datetime.combine(day, start_time, zone)
        for day in days
        if day.weekday() != sample_data.DAY_OFF_WEEKDAY
        for start_time in DAILY_START_TIMES[: 2 + day.toordinal() % 3]
    ]
    first_index = membership.therapist.bookings.count()
    for index, start_at in enumerate(start_instants, start=first_index):
        create_sample_booking(
            membership=membership,
            index=index,
            start_at=start_at,
            status=_select_status(index, is_past=start_at.date() < today),
            check_in_required=index % 3 == 0,
        )


def _select_status(index: int, *, is_past: bool) -> BookingStatus:
    if index % 13 == 0:
        return BookingStatus.CANCELLED
    if index % 9 == 0:
        return BookingStatus.NO_SHOW if is_past else BookingStatus.PENDING
    return BookingStatus.COMPLETED if is_past else BookingStatus.CONFIRMED


def _backfill_check_ins(therapist: Therapist) -> None:
    therapist.bookings.filter(status=BookingStatus.COMPLETED).update(
        checked_in_at=F("start_at") - timedelta(minutes=6), check_in_method=CheckInMethod.QR
    )


def _seed_profile(therapist: Therapist) -> None:
    update_profile(
        therapist_id=therapist.pk,
        bio="Deep tissue and sports recovery, with a quiet, unhurried approach.",
        experience_years=8,
        specialties=["Deep tissue", "Hot stone", "Prenatal"],
    )
    ranges = [TimeRange(start="09:00", end="13:00"), TimeRange(start="14:00", end="18:00")]
    days = [
        DayInput(weekday=weekday, day_off=weekday == sample_data.DAY_OFF_WEEKDAY, ranges=ranges)
        for weekday in WEEKDAYS
    ]
    replace_week(therapist_id=therapist.pk, days=days)


def _seed_reviews(therapist: Therapist) -> None:
    bookings = therapist.bookings.filter(status=BookingStatus.COMPLETED).order_by("-start_at")
    for booking, (rating, comment) in zip(bookings[1::2], cycle(sample_data.REVIEWS)):
        review = create_review(booking=booking, rating=rating, comment=comment)
        therapist.reviews.filter(id=review.id).update(created_at=booking.end_at)


def _seed_activity(membership: Membership) -> None:
    """Replace the entries that seeding produced with those of a few recent changes."""
    therapist = membership.therapist
    newest_review_entry = therapist.activities.filter(rating__isnull=False).earliest("created_at")
    therapist.activities.exclude(id=newest_review_entry.id).delete()
    moved_booking, cancelled_booking = therapist.bookings.filter(
        status=BookingStatus.CONFIRMED, start_at__gt=timezone.now() + timedelta(days=2)
    ).order_by("start_at")[:2]
    update_booking(booking=cancelled_booking, status=BookingStatus.CANCELLED)
    update_booking(booking=moved_booking, start_at=moved_booking.start_at + timedelta(minutes=15))
