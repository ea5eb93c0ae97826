from django.urls import path

from reports import views

urlpatterns = [
    path("work-summary", views.WorkSummaryView.as_view()),
    path("work-summary/export", views.WorkExportView.as_view()),
    path("calendar-feed", views.CalendarFeedView.as_view()),
    path("calendars/<slug:token>.ics", views.serve_calendar, name="calendar"),
]
