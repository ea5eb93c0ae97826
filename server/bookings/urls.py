from django.urls import path

from bookings import views

urlpatterns = [
    path("bookings", views.BookingListView.as_view()),
    path("bookings/<uuid:id>", views.BookingDetailView.as_view()),
]
