from django.shortcuts import get_object_or_404
from drf_spectacular.utils import extend_schema
from rest_framework import status
from rest_framework.request import Request
from rest_framework.response import Response

from bookings.models import Booking
from core.validation import validate_body
from partners.serializers.reviews import NewReviewSerializer
from partners.views.base import PlatformApiView
from reviews.serializers import ReviewSerializer
from reviews.services import create_review


class ReviewListView(PlatformApiView):
    @extend_schema(
        operation_id="create_review", request=NewReviewSerializer, responses={201: ReviewSerializer}
    )
    def post(self, request: Request) -> Response:
        body = validate_body(request, NewReviewSerializer)
        booking = get_object_or_404(Booking, id=body.pop("booking_id"))
        review = create_review(booking=booking, **body)
        return Response(ReviewSerializer(review).data, status=status.HTTP_201_CREATED)
