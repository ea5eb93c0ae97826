from drf_spectacular.utils import OpenApiParameter, extend_schema
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView

from core.pagination import CURSOR_PARAMETER, get_page
from core.validation import apply_filters
from reviews.filters import ReviewFilter
from reviews.selectors import get_rating_summary
from reviews.serializers import ReviewPageSerializer
from therapists.permissions import get_request_therapist


class ReviewListView(APIView):
    @extend_schema(
        operation_id="list_reviews",
        parameters=[OpenApiParameter("rating", int, description="From 1 to 5."), CURSOR_PARAMETER],
        responses=ReviewPageSerializer,
    )
    def get(self, request: Request) -> Response:
        therapist = get_request_therapist(request)
        reviews = apply_filters(request, ReviewFilter, therapist.reviews.all())
        page = get_page(request, reviews, ordering=("-created_at", "id"))
        summary = get_rating_summary(therapist_id=therapist.pk)
        return Response(ReviewPageSerializer({**summary, **page}).data)
