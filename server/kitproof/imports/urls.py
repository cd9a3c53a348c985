from django.urls import path

from kitproof.imports import views

urlpatterns = [
    path("shifts/import", views.ShiftImportView.as_view()),
    path("shifts/import/sample.csv", views.ShiftSampleView.as_view()),
    path("assets/import", views.AssetImportView.as_view()),
    path("assets/import/sample.csv", views.AssetSampleView.as_view()),
    path("users/import", views.UserImportView.as_view()),
    path("users/import/sample.csv", views.UserSampleView.as_view()),
    path("imports/progress", views.ImportProgressView.as_view()),
]
