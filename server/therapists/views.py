from uuid import UUID

from django.core.files.storage import default_storage
from django.http import Http404, HttpRequest, HttpResponse
from django.views.decorators.cache import cache_control
from django.views.decorators.http import require_safe

from therapists.models import get_photo_path

PHOTO_MAX_AGE_SEC = 30 * 24 * 3600


@require_safe
@cache_control(private=True, immutable=True, max_age=PHOTO_MAX_AGE_SEC)
def serve_photo(request: HttpRequest, photo_id: UUID) -> HttpResponse:
    """Serve a photo from private storage. Its random id is known only to those who may see it."""
    try:
        with default_storage.open(get_photo_path(photo_id)) as file:
            return HttpResponse(file.read(), content_type="image/jpeg")
    except FileNotFoundError as error:
        raise Http404 from error
