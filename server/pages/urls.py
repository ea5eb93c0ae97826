from django.urls import path
from django.views.generic import TemplateView

from pages import account_deletion, views

urlpatterns = [
    path("config", views.ConfigView.as_view()),
    path("privacy", TemplateView.as_view(template_name="pages/privacy.html"), name="privacy"),
    path("terms", TemplateView.as_view(template_name="pages/terms.html"), name="terms"),
    path("support", TemplateView.as_view(template_name="pages/support.html"), name="support"),
    path("delete-account", account_deletion.request_deletion_code, name="delete_account"),
    path("delete-account/confirm", account_deletion.confirm_deletion, name="confirm_deletion"),
]
