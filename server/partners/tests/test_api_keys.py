from io import StringIO
from uuid import uuid4

import pytest
from django.core.management import CommandError, call_command

from core.tests.helpers import get_refusal
from partners.models import ApiKey
from partners.tests.clients import create_key_client


def run_create_command(*scope_arguments):
    output = StringIO()
    call_command("create_api_key", "--name", "Front desk", *scope_arguments, stdout=output)
    return output.getvalue().splitlines()[-1]


def test_last_printed_line_is_a_working_key(spa):
    client = create_key_client(run_create_command("--spa", str(spa.id)))

    assert client.get("/partner/memberships").status_code == 200


def test_key_is_not_stored_in_plain_text(db):
    key = run_create_command("--platform")

    assert key not in ApiKey.objects.values_list().get()


def test_unknown_spa_is_an_error(db):
    with pytest.raises(CommandError, match="does not exist"):
        run_create_command("--spa", str(uuid4()))


def test_revoked_key_is_refused(spa_client):
    call_command("revoke_api_key", str(ApiKey.objects.get().id))

    assert get_refusal(spa_client.get("/partner/memberships")) == (401, "not_authenticated")


def test_spa_route_refuses_a_platform_key(platform_client):
    assert get_refusal(platform_client.get("/partner/memberships")) == (403, "permission_denied")


def test_platform_route_refuses_a_spa_key(spa_client):
    assert get_refusal(spa_client.post("/partner/spas")) == (403, "permission_denied")
