"""Frappe's list and document resources, with its filters, field selection and paging."""

import json
from urllib.parse import parse_qsl, unquote, urlsplit

from kitproof.hr.tests.https_server import Reply

OPERATORS = {
    "=": lambda value, operand: value == operand,
    "<=": lambda value, operand: value is not None and value <= operand,
    ">=": lambda value, operand: value is not None and value >= operand,
    "is": lambda value, operand: (value is None) == (operand == "not set"),
}


def evaluate_filters(document, filters_json):
    return [
        OPERATORS[operator](document.get(name), operand)
        for name, operator, operand in json.loads(filters_json)
    ]


class FakeFrappe:
    def __init__(self, employee_email):
        self.employee = {
            "name": "HR-EMP-00001",
            "employee_name": "Sam Reed",
            "company_email": employee_email,
            "company": "Aire Plant",
            "status": "Active",
        }
        self.company = {"name": "Aire Plant"}
        self.version = "15.64.15"
        # The status for a document type that does not exist, or that the API user may not read.
        self.refusal_status = 404
        self.documents = {
            "Company": [self.company],
            "Employee": [self.employee],
            "Holiday List": [
                {"name": "England 2027/28", "holidays": [{"holiday_date": "2027-01-09"}]},
                {"name": "Mondays", "holidays": [{"holiday_date": "2027-01-11", "is_half_day": 0}]},
                {"name": "Tuesdays", "holidays": [{"holiday_date": "2027-01-12", "is_half_day": 0}]},
                {"name": "Half Mondays", "holidays": [{"holiday_date": "2027-01-11", "is_half_day": 1}]},
            ],
            "Shift Assignment": [],
            "Shift Type": [
                {"name": "Day", "start_time": "7:00:00", "end_time": "15:30:00"},
                {"name": "Night", "start_time": "22:00:00", "end_time": "6:00:00"},
            ],
        }

    def add_assignment(self, start_date, end_date, **overrides):
        assignments = self.documents["Shift Assignment"]
        defaults = {"employee": "HR-EMP-00001", "shift_type": "Day", "docstatus": 1, "status": "Active"}
        name = f"HR-SHA-27-01-{len(assignments) + 1:05}"
        assignments.append(
            {"name": name, "start_date": start_date, "end_date": end_date} | defaults | overrides
        )
        return assignments[-1]

    def upgrade_to_version_16(self):
        self.version = "16.62.1"
        self.documents["Holiday List Assignment"] = []

    def assign_holiday_list(self, owner, list_name, from_date, docstatus=1):
        assignments = self.documents["Holiday List Assignment"]
        assignments.append(
            {
                "name": f"HR-HLA-2027-{len(assignments) + 1:05}",
                "assigned_to": owner["name"],
                "holiday_list": list_name,
                "from_date": from_date,
                "docstatus": docstatus,
            }
        )

    def build_reply(self, request):
        if request.headers["Authorization"] != "token key:secret":
            return Reply(status=401)
        url = urlsplit(request.path)
        if url.path == "/api/method/frappe.utils.change_log.get_versions":
            return Reply(json.dumps({"message": {"hrms": {"version": self.version}}}))
        doctype, _, name = unquote(url.path).removeprefix("/api/resource/").partition("/")
        if doctype not in self.documents:
            return Reply(status=self.refusal_status)
        if name:
            data = next(document for document in self.documents[doctype] if document["name"] == name)
        else:
            data = self.list_page(doctype, dict(parse_qsl(url.query)))
        return Reply(json.dumps({"data": data}))

    def list_page(self, doctype, query):
        documents = [
            {name: document.get(name) for name in json.loads(query["fields"])}
            for document in self.documents[doctype]
            if all(evaluate_filters(document, query.get("filters", "[]")))
            and ("or_filters" not in query or any(evaluate_filters(document, query["or_filters"])))
        ]
        return documents[int(query.get("limit_start", 0)) :][: int(query.get("limit_page_length", 20))]
