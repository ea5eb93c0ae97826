from uuid import UUID

from django.shortcuts import get_object_or_404
from drf_spectacular.utils import OpenApiParameter, extend_schema
from rest_framework.request import Request
from rest_framework.response import Response

from core.pagination import CURSOR_PARAMETER, get_page
from core.validation import apply_filters
from partners.filters import SosAlertFilter
from partners.serializers.sos import SpaSosAlertPageSerializer
from partners.views.base import SpaApiView, get_request_spa
from sos.models import SosStatus
from sos.serializers import SpaSosAlertSerializer
from sos.services import acknowledge_alert


class SosListView(SpaApiView):
    @extend_schema(
        operation_id="list_spa_sos_alerts",
        parameters=[OpenApiParameter("status", enum=SosStatus.values), CURSOR_PARAMETER],
        responses=SpaSosAlertPageSerializer,
    )
    def get(self, request: Request) -> Response:
        alerts = get_request_spa(request).sos_alerts.select_related("therapist__user")
        alerts = apply_filters(request, SosAlertFilter, alerts)
        page = get_page(request, alerts, ordering=("-created_at", "id"))
        return Response(SpaSosAlertPageSerializer(page).data)


class SosAcknowledgementView(SpaApiView):
    @extend_schema(
        operation_id="acknowledge_sos_alert", request=None, responses=SpaSosAlertSerializer
    )
    def post(self, request: Request, id: UUID) -> Response:
        """Stop the repeats, and show the therapist that a manager has seen the alert."""
        alert = get_object_or_404(get_request_spa(request).sos_alerts, id=id)
        acknowledge_alert(alert=alert)
        return Response(SpaSosAlertSerializer(alert).data)
