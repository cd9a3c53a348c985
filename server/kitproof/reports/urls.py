from django.urls import path

from kitproof.reports import views

urlpatterns = [
    path("reports/<slug:type>.csv", views.ReportCsvView.as_view()),
    path("reports/<slug:type>.xlsx", views.ReportXlsxView.as_view()),
    path("reports/<slug:type>.pdf", views.ReportPdfView.as_view()),
    path("reports/<slug:type>/count", views.ReportSizeView.as_view()),
    path("assets/<uuid:pk>/evidence.pdf", views.EvidencePackView.as_view()),
    path("assets/<uuid:pk>/state.pdf", views.PastStateView.as_view()),
    path("inspections/<uuid:pk>/evidence.pdf", views.InspectionPdfView.as_view()),
    path("loans/<uuid:pk>/evidence.pdf", views.LoanPdfView.as_view()),
]
