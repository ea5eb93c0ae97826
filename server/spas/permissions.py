from rest_framework.request import Request
from rest_framework.views import APIView

from core.errors import ApiError, Reason
from spas.selectors import get_approved_memberships
from therapists.permissions import HasProfile, get_request_therapist


class HasApprovedMembership(HasProfile):
    def has_permission(self, request: Request, view: APIView) -> bool:
        if not super().has_permission(request, view):
            return False
        require_approved_membership(request)
        return True


def require_approved_membership(request: Request) -> None:
    if not get_approved_memberships(therapist_id=get_request_therapist(request).pk).exists():
        raise ApiError(Reason.MEMBERSHIP_REQUIRED, "An approved membership is required.")
