from datetime import datetime

from bookings.tests.factories import create_booking


def create_served_booking(membership, start_at="2027-01-05T16:00Z", **fields):
    fields.setdefault("status", "completed")
    return create_booking(membership, start_at=datetime.fromisoformat(start_at), **fields)
