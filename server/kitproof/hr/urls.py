from django.urls import path

from kitproof.hr.views import HrConnectionView, HrSyncView, HrTestView

urlpatterns = [
    path("hr-connection", HrConnectionView.as_view()),
    path("hr-connection/test", HrTestView.as_view()),
    path("hr-connection/sync", HrSyncView.as_view()),
]
