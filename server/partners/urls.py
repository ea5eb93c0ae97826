from django.urls import path

from partners.views import bookings, memberships, reviews, slots, sos, spas, therapists, webhooks

urlpatterns = [
    path("spas", spas.SpaListView.as_view()),
    path("memberships", memberships.MembershipListView.as_view()),
    path("memberships/<uuid:id>", memberships.MembershipDetailView.as_view()),
    path("bookings/<str:external_id>", bookings.BookingDetailView.as_view()),
    path("checkin/scan", bookings.ScanView.as_view()),
    path("therapists", therapists.TherapistListView.as_view()),
    path("therapists/<uuid:id>", therapists.TherapistDetailView.as_view()),
    path("available-slots", slots.SlotListView.as_view()),
    path("reviews", reviews.ReviewListView.as_view()),
    path("sos", sos.SosListView.as_view()),
    path("sos/<uuid:id>/acknowledge", sos.SosAcknowledgementView.as_view()),
    path("webhook", webhooks.WebhookView.as_view()),
]
