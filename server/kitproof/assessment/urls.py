from django.urls import path

from kitproof.assessment.views import AssessmentView

urlpatterns = [path("assess", AssessmentView.as_view())]
