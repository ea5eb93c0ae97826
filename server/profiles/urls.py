from django.urls import path

from profiles import views

urlpatterns = [
    path("therapists", views.SignUpView.as_view()),
    path("therapists/me", views.ProfileView.as_view()),
    path("therapists/me/photo", views.PhotoView.as_view()),
    path("deletion-blockers", views.DeletionBlockerListView.as_view()),
]
