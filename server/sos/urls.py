from django.urls import path

from sos import views

urlpatterns = [
    path("sos", views.SosListView.as_view()),
    path("sos/<uuid:id>", views.SosDetailView.as_view()),
    # The token can end in a hyphen, which message apps would leave out of a link that ended there.
    path("alerts/<str:token>/ack", views.handle_acknowledgement_page, name="acknowledge_sos"),
]
