from typing import TYPE_CHECKING

from rest_framework.permissions import IsAuthenticated
from rest_framework.request import Request

from accounts.authentication import get_request_session
from core.errors import ApiError, Reason
from therapists.models import Therapist

if TYPE_CHECKING:
    # `rest_framework.views` imports this module through DEFAULT_PERMISSION_CLASSES.
    from rest_framework.views import APIView


class HasProfile(IsAuthenticated):
    def has_permission(self, request: Request, view: "APIView") -> bool:
        if not super().has_permission(request, view):
            return False
        if not hasattr(request.user, "therapist"):
            raise ApiError(Reason.PROFILE_REQUIRED, "Create a profile with POST /therapists.")
        return True


def get_request_therapist(request: Request) -> Therapist:
    return get_request_session(request).user.therapist
