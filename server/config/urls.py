from django.urls import include, path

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
    path("", include("therapists.urls")),
    path("", include("pages.urls")),
    path("partner/", include("partners.urls")),
]

handler400 = "core.error_handlers.handle_bad_request"
handler404 = "core.error_handlers.handle_not_found"
handler500 = "core.error_handlers.handle_server_error"
