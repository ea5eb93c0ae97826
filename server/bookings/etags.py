from core.hashing import compute_keyed_hash
from core.release import RELEASE_ID
from therapists.models import Therapist


def compute_schedule_etag(*, therapist: Therapist, query_string: str) -> str:
    """Return the ETag of a schedule without a query.

    `therapist` must be read before the bookings. A write that commits in between then costs the
    next request a full response, instead of giving old bookings a current ETag.
    """
    value = f"{RELEASE_ID}:{therapist.pk}:{therapist.schedule_version}:{query_string}"
    return f'"{compute_keyed_hash(purpose="schedule_etag", value=value)}"'
