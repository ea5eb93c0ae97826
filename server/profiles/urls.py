from django.urls import path

from profiles import views

urlpatterns = [
    path("therapists", views.SignUpView.as_view()),
    path("therapists/me", views.ProfileView.as_view()),
]
