import csv
import io

from django.utils import timezone

from kitproof.core.times import DEFAULT_TIME_ZONE, get_local_date


def list_entries(client, **query):
    return client.get("/audit-entries", {"pageSize": 200} | query).json()["results"]


def list_csv_rows(client):
    today = get_local_date(timezone.now(), DEFAULT_TIME_ZONE)
    response = client.get("/reports/audit.csv", {"startDate": today, "endDate": today})
    return list(csv.DictReader(io.StringIO(response.getvalue().decode("utf-8-sig"))))
