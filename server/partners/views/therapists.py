from uuid import UUID

from drf_spectacular.utils import extend_schema
from rest_framework.request import Request
from rest_framework.response import Response

from core.pagination import CURSOR_PARAMETER, get_page
from core.validation import validate_body
from partners.serializers.therapists import (
    MemberPageSerializer,
    PriorityUpdateSerializer,
    TherapistPrioritySerializer,
)
from partners.views.base import PlatformApiView, SpaApiView, get_request_spa
from spas.selectors import get_approved_therapists
from therapists.services import set_priority_status


class TherapistListView(SpaApiView):
    @extend_schema(
        operation_id="list_spa_therapists",
        parameters=[CURSOR_PARAMETER],
        responses=MemberPageSerializer,
    )
    def get(self, request: Request) -> Response:
        """List the spa's approved therapists with their weekly hours."""
        therapists = get_approved_therapists(spa=get_request_spa(request))
        page = get_page(
            request, therapists.prefetch_related("availability_days"), ordering=("created_at", "pk")
        )
        return Response(MemberPageSerializer(page).data)


class TherapistDetailView(PlatformApiView):
    @extend_schema(
        operation_id="set_priority_status",
        request=PriorityUpdateSerializer,
        responses=TherapistPrioritySerializer,
    )
    def patch(self, request: Request, id: UUID) -> Response:
        body = validate_body(request, PriorityUpdateSerializer)
        therapist = set_priority_status(therapist_id=id, **body)
        return Response(TherapistPrioritySerializer(therapist).data)
