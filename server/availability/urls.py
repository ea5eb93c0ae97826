from django.urls import path

from availability import views

urlpatterns = [
    path("availability", views.AvailabilityView.as_view()),
]
