from drf_spectacular.utils import extend_schema
from rest_framework import status
from rest_framework.permissions import IsAuthenticated
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView

from accounts.authentication import get_request_session
from core.validation import validate_body
from profiles.serializers import SignUpSerializer, TherapistSerializer
from therapists.permissions import get_request_therapist
from therapists.services import create_therapist


class SignUpView(APIView):
    permission_classes = [IsAuthenticated]

    @extend_schema(
        operation_id="create_profile",
        request=SignUpSerializer,
        responses={201: TherapistSerializer},
    )
    def post(self, request: Request) -> Response:
        body = validate_body(request, SignUpSerializer)
        therapist = create_therapist(
            user=get_request_session(request).user,
            display_name=body["display_name"],
            terms_version=body["terms_version"],
        )
        return Response(TherapistSerializer(therapist).data, status=status.HTTP_201_CREATED)


class ProfileView(APIView):
    @extend_schema(operation_id="get_profile", responses=TherapistSerializer)
    def get(self, request: Request) -> Response:
        return Response(TherapistSerializer(get_request_therapist(request)).data)
