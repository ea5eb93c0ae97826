from drf_spectacular.utils import extend_schema, extend_schema_view
from rest_framework import status
from rest_framework.permissions import IsAuthenticated
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView

from accounts import services
from accounts.authentication import get_request_session
from accounts.serializers import (
    AccessTokenSerializer,
    CodeVerificationSerializer,
    LiveEventSerializer,
    PhoneSerializer,
    SentCodeSerializer,
    SignInSerializer,
)
from accounts.throttles import RESEND_INTERVAL_SEC, IpAddressThrottle, ResendThrottle
from accounts.tokens import issue_access_token
from core.errors import ApiError, Reason
from core.validation import validate_body
from core.views import PublicApiView


class SendCodeView(PublicApiView):
    throttle_classes = [IpAddressThrottle, ResendThrottle]

    @extend_schema(
        operation_id="send_sign_in_code", request=PhoneSerializer, responses=SentCodeSerializer
    )
    def post(self, request: Request) -> Response:
        services.send_sign_in_code(**validate_body(request, PhoneSerializer))
        return Response(SentCodeSerializer({"resend_after_sec": RESEND_INTERVAL_SEC}).data)


@extend_schema_view(post=extend_schema(operation_id="resend_sign_in_code"))
class ResendCodeView(SendCodeView):
    """Behaves as `/auth/code` and shares its rate limit."""


class VerifyCodeView(PublicApiView):
    throttle_classes = [IpAddressThrottle]

    @extend_schema(
        operation_id="verify_sign_in_code",
        request=CodeVerificationSerializer,
        responses=SignInSerializer,
    )
    def post(self, request: Request) -> Response:
        body = validate_body(request, CodeVerificationSerializer)
        services.consume_sign_in_code(**body)
        session = services.create_session(phone=body["phone"])
        sign_in = {
            "access_token": issue_access_token(session),
            "has_profile": hasattr(session.user, "therapist"),
            "therapist_id": session.user_id,
        }
        return Response(SignInSerializer(sign_in).data)


class RefreshTokenView(APIView):
    permission_classes = [IsAuthenticated]

    @extend_schema(
        operation_id="refresh_access_token", request=None, responses=AccessTokenSerializer
    )
    def post(self, request: Request) -> Response:
        session = get_request_session(request)
        services.extend_session(session=session)
        return Response(AccessTokenSerializer({"access_token": issue_access_token(session)}).data)


class SignOutView(APIView):
    permission_classes = [IsAuthenticated]

    @extend_schema(operation_id="delete_session", request=None, responses={204: None})
    def post(self, request: Request) -> Response:
        services.delete_session(session=get_request_session(request))
        return Response(status=status.HTTP_204_NO_CONTENT)


class EventsView(PublicApiView):
    @extend_schema(operation_id="subscribe_to_events", responses={101: LiveEventSerializer})
    def get(self, request: Request) -> Response:
        """A WebSocket. Send `{"accessToken": "…"}` as the first frame.

        The server answers with a `subscribed` event, then sends one event per change. Close code
        4401 means that the token is invalid or revoked.
        """
        raise ApiError(Reason.UPGRADE_REQUIRED, "/events accepts only WebSocket connections.")
