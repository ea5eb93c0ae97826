from django.contrib import admin
from django.urls import include, path
from django.views.generic import RedirectView

urlpatterns = [
    path("", include("bookings.urls")),
    path("", include("accounts.urls")),
    path("", include("profiles.urls")),
    path("", include("spas.urls")),
    path("", include("memberships.urls")),
    path("", include("checkin.urls")),
    path("", include("availability.urls")),
    path("", include("reviews.urls")),
    path("", include("sos.urls")),
    path("", include("activity.urls")),
    path("", include("reports.urls")),
    path("", include("therapists.urls")),
    path("", include("pages.urls")),
    path("", include("core.urls")),
    path("admin", RedirectView.as_view(pattern_name="admin:index")),
    path("admin/", admin.site.urls),
    path("partner/", include("partners.urls")),
]

handler400 = "core.error_handlers.handle_bad_request"
handler404 = "core.error_handlers.handle_not_found"
handler500 = "core.error_handlers.handle_server_error"
