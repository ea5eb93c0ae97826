from datetime import UTC, datetime

import pytest
from rest_framework.test import APIClient

from accounts.tests.clients import create_user_client
from partners.tests.clients import create_partner_client
from spas.tests.factories import MembershipFactory, SpaFactory
from therapists.tests.factories import TherapistFactory


@pytest.fixture(autouse=True)
def _isolate_files(settings, tmp_path):
    settings.FAKE_SMS_PATH = tmp_path / "sms.jsonl"
    settings.MEDIA_ROOT = tmp_path / "media"


@pytest.fixture
def clock(time_machine):
    """Freezes the time at Friday 2027-01-08 14:00 in Chicago, the zone of `SpaFactory`."""
    time_machine.move_to(datetime(2027, 1, 8, 20, tzinfo=UTC), tick=False)
    return time_machine


@pytest.fixture
def spa(db, clock):
    return SpaFactory()


@pytest.fixture
def therapist(db, clock):
    return TherapistFactory()


@pytest.fixture
def membership(therapist, spa):
    """The approved membership of `therapist` at `spa`."""
    return MembershipFactory(therapist=therapist, spa=spa)


@pytest.fixture
def anonymous_client(db, clock):
    return APIClient()


@pytest.fixture
def therapist_client(therapist):
    return create_user_client(therapist.user)


@pytest.fixture
def spa_client(spa):
    return create_partner_client(spa=spa)


@pytest.fixture
def platform_client(db, clock):
    return create_partner_client(spa=None)
