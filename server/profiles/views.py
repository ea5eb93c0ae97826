from drf_spectacular.utils import extend_schema
from rest_framework import status
from rest_framework.permissions import IsAuthenticated
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView

from accounts.authentication import get_request_session
from core.validation import validate_body
from profiles.parsers import PhotoParser
from profiles.selectors import get_deletion_blockers
from profiles.serializers import (
    DeletionBlockerListSerializer,
    PhotoUploadSerializer,
    ProfileUpdateSerializer,
    SignUpSerializer,
    TherapistSerializer,
)
from profiles.services import delete_account
from therapists.permissions import get_request_therapist
from therapists.photos import encode_profile_photo
from therapists.services import create_therapist, replace_photo, update_profile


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

    @extend_schema(
        operation_id="update_profile",
        request=ProfileUpdateSerializer,
        responses=TherapistSerializer,
    )
    def patch(self, request: Request) -> Response:
        therapist = update_profile(
            therapist_id=get_request_therapist(request).pk,
            **validate_body(request, ProfileUpdateSerializer),
        )
        return Response(TherapistSerializer(therapist).data)

    @extend_schema(operation_id="delete_account", tags=["deletion"], responses={204: None})
    def delete(self, request: Request) -> Response:
        delete_account(user=get_request_session(request).user)
        return Response(status=status.HTTP_204_NO_CONTENT)


class PhotoView(APIView):
    parser_classes = [PhotoParser]

    @extend_schema(
        operation_id="replace_photo", request=PhotoUploadSerializer, responses=TherapistSerializer
    )
    def put(self, request: Request) -> Response:
        jpeg = encode_profile_photo(validate_body(request, PhotoUploadSerializer)["photo"])
        therapist = replace_photo(therapist_id=get_request_therapist(request).pk, jpeg=jpeg)
        return Response(TherapistSerializer(therapist).data)

    @extend_schema(operation_id="remove_photo", responses={200: TherapistSerializer})
    def delete(self, request: Request) -> Response:
        therapist = replace_photo(therapist_id=get_request_therapist(request).pk, jpeg=None)
        return Response(TherapistSerializer(therapist).data)


class DeletionBlockerListView(APIView):
    @extend_schema(operation_id="list_deletion_blockers", responses=DeletionBlockerListSerializer)
    def get(self, request: Request) -> Response:
        blockers = get_deletion_blockers(therapist=get_request_therapist(request))
        return Response(DeletionBlockerListSerializer({"results": blockers}).data)
