from pathlib import Path

from config.settings import env
from dev.cluster_settings import *  # noqa: F403

SMS_GATEWAY_CLASS = "dev.sms.FakeSmsGateway"
FAKE_SMS_PATH = Path(env.str("FAKE_SMS_PATH"))
