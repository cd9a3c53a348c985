from kitproof.accounts.models import User
from kitproof.api.documented_records import (
    DOCUMENTED_RECORD_FIELDS,
    RECORD_TYPE_FIELDS,
    CalendarDateField,
    DocumentedRecordInputSerializer,
    DocumentedRecordSerializer,
)
from kitproof.api.fields import RelatedIdField
from kitproof.api.serializers import OutputSerializer
from kitproof.qualifications.models import Qualification, QualificationType


class QualificationTypeSerializer(OutputSerializer):
    class Meta:
        model = QualificationType
        fields = RECORD_TYPE_FIELDS


class QualificationSerializer(DocumentedRecordSerializer):
    class Meta:
        model = Qualification
        fields = [*DOCUMENTED_RECORD_FIELDS, "user_id", "qualification_type_id", "expires_on"]


class QualificationInputSerializer(DocumentedRecordInputSerializer):
    user_id = RelatedIdField(User, source="user")
    qualification_type_id = RelatedIdField(QualificationType, source="qualification_type")
    expires_on = CalendarDateField(
        allow_null=True, required=False, help_text="Its last valid day. Without one it never expires."
    )
