from django.urls import path

from memberships import views

urlpatterns = [
    path("memberships", views.MembershipListView.as_view()),
    path("memberships/<uuid:id>", views.MembershipDetailView.as_view()),
]
