import logging
import secrets
from datetime import timedelta
from uuid import UUID

from django.contrib.auth.hashers import make_password
from django.db import transaction
from django.utils import timezone
from rest_framework_simplejwt.tokens import AccessToken

from accounts.models import AuthSession, SignInCode, User
from core.errors import ApiError, Reason
from core.fields import CODE_LENGTH
from core.hashing import compute_keyed_hash
from core.models import AttemptLog
from core.rate_limits import Lockout, lock_attempt_log, record_attempt
from notifications.events import close_session_sockets
from notifications.sms import SmsError, get_sms_gateway

logger = logging.getLogger(__name__)

CODE_LIFETIME = timedelta(minutes=10)
VERIFICATION_LOCKOUTS = (Lockout(5, timedelta(minutes=10)), Lockout(20, timedelta(days=1)))


def send_sign_in_code(*, phone: str) -> None:
    """Text a new code to `phone`. It replaces the previous one only if the gateway accepts it."""
    code = f"{secrets.randbelow(10**CODE_LENGTH):0{CODE_LENGTH}d}"
    text = f"{code} is your Vetiver code. It works for 10 minutes. Don't share it with anyone."
    try:
        get_sms_gateway().send_message(to=phone, text=text)
    except SmsError as error:
        logger.warning("The SMS gateway refused a sign-in code: %s", error)
        raise ApiError(Reason.SMS_UNAVAILABLE, "The SMS gateway is unavailable.") from error

    SignInCode.objects.update_or_create(
        phone=phone,
        defaults={
            "code_hash": _hash_code(phone, code),
            "expires_at": timezone.now() + CODE_LIFETIME,
        },
    )


def consume_sign_in_code(*, phone: str, code: str) -> None:
    """Delete the number's code if it equals `code`; otherwise raise."""
    # The refusal is raised after the block, so that the failed attempt is committed.
    with transaction.atomic(durable=True):
        failures = lock_attempt_log(action="verify_sign_in_code", subject=phone)
        _check_lockout(failures)

        unexpired_codes = SignInCode.objects.filter(phone=phone, expires_at__gt=timezone.now())
        if not unexpired_codes.exists():
            raise ApiError(Reason.SIGN_IN_CODE_EXPIRED, "No unexpired code exists for `phone`.")
        deleted_count, _ = unexpired_codes.filter(code_hash=_hash_code(phone, code)).delete()
        if deleted_count:
            return
        record_attempt(failures)

    _check_lockout(failures)
    raise ApiError(Reason.INVALID_SIGN_IN_CODE, "`code` does not match the code sent to `phone`.")


@transaction.atomic
def create_session(*, phone: str) -> AuthSession:
    """Sign in the verified number `phone`, and sign out its other device."""
    user, _ = User.objects.select_for_update().get_or_create(
        phone=phone, defaults={"password": make_password(None)}
    )
    if not user.is_active:
        raise ApiError(Reason.ACCOUNT_SUSPENDED, f"User {user.id} is not active.")
    delete_user_session(user=user)
    return AuthSession.objects.create(user=user, expires_at=timezone.now() + AccessToken.lifetime)


def extend_session(*, session: AuthSession) -> None:
    expires_at = timezone.now() + AccessToken.lifetime
    AuthSession.objects.filter(id=session.id).update(expires_at=expires_at)


def delete_session(*, session: AuthSession) -> None:
    AuthSession.objects.filter(id=session.id).delete()
    close_session_sockets(session_id=session.id)


def delete_user_session(*, user: User) -> None:
    if session := AuthSession.objects.filter(user=user).first():
        delete_session(session=session)


def set_user_active(*, user: User, is_active: bool) -> None:
    User.objects.filter(id=user.id).update(is_active=is_active)
    if not is_active:
        delete_user_session(user=user)


def lock_user(*, user_id: UUID) -> User:
    """Lock the user's row until the enclosing transaction ends. Take it before a therapist lock."""
    return User.objects.select_for_update(no_key=True).get(id=user_id)


def erase_user(*, user: User) -> None:
    """Remove the phone number and every credential. The number can then sign up again."""
    # The update comes first: its row lock excludes a concurrent `create_session`.
    User.objects.filter(id=user.id).update(phone=None, is_active=False)
    SignInCode.objects.filter(phone=user.phone).delete()
    delete_user_session(user=user)


def _check_lockout(failures: AttemptLog) -> None:
    if wait_sec := max(lockout.get_wait_sec(failures) for lockout in VERIFICATION_LOCKOUTS):
        raise ApiError(
            Reason.ATTEMPT_LIMIT_EXCEEDED,
            "Verification is locked for `phone` after repeated wrong codes.",
            retry_after_sec=wait_sec,
        )


def _hash_code(phone: str, code: str) -> str:
    return compute_keyed_hash(purpose="sign_in_code", value=f"{phone}:{code}")
