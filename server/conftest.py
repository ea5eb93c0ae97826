from datetime import UTC, datetime
from unittest.mock import patch

import pytest
from channels.layers import InMemoryChannelLayer
from rest_framework.test import APIClient

from accounts.tests.clients import create_user_client
from dev.sms import FakeSmsGateway
from partners.tests.clients import create_partner_client
from sos.tests.requests import raise_alert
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
def dubai_membership(therapist):
    """Another approved membership of `therapist`, at a spa whose clock is 4 hours ahead of UTC."""
    spa = SpaFactory(
        name="Dune Spa", city="Dubai", country_code="AE", timezone="Asia/Dubai", currency="AED"
    )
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


@pytest.fixture
def alert_id(therapist_client, membership):
    """The id of an active SOS alert of `therapist` at `spa`, without a location."""
    return raise_alert(therapist_client, membership.spa).json()["id"]


@pytest.fixture
def send_sms_mock():
    with patch.object(FakeSmsGateway, "send_message") as mock:
        yield mock


@pytest.fixture
def group_send_mock():
    with patch.object(InMemoryChannelLayer, "group_send") as mock:
        yield mock
