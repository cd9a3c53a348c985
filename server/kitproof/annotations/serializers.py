from typing import Any

from rest_framework import serializers

from kitproof.annotations.models import Annotation
from kitproof.api.fields import InstantField, RelatedIdField
from kitproof.api.serializers import FieldRecordInputSerializer, OutputSerializer
from kitproof.core.limits import MAX_TEXT_LENGTH
from kitproof.inspections.models import Inspection
from kitproof.issues.models import Issue
from kitproof.loans.models import Loan


class AnnotationSerializer(OutputSerializer):
    class Meta:
        model = Annotation
        fields = [
            "id",
            "inspection_id",
            "issue_id",
            "loan_id",
            "author_id",
            "text",
            "written_at",
            "received_at",
        ]


class AnnotationInputSerializer(FieldRecordInputSerializer):
    inspection_id = RelatedIdField(Inspection, source="inspection", required=False)
    issue_id = RelatedIdField(Issue, source="issue", required=False)
    loan_id = RelatedIdField(Loan, source="loan", required=False)
    text = serializers.CharField(max_length=MAX_TEXT_LENGTH)
    written_at = InstantField(required=False, help_text="Device time. Defaults to the time of receipt.")

    def validate(self, attrs: dict[str, Any]) -> dict[str, Any]:
        subjects = [attrs.pop(name) for name in ("inspection", "issue", "loan") if name in attrs]
        if len(subjects) != 1:
            raise serializers.ValidationError("Exactly one of inspectionId, issueId and loanId is required.")
        return attrs | {"subject": subjects[0]}
