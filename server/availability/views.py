from uuid import UUID

from django.shortcuts import get_object_or_404
from drf_spectacular.utils import extend_schema
from rest_framework import status
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView

from availability import services
from availability.conflicts import list_override_conflicts, list_week_conflicts
from availability.models import AvailabilityOverride
from availability.selectors import get_current_overrides, get_week
from availability.serializers import (
    AvailabilityOverrideListSerializer,
    AvailabilityOverrideSerializer,
    AvailabilitySerializer,
    OverrideConflictInputSerializer,
    OverrideInputSerializer,
    WeekInputSerializer,
)
from bookings.serializers import BookingListSerializer
from core.validation import validate_body
from spas.permissions import HasApprovedMembership
from therapists.permissions import get_request_therapist


class AvailabilityView(APIView):
    permission_classes = [HasApprovedMembership]

    @extend_schema(operation_id="get_availability", responses=AvailabilitySerializer)
    def get(self, request: Request) -> Response:
        days = get_week(therapist=get_request_therapist(request))
        return Response(AvailabilitySerializer({"days": days}).data)

    @extend_schema(
        operation_id="replace_availability",
        request=WeekInputSerializer,
        responses=AvailabilitySerializer,
    )
    def put(self, request: Request) -> Response:
        """Replace the weekly hours. No booking is changed."""
        services.replace_week(
            therapist_id=get_request_therapist(request).pk,
            **validate_body(request, WeekInputSerializer),
        )
        return self.get(request)


class WeekConflictView(APIView):
    permission_classes = [HasApprovedMembership]

    @extend_schema(
        operation_id="list_week_conflicts",
        tags=["conflicts"],
        request=WeekInputSerializer,
        responses=BookingListSerializer,
    )
    def post(self, request: Request) -> Response:
        """List the upcoming bookings outside these weekly hours. Nothing is saved."""
        therapist = get_request_therapist(request)
        days = services.build_week(
            therapist_id=therapist.pk, **validate_body(request, WeekInputSerializer)
        )
        bookings = list_week_conflicts(therapist=therapist, days=days)
        return Response(BookingListSerializer({"results": bookings}).data)


class OverrideListView(APIView):
    permission_classes = [HasApprovedMembership]

    @extend_schema(
        operation_id="list_overrides",
        tags=["overrides"],
        responses=AvailabilityOverrideListSerializer,
    )
    def get(self, request: Request) -> Response:
        """List current and future overrides, earliest first."""
        overrides = get_current_overrides(therapist_id=get_request_therapist(request).pk)
        return Response(AvailabilityOverrideListSerializer({"results": overrides}).data)

    @extend_schema(
        operation_id="create_override",
        tags=["overrides"],
        request=OverrideInputSerializer,
        responses={201: AvailabilityOverrideSerializer},
    )
    def post(self, request: Request) -> Response:
        override = services.save_override(override=_build_requested_override(request))
        return Response(
            AvailabilityOverrideSerializer(override).data, status=status.HTTP_201_CREATED
        )


class OverrideDetailView(APIView):
    permission_classes = [HasApprovedMembership]

    @extend_schema(
        operation_id="replace_override",
        tags=["overrides"],
        request=OverrideInputSerializer,
        responses=AvailabilityOverrideSerializer,
    )
    def put(self, request: Request, id: UUID) -> Response:
        stored = get_object_or_404(get_request_therapist(request).availability_overrides, id=id)
        override = services.save_override(
            override=_build_requested_override(request), replaced_id=stored.id
        )
        return Response(AvailabilityOverrideSerializer(override).data)

    @extend_schema(operation_id="delete_override", tags=["overrides"], responses={204: None})
    def delete(self, request: Request, id: UUID) -> Response:
        override = get_object_or_404(get_request_therapist(request).availability_overrides, id=id)
        services.delete_override(override=override)
        return Response(status=status.HTTP_204_NO_CONTENT)


class OverrideConflictView(APIView):
    permission_classes = [HasApprovedMembership]

    @extend_schema(
        operation_id="list_override_conflicts",
        tags=["conflicts"],
        request=OverrideConflictInputSerializer,
        responses=BookingListSerializer,
    )
    def post(self, request: Request) -> Response:
        """List the upcoming bookings that this override would not cover. Nothing is saved."""
        therapist = get_request_therapist(request)
        fields = validate_body(request, OverrideConflictInputSerializer)
        replaced = None
        if replaced_id := fields.pop("replaced_id", None):
            replaced = get_object_or_404(therapist.availability_overrides, id=replaced_id)
        bookings = list_override_conflicts(
            therapist=therapist,
            override=services.build_override(therapist_id=therapist.pk, **fields),
            replaced=replaced,
        )
        return Response(BookingListSerializer({"results": bookings}).data)


def _build_requested_override(request: Request) -> AvailabilityOverride:
    return services.build_override(
        therapist_id=get_request_therapist(request).pk,
        **validate_body(request, OverrideInputSerializer),
    )
