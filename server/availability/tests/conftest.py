import pytest

from availability.tests.requests import post_override


@pytest.fixture
def override(therapist_client, membership):
    return post_override(therapist_client, "2027-01-15", "2027-01-17").json()
