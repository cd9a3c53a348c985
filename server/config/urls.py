from django.urls import include, path

# Django tries the patterns in order, so the most requested are first.
urlpatterns = [
    path("", include("kitproof.sync.urls")),
    path("", include("kitproof.workflows.urls")),
    path("", include("kitproof.verification.urls")),
    path("", include("kitproof.accounts.urls")),
    path("", include("kitproof.api_keys.urls")),
    path("", include("kitproof.media.urls")),
    path("", include("kitproof.notifications.urls")),
    path("", include("kitproof.checklists.urls")),
    path("", include("kitproof.assignments.urls")),
    path("", include("kitproof.loans.urls")),
    path("", include("kitproof.certificates.urls")),
    path("", include("kitproof.qualifications.urls")),
    path("", include("kitproof.expiries.urls")),
    path("", include("kitproof.annotations.urls")),
    path("", include("kitproof.shifts.urls")),
    path("", include("kitproof.imports.urls")),
    path("", include("kitproof.hr.urls")),
    path("", include("kitproof.inventory.urls")),
    path("", include("kitproof.labels.urls")),
    path("", include("kitproof.recognition.urls")),
    path("", include("kitproof.assessment.urls")),
    path("", include("kitproof.analytics.urls")),
    path("", include("kitproof.audit_trail.urls")),
    path("", include("kitproof.reports.urls")),
    path("", include("kitproof.privacy.urls")),
    path("", include("kitproof.weekly_summary.urls")),
    path("", include("kitproof.operations.urls")),
]

handler400 = "kitproof.api.error_responses.handle_bad_request"
handler404 = "kitproof.api.error_responses.handle_unknown_path"
handler500 = "kitproof.api.error_responses.handle_server_error"
