from uuid import UUID

from django.http import HttpRequest, HttpResponse
from django.shortcuts import get_object_or_404, redirect, render
from django.views.decorators.cache import never_cache
from django.views.decorators.csrf import csrf_exempt
from drf_spectacular.utils import extend_schema
from rest_framework import status
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView

from core.validation import validate_body
from sos import services
from sos.links import find_alert_by_token
from sos.serializers import NewSosAlertSerializer, SosAlertSerializer, SosAlertUpdateSerializer
from therapists.permissions import get_request_therapist


class SosListView(APIView):
    @extend_schema(
        operation_id="raise_sos_alert",
        request=NewSosAlertSerializer,
        responses={201: SosAlertSerializer},
    )
    def post(self, request: Request) -> Response:
        """Raise an alert. A repeat with the same `id` returns the same alert."""
        alert = services.raise_alert(
            therapist_id=get_request_therapist(request).pk,
            **validate_body(request, NewSosAlertSerializer),
        )
        return Response(SosAlertSerializer(alert).data, status=status.HTTP_201_CREATED)


class SosDetailView(APIView):
    @extend_schema(operation_id="get_sos_alert", responses=SosAlertSerializer)
    def get(self, request: Request, id: UUID) -> Response:
        alert = get_object_or_404(get_request_therapist(request).sos_alerts, id=id)
        return Response(SosAlertSerializer(alert).data)

    @extend_schema(
        operation_id="update_sos_alert",
        request=SosAlertUpdateSerializer,
        responses=SosAlertSerializer,
    )
    def patch(self, request: Request, id: UUID) -> Response:
        """Close an alert, or attach a location to it."""
        alert = get_object_or_404(get_request_therapist(request).sos_alerts, id=id)
        body = validate_body(request, SosAlertUpdateSerializer)
        if "status" in body:
            services.close_alert(alert=alert, **body)
        else:
            services.attach_location(alert=alert, **body)
        return Response(SosAlertSerializer(alert).data)


@csrf_exempt  # The signed token is the credential; the page uses no cookie.
@never_cache
def handle_acknowledgement_page(request: HttpRequest, token: str) -> HttpResponse:
    """Show the alert. Only POST acknowledges it, because message apps fetch links for previews."""
    alert = find_alert_by_token(token)
    if alert is None:
        return render(request, "sos/invalid_link.html", status=status.HTTP_404_NOT_FOUND)
    if request.method == "POST":
        services.acknowledge_alert(alert=alert)
        return redirect("acknowledge_sos", token)
    return render(request, "sos/acknowledge.html", {"alert": alert})
