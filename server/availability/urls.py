from django.urls import path

from availability import views

urlpatterns = [
    path("availability", views.AvailabilityView.as_view()),
    path("availability/conflicts", views.WeekConflictView.as_view()),
    path("availability/overrides", views.OverrideListView.as_view()),
    path("availability/overrides/conflicts", views.OverrideConflictView.as_view()),
    path("availability/overrides/<uuid:id>", views.OverrideDetailView.as_view()),
]
