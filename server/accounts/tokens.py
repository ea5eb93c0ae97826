from typing import Any

from rest_framework_simplejwt.exceptions import TokenError
from rest_framework_simplejwt.tokens import AccessToken

from accounts.models import AuthSession

SESSION_ID_CLAIM = "sid"


def issue_access_token(session: AuthSession) -> str:
    token = AccessToken.for_user(session.user)
    token[SESSION_ID_CLAIM] = str(session.id)
    return str(token)


def find_session(access_token: Any) -> AuthSession | None:
    """Return the session of `access_token`, or None if the token is invalid, expired or revoked."""
    try:
        session_id = AccessToken(access_token).get(SESSION_ID_CLAIM)
        return AuthSession.objects.select_related("user__therapist").get(
            id=session_id, user__is_active=True
        )
    except (TokenError, AuthSession.DoesNotExist):
        return None
