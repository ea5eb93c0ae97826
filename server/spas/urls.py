from django.urls import path

from spas import views

urlpatterns = [
    path("spas", views.SpaListView.as_view()),
]
