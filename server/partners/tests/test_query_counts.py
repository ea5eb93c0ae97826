import pytest

from accounts.tests.clients import create_user_client
from availability.tests.requests import build_week, put_week
from core.tests.helpers import count_queries
from sos.tests.requests import raise_alert
from spas.tests.factories import MembershipFactory


def add_row_to_each_list(spa):
    client = create_user_client(MembershipFactory(spa=spa).therapist.user)
    put_week(client, build_week("09:00-17:00"))
    raise_alert(client, spa)


@pytest.mark.parametrize("path", ["/partner/memberships", "/partner/therapists", "/partner/sos"])
def test_query_count_is_independent_of_the_row_count(spa_client, spa, path):
    add_row_to_each_list(spa)
    expected_count = count_queries(lambda: spa_client.get(path))
    for _ in range(3):
        add_row_to_each_list(spa)

    assert count_queries(lambda: spa_client.get(path)) == expected_count
