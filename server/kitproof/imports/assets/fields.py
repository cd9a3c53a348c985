"""The columns of an asset register. A header also matches with any of `headers.GENERIC_WORDS`."""

from collections.abc import Sequence

from kitproof.imports.fields import Field

INSPECTION_WORDS = ("Check", "Inspection", "Test", "Calibration")
# "Last checked by", "Last checked out" and "Last test result" are not inspection dates.
NON_DATE_WORDS = (
    "by",
    "in",
    "out",
    "result",
    "status",
    "notes",
    "comments",
    "number",
    "days",
    "hours",
    "reading",
    "type",
)
# Such an interval or date is not that of a dated inspection.
OTHER_EVENT_WORDS = ("service", "maintenance", "h", "hrs", "hours", "km", "miles", "cycles")

NAME = Field(
    "name",
    (
        *("Asset Name", "Item Name", "Equipment Name", "Name", "Title", "Item", "Equipment", "Asset"),
        *("Appliance", "Tool", "Machine", "Device", "Instrument", "Product", "Vehicle", "Description"),
    ),
)
TAG = Field(
    "tag",
    (
        *(
            "Tag",
            "Asset Tag",
            "Tag Number",
            "Tag ID",
            "Asset Number",
            "Asset ID",
            "Plant Number",
            "Fleet Number",
        ),
        *("Inventory Number", "Equipment Number", "Appliance Number", "Tool Number", "Unit Number"),
        *("ID Number", "Unique ID", "Identification Number", "Asset Code", "Equipment Code", "Reference"),
        *("Reference Number", "ID"),
    ),
    keywords=("Asset Tag",),
)
CATEGORY = Field("category", ("Category", "Asset Type", "Type", "Asset Class", "Asset Group"))
MAKE = Field(
    "make",
    ("Make", "Manufacturer", "Brand", "Maker", "Mfr", "OEM"),
    keywords=("Make Manufacturer", "Make Brand", "Manufacturer Brand"),
)
MODEL = Field("model", ("Model", "Make Model", "Make and Model", "Model Type", "Model Number"))
SERIAL = Field("serial", ("Serial", "Serial Number", "S/N", "Ser No", "VIN"), keywords=("Serial",))
BARCODE = Field(
    "barcode",
    ("Barcode", "EAN", "UPC"),
    keywords=("Barcode", "Barcodes", "QR"),
    excluded_words=("type",),
    is_repeatable=True,
)
QUANTITY = Field("quantity", ("Quantity", "Total Quantity", "Quantity Held", "Quantity in Stock", "Count"))
SITE = Field("site", ("Site", "Depot", "Branch", "Home Site", "Home Depot"))
LOCATION = Field(
    "location",
    ("Location", "Site Location", "Room", "Area", "Room Number"),
    keywords=("Location",),
    excluded_words=("id", "type", "date", "status", "latitude", "longitude"),
)
TEMPLATE = Field("template", ("Template", "Checklist"))
INTERVAL = Field(
    "intervalDays",
    ("Interval Days", "Check Interval", "Interval", "Interval Months", "Frequency", "Retest Period"),
    keywords=tuple(
        f"{event} {noun}"
        for event in (*INSPECTION_WORDS, "Retest")
        for noun in ("Interval", "Frequency", "Period")
    ),
    excluded_words=OTHER_EVENT_WORDS,
)
LAST_INSPECTION = Field(
    "lastCheck",
    (
        *("Last Check", "Last Checked", "Date Checked"),
        *(f"{event} {suffix}" for event in INSPECTION_WORDS for suffix in ("Date", "On")),
    ),
    keywords=tuple(f"Last {event}" for event in ("Checked", *INSPECTION_WORDS, "Calibrated")),
    excluded_words=NON_DATE_WORDS,
    is_date=True,
)
NEXT_DUE = Field(
    "nextDue",
    ("Next Due", "Next Due Date", "Due Date", "Retest Date"),
    keywords=tuple(f"{word} {event}" for event in (*INSPECTION_WORDS, "Retest") for word in ("Next", "Due")),
    excluded_words=NON_DATE_WORDS,
    is_date=True,
)
# The three are read alike. A column of any of them can block the asset.
STATUS = Field(
    "status",
    (
        *("Status", "State", "Availability", "Readiness", "Active", "In Service", "Serviceable", "Working"),
        *("Safe to Use", "Fit for Use", "Out of Service", "Faulty", "Damaged", "Defective", "Defects"),
        *("Quarantined", "Condemned", "Missing", "Lost", "Stolen", "Sold", "Scrapped", "Retired"),
        *("Disposed", "Disposal Date", "Date Disposed", "Date Sold", "Date Scrapped", "Date Retired"),
    ),
    keywords=("Status", "Serviceability"),
    excluded_words=("date", "by", "changed", "updated"),
    is_repeatable=True,
)
CONDITION = Field(
    "condition",
    ("Condition",),
    keywords=("Condition",),
    excluded_words=STATUS.excluded_words,
    is_repeatable=True,
)
RESULT = Field(
    "result",
    ("Result", "Pass", "Passed", "P/F"),
    keywords=("Result", "Results", "Outcome", "Pass Fail"),
    excluded_words=STATUS.excluded_words,
    is_repeatable=True,
)
STATUS_FIELDS = [STATUS, CONDITION, RESULT]
# It keeps a custom field such as "Condition" or "Quantity" from being read as the field of that name.
CUSTOM_FIELD_PREFIX = "Custom field: "


def find_prefixed_columns(headers: Sequence[str]) -> list[int]:
    return [index for index, header in enumerate(headers) if header.startswith(CUSTOM_FIELD_PREFIX)]


CUSTOM_FIELD = Field("customField", ("Custom Field",), is_repeatable=True, find_columns=find_prefixed_columns)

FIELDS = [
    *(NAME, TAG, CATEGORY, MAKE, MODEL, *STATUS_FIELDS, SERIAL, BARCODE, QUANTITY, SITE, LOCATION),
    *(TEMPLATE, INTERVAL, LAST_INSPECTION, NEXT_DUE, CUSTOM_FIELD),
]
