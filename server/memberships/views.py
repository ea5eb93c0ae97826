from uuid import UUID

from django.shortcuts import get_object_or_404
from drf_spectacular.utils import OpenApiParameter, extend_schema
from rest_framework import status
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView

from core.validation import validate_body
from memberships import services
from memberships.selectors import get_latest_memberships
from memberships.serializers import (
    MembershipListSerializer,
    MembershipSerializer,
    NewMembershipSerializer,
)
from spas.models import MembershipStatus, Spa
from therapists.permissions import get_request_therapist


class MembershipListView(APIView):
    @extend_schema(operation_id="list_memberships", responses=MembershipListSerializer)
    def get(self, request: Request) -> Response:
        """List the most recent membership at each spa."""
        memberships = get_latest_memberships(therapist_id=get_request_therapist(request).pk)
        return Response(MembershipListSerializer({"results": memberships}).data)

    @extend_schema(
        operation_id="request_membership",
        request=NewMembershipSerializer,
        responses={201: MembershipSerializer},
    )
    def post(self, request: Request) -> Response:
        spa_id = validate_body(request, NewMembershipSerializer)["spa_id"]
        membership = services.request_membership(
            therapist_id=get_request_therapist(request).pk,
            spa=get_object_or_404(Spa, id=spa_id, active=True),
        )
        return Response(MembershipSerializer(membership).data, status=status.HTTP_201_CREATED)


class MembershipDetailView(APIView):
    @extend_schema(
        operation_id="end_membership",
        parameters=[
            OpenApiParameter(
                "status",
                enum=[MembershipStatus.PENDING.value],
                description="Cancel only: refuse if the request has been approved meanwhile.",
            )
        ],
        responses={204: None},
    )
    def delete(self, request: Request, id: UUID) -> Response:
        """Cancel a pending request, or leave a spa."""
        membership = get_object_or_404(get_request_therapist(request).memberships, id=id)
        only_if_pending = request.query_params.get("status") == MembershipStatus.PENDING
        services.end_membership(membership=membership, only_if_pending=only_if_pending)
        return Response(status=status.HTTP_204_NO_CONTENT)
