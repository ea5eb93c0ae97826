from django.urls import path

from therapists import views

urlpatterns = [
    path("photos/<uuid:photo_id>.jpg", views.serve_photo, name="photo"),
]
