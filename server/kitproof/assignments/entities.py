from collections.abc import Mapping
from datetime import datetime
from typing import Any

from django.db.models import Q

from kitproof.assignments.deactivation import unassign_user
from kitproof.assignments.models import UNDATED_DUE_AT, Assignment, AssignmentStatus
from kitproof.core.roles import Role
from kitproof.entities.audit import AuditRules
from kitproof.entities.audit_values import AuditValue, InstantValue, ReferenceValue, ValueContext
from kitproof.entities.declarations import EntityDeclaration
from kitproof.entities.personal_data import ASSET_COLUMNS, ErasureRules, ExportSection, match_any_column
from kitproof.entities.retention import RetentionPolicy, RetentionRules


class DueTimeValue(InstantValue):
    def describe_value(self, value: Any, context: ValueContext) -> str:
        is_undated = datetime.fromisoformat(value) == UNDATED_DUE_AT
        return "By meter reading" if is_undated else super().describe_value(value, context)


def get_phrase_key(action: str, payload: Mapping[str, Any]) -> str:
    before, after = payload["before"], payload["after"]
    if action == "created" and after and after.get("isRecurring"):
        return "recurred"
    if action == "reassigned" and before and not (before.get("assigneeUserId") or before.get("teamId")):
        return "assigned"
    return action


def build_expiry_filter(policy: RetentionPolicy) -> Q:
    was_completed = Q(status=AssignmentStatus.DONE, completed_at__lt=policy.cutoff)
    was_cancelled = Q(status=AssignmentStatus.CANCELLED, due_at__lt=policy.cutoff)
    return (was_completed | was_cancelled) & Q(created_at__lt=policy.cutoff)


ASSIGNMENT = EntityDeclaration(
    model=Assignment,
    audit=AuditRules(
        minimum_role=Role.SUPERVISOR,
        secondary_actions=["completed"],
        automatic_actions=["completed", "updated"],
        cascading_actions=["cancelled", "created", "reassigned", "rescheduled"],
        record_phrase="a check of {asset}",
        cause_phrases={"rescheduled": "rescheduled a check"},
        action_phrases={
            "completed": "marked the scheduled check of {asset} as done",
            "created": "scheduled {record}",
            "recurred": "scheduled the next regular check of {asset}",
            "released": "left {record} unfinished",
            "updated": "changed the scheduled check of {asset}",
        },
        get_phrase_key=get_phrase_key,
        values={
            "assigneeUserId": ReferenceValue("Assigned to", "user"),
            "completedById": ReferenceValue("Completed by", "user"),
            "dueAt": DueTimeValue("Due"),
            "dueReading": AuditValue("Due at meter reading"),
            "isRecurring": AuditValue("Repeats"),
            "scheduleId": None,
            "startedById": ReferenceValue("Started by", "user"),
        },
    ),
    export_sections={
        "assignments": ExportSection(
            model=Assignment,
            build_filter=match_any_column("assignee_user", "started_by", "completed_by", "missed_user_id"),
            ordering="due_at",
            excluded_columns=["remind_at"],
            extra_columns=ASSET_COLUMNS,
            converters={"due_at": lambda due_at: None if due_at == UNDATED_DUE_AT else due_at},
        )
    },
    erasure=ErasureRules(apply_erasure=unassign_user),
    retention=RetentionRules(build_expiry_filter=build_expiry_filter),
)

ENTITIES = [ASSIGNMENT]
