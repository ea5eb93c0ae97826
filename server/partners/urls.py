from django.urls import path

from partners.views import bookings, memberships, spas

urlpatterns = [
    path("spas", spas.SpaListView.as_view()),
    path("memberships", memberships.MembershipListView.as_view()),
    path("memberships/<uuid:id>", memberships.MembershipDetailView.as_view()),
    path("bookings/<str:external_id>", bookings.BookingDetailView.as_view()),
    path("checkin/scan", bookings.ScanView.as_view()),
]
