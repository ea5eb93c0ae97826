"""The signed link with which a manager acknowledges an alert."""

from django.conf import settings
from django.core.signing import BadSignature, Signer
from django.urls import reverse

from sos.models import SosAlert


def build_acknowledgement_url(alert: SosAlert) -> str:
    token = _create_signer().sign(alert.id.hex)
    return settings.PUBLIC_URL + reverse("acknowledge_sos", args=[token])


def find_alert_by_token(token: str) -> SosAlert | None:
    try:
        alert_id = _create_signer().unsign(token)
    except BadSignature:
        return None
    return SosAlert.objects.filter(id=alert_id).first()


def _create_signer() -> Signer:
    return Signer(salt="sos_acknowledgement", sep=".")
