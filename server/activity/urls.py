from django.urls import path

from activity import views

urlpatterns = [
    path("activity", views.ActivityListView.as_view()),
    path("activity/read", views.ReadMarkerView.as_view()),
]
