from django.urls import path

from checkin import views

urlpatterns = [
    path("checkin/token", views.CheckInTokenView.as_view()),
    path("checkin/code", views.CheckInCodeView.as_view()),
]
