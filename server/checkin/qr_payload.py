"""The text in a QR code: a token's id and nonce, signed with `SECRET_KEY`."""

from django.core.signing import BadSignature, Signer
from django.utils import timezone

from checkin.models import CheckInToken
from core.errors import ApiError, Reason

SIGNING_SALT = "check_in_token"


def encode_qr_payload(token: CheckInToken) -> str:
    return Signer(salt=SIGNING_SALT).sign(f"{token.id.hex}:{token.nonce}")


def decode_qr_payload(qr_payload: str) -> CheckInToken:
    """Return the unexpired token that `qr_payload` names, or raise."""
    try:
        token_id, nonce = Signer(salt=SIGNING_SALT).unsign(qr_payload).split(":")
    except BadSignature as error:
        raise ApiError(Reason.INVALID_QR_PAYLOAD, "`qrPayload` has no valid signature.") from error

    unexpired_tokens = CheckInToken.objects.filter(expires_at__gt=timezone.now())
    token = unexpired_tokens.filter(id=token_id, nonce=nonce).first()
    if token is None:
        raise ApiError(Reason.QR_TOKEN_EXPIRED, "The token in `qrPayload` has expired.")
    return token
