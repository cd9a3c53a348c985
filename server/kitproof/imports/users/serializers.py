from rest_framework import serializers

from kitproof.accounts.models import User
from kitproof.api.serializers import CamelCaseSerializer, OutputSerializer
from kitproof.imports.request_serializers import ImportSerializer
from kitproof.imports.result_serializers import ImportResultSerializer, PreviewRowSerializer


class UserImportSerializer(ImportSerializer):
    allow_promotions = serializers.BooleanField(
        default=False, help_text="Let the file raise a stored user's role."
    )


class UserPreviewSerializer(OutputSerializer):
    class Meta:
        model = User
        fields = ["name", "email", "role", "company", "can_sign_in"]


class QualificationPreviewSerializer(CamelCaseSerializer):
    type_name = serializers.CharField(source="qualification_type.name")
    expires_on = serializers.DateField(allow_null=True)


class UserPreviewRowSerializer(PreviewRowSerializer):
    record = UserPreviewSerializer()
    team_names = serializers.ListField(child=serializers.CharField(), source="planned_row.team_names")
    qualifications = QualificationPreviewSerializer(many=True, source="planned_row.qualifications")


class UserImportResultSerializer(ImportResultSerializer):
    preview = UserPreviewRowSerializer(many=True)
    invitation_count = serializers.IntegerField(help_text="A dry run sends none of them.")
    new_borrower_count = serializers.IntegerField()
    withheld_promotion_count = serializers.IntegerField(help_text="Roles that `allowPromotions` would raise.")
    elevated_users = UserPreviewSerializer(many=True, help_text="Everyone who becomes a Supervisor or Admin.")
    namesake_names = serializers.ListField(
        child=serializers.CharField(),
        help_text="New users whose name a stored user has, with another address.",
    )
    new_team_names = serializers.ListField(child=serializers.CharField())
    new_qualification_type_names = serializers.ListField(child=serializers.CharField())
