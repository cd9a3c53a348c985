from collections.abc import Sequence
from functools import cache, partial
from uuid import UUID

from kitproof.core.text_keys import build_sort_key
from kitproof.imports.fields import Field
from kitproof.imports.user_columns import USER_FIELDS
from kitproof.imports.users.qualification_columns import find_qualification_type
from kitproof.qualifications.models import QualificationType

ROLE = Field("role", ("Kitproof Role", "Access Level", "User Role", "Role", "Access", "User Type"))
TEAMS = Field("teams", ("Teams", "Team", "Crew", "Gang", "Groups", "Group", "Department", "Dept"))
COMPANY = Field("company", ("Company", "Employer", "Organisation", "Organization", "Firm"))
PHONE = Field(
    "phone",
    ("Mobile", "Mobile Number", "Mobile Phone", "Work Phone", "Phone", "Phone Number", "Telephone", "Tel"),
)
EMPLOYMENT_STATUS = Field("employmentStatus", ("Employment Status", "Employee Status", "Status", "Active"))
# Each column's header names its qualification type, which the import creates if necessary.
NEW_QUALIFICATION = Field(
    "newQualification",
    ("Qualification Expiry",),
    keywords=("expiry", "valid until", "valid to", "renewal"),
    excluded_words=("account", "contract", "passport", "password", "permit", "probation", "right", "visa"),
    is_date=True,
    is_repeatable=True,
)


def list_qualification_types(organisation_id: UUID) -> list[QualificationType]:
    return list(
        QualificationType.get_organisation_rows(organisation_id).order_by(
            "is_archived", build_sort_key("name")
        )
    )


def get_qualification_field_name(qualification_type: QualificationType) -> str:
    return f"qualification:{qualification_type.id}"


def list_user_fields(organisation_id: UUID) -> list[Field]:
    types = list_qualification_types(organisation_id)
    find_type = cache(partial(find_qualification_type, types=types))

    def find_type_columns(qualification_type: QualificationType, headers: Sequence[str]) -> list[int]:
        return [index for index, header in enumerate(headers) if find_type(header) is qualification_type]

    qualification_fields = [
        Field(
            get_qualification_field_name(qualification_type),
            (f"{qualification_type.name} Expiry",),
            is_date=True,
            label=qualification_type.name,
            find_columns=partial(find_type_columns, qualification_type),
        )
        for qualification_type in types
    ]
    return [
        *USER_FIELDS,
        ROLE,
        TEAMS,
        COMPANY,
        PHONE,
        EMPLOYMENT_STATUS,
        *qualification_fields,
        NEW_QUALIFICATION,
    ]
