from typing import Any

from rest_framework import serializers

from kitproof.accounts.models import Team, User
from kitproof.api.fields import InstantField, RelatedIdField, ReplacedClientIdsField
from kitproof.api.serializers import CamelCaseSerializer, IdempotentInputSerializer, OutputSerializer
from kitproof.assignments.models import Assignment
from kitproof.assignments.selectors import Assignee
from kitproof.checklists.models import Template
from kitproof.core.limits import MAX_BULK_ASSET_COUNT

MAX_BULK_ASSIGNMENT_COUNT = 1000


class AssignmentSerializer(OutputSerializer):
    """While the assignment of a meter schedule waits for `dueReading`, its `dueAt` is 2199-12-31."""

    started_by = serializers.UUIDField(source="started_by_id", read_only=True, allow_null=True)
    completed_by = serializers.UUIDField(source="completed_by_id", read_only=True, allow_null=True)

    class Meta:
        model = Assignment
        fields = [
            "id",
            "asset_id",
            "site_id",
            "template_id",
            "template_version",
            "assignee_user_id",
            "team_id",
            "due_at",
            "due_reading",
            "remind_at",
            "status",
            "is_recurring",
            "schedule_id",
            "created_at",
            "started_at",
            "started_by",
            "completed_at",
            "completed_by",
            "inspection_id",
        ]


class AssignmentDetailSerializer(AssignmentSerializer):
    """`assetName` and `assetTag` identify an asset that has since been deleted."""

    asset_name = serializers.CharField(source="asset.name", read_only=True)
    asset_tag = serializers.CharField(source="asset.asset_tag", read_only=True)

    class Meta(AssignmentSerializer.Meta):
        fields = [*AssignmentSerializer.Meta.fields, "asset_name", "asset_tag"]


class AssigneeInputSerializer(CamelCaseSerializer):
    """Takes exactly one of `assigneeUserId` and `teamId`."""

    assignee_user_id = RelatedIdField(User, source="assignee_user", allow_null=True, required=False)
    team_id = RelatedIdField(Team, source="team", allow_null=True, required=False)

    def validate(self, attrs: dict[str, Any]) -> dict[str, Any]:
        if self.partial and attrs.keys().isdisjoint({"assignee_user", "team"}):
            return attrs
        user, team = attrs.pop("assignee_user", None), attrs.pop("team", None)
        if (user is None) == (team is None):
            raise serializers.ValidationError(
                {"assigneeUserId": "Exactly one of assigneeUserId and teamId is required."}
            )
        return attrs | {"assignee": Assignee(user and user.id, team and team.id)}


class AssignmentChangeSerializer(AssigneeInputSerializer):
    due_at = InstantField()


class AssignmentInputSerializer(AssignmentChangeSerializer, IdempotentInputSerializer):
    template_id = RelatedIdField(Template, source="template")
    asset_id = serializers.UUIDField()


class BulkAssignmentInputSerializer(AssignmentChangeSerializer):
    client_id = serializers.UUIDField(
        required=False, help_text="Identifies the request. A repeat creates nothing and gives 200."
    )
    replaced_client_ids = ReplacedClientIdsField()
    template_id = RelatedIdField(Template, source="template")
    asset_ids = serializers.ListField(
        child=serializers.UUIDField(), min_length=1, max_length=MAX_BULK_ASSET_COUNT
    )


class ReassignmentSerializer(AssigneeInputSerializer):
    from_user_id = RelatedIdField(User, source="from_user")


class UnassignedSelectionSerializer(AssigneeInputSerializer):
    assignment_ids = serializers.ListField(
        child=serializers.UUIDField(), min_length=1, max_length=MAX_BULK_ASSIGNMENT_COUNT
    )


class AssignmentCountSerializer(CamelCaseSerializer):
    assignment_count = serializers.IntegerField()


class AssignmentStartSerializer(CamelCaseSerializer):
    template_version = serializers.IntegerField(
        min_value=1, max_value=1_000_000, required=False, help_text="Defaults to the newest version."
    )
    started_at = InstantField(required=False, help_text="Device time. Defaults to the time of receipt.")
