import os
import secrets
import subprocess
import sys

import pytest


def run_production_command(*arguments, **variables):
    # The dev defaults are already in the environment. A variable set to None is removed.
    environment = {
        **os.environ,
        "DJANGO_SETTINGS_MODULE": "config.settings",
        "SECRET_KEY": secrets.token_urlsafe(50),
        **variables,
    }
    return subprocess.run(
        [sys.executable, "manage.py", *arguments],
        env={name: value for name, value in environment.items() if value is not None},
        capture_output=True,
        text=True,
    )


def test_deployment_check_is_clean():
    assert "no issues" in run_production_command("check", "--deploy").stdout


@pytest.mark.parametrize("name", ["SECRET_KEY", "DATABASE_URL", "KANNEL_PASSWORD"])
def test_missing_variable_stops_the_server(name):
    assert (
        f"Set the {name} environment variable"
        in run_production_command("check", **{name: None}).stderr
    )


def test_environment_cannot_select_the_fake_gateway():
    result = run_production_command("diffsettings", SMS_GATEWAY_CLASS="dev.sms.FakeSmsGateway")

    assert "SMS_GATEWAY_CLASS = 'notifications.kannel.KannelSmsGateway'" in result.stdout
