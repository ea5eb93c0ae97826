from uuid import UUID

from django.shortcuts import get_object_or_404
from drf_spectacular.utils import OpenApiParameter, extend_schema
from rest_framework.request import Request
from rest_framework.response import Response

from core.pagination import CURSOR_PARAMETER, get_page
from core.validation import apply_filters, validate_body
from memberships.services import decide_membership
from partners.filters import MembershipFilter
from partners.serializers.memberships import (
    MembershipUpdateSerializer,
    PartnerMembershipPageSerializer,
    PartnerMembershipSerializer,
)
from partners.views.base import SpaApiView, get_request_spa
from spas.models import MembershipStatus


class MembershipListView(SpaApiView):
    @extend_schema(
        operation_id="list_spa_memberships",
        parameters=[OpenApiParameter("status", enum=MembershipStatus.values), CURSOR_PARAMETER],
        responses=PartnerMembershipPageSerializer,
    )
    def get(self, request: Request) -> Response:
        memberships = get_request_spa(request).memberships.select_related("therapist")
        memberships = apply_filters(request, MembershipFilter, memberships)
        page = get_page(request, memberships, ordering=("-created_at", "id"))
        return Response(PartnerMembershipPageSerializer(page).data)


class MembershipDetailView(SpaApiView):
    @extend_schema(
        operation_id="decide_membership",
        request=MembershipUpdateSerializer,
        responses=PartnerMembershipSerializer,
    )
    def patch(self, request: Request, id: UUID) -> Response:
        membership = get_object_or_404(get_request_spa(request).memberships, id=id)
        decide_membership(
            membership=membership, **validate_body(request, MembershipUpdateSerializer)
        )
        return Response(PartnerMembershipSerializer(membership).data)
