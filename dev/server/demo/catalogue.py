from collections.abc import Callable
from dataclasses import dataclass

from demo.pictures import access, lifting, tools
from demo.pictures.canvas import Canvas

BLUE, GREEN, ORANGE, RED, TEAL, YELLOW = "#1F63B5", "#3E8E41", "#EE7A1A", "#CF2E2A", "#0F8C8C", "#F2BC1B"


@dataclass(frozen=True)
class Equipment:
    asset_tag: str
    name: str
    town: str
    draw_shape: Callable[[Canvas, str], None]
    colour: str


# The category, template name and check interval in days of each tag prefix.
CATEGORIES = {
    "FL": ("Lift trucks", "Lift truck check", 3),
    "LD": ("Ladders", "Ladder check", 7),
    "AP": ("Access platforms", "Access platform check", 7),
    "TW": ("Tower scaffolds", "Tower scaffold check", 7),
    "HN": ("Harnesses", "Harness check", 14),
    "PT": ("Power tools", "Power tool check", 7),
    "LF": ("Lifting accessories", "Sling and shackle check", 14),
    "PL": ("Pallet trucks", "Pallet truck check", 14),
}

# The make and location of each tag prefix. The makes are fictional.
DETAILS = {
    "FL": ("Ridgeway", "Loading bay"),
    "LD": ("Upright & Sons", "Rack A"),
    "AP": ("Skyreach", "Bay 2"),
    "TW": ("Upright & Sons", "Bay 3"),
    "HN": ("Holdfast", "PPE store"),
    "PT": ("Torqline", "Tool cage"),
    "LF": ("Holdfast", "Rigging store"),
    "PL": ("Ridgeway", "Loading bay"),
}
CUSTOM_FIELDS_BY_TAG = {
    "FL-002": {"Safe working load": "2,500 kg", "Cost": "£21,400"},
    "AP-001": {"Safe working load": "230 kg"},
    "LF-005": {"Safe working load": "1,000 kg"},
}

EQUIPMENT = [
    Equipment("FL-002", "Forklift 2.5 t", "Leeds", lifting.draw_forklift, ORANGE),
    Equipment("FL-003", "Forklift 2.5 t", "Leeds", lifting.draw_forklift, ORANGE),
    Equipment("FL-007", "Electric forklift 1.6 t", "York", lifting.draw_forklift, GREEN),
    Equipment("PL-001", "Pallet truck 2 t", "Leeds", lifting.draw_pallet_truck, RED),
    Equipment("PL-002", "Long-fork pallet truck", "York", lifting.draw_pallet_truck, YELLOW),
    Equipment("LF-005", "Chain hoist 1 t", "Leeds", lifting.draw_chain_hoist, YELLOW),
    Equipment("LF-006", "Chain hoist 2 t", "York", lifting.draw_chain_hoist, BLUE),
    Equipment("LF-011", "Bow shackle 4.75 t", "Leeds", lifting.draw_shackle, GREEN),
    Equipment("LF-012", "Bow shackle 8.5 t", "York", lifting.draw_shackle, RED),
    Equipment("LD-014", "Extension ladder", "Leeds", access.draw_extension_ladder, RED),
    Equipment("LD-015", "Fibreglass stepladder", "Leeds", access.draw_stepladder, YELLOW),
    Equipment("LD-021", "Platform steps", "York", access.draw_stepladder, BLUE),
    Equipment("AP-001", "Scissor lift 8 m", "Leeds", access.draw_scissor_lift, BLUE),
    Equipment("AP-002", "Scissor lift 6 m", "York", access.draw_scissor_lift, TEAL),
    Equipment("TW-003", "Tower scaffold 4.2 m", "Leeds", access.draw_tower, RED),
    Equipment("HN-101", "Two-point harness", "Leeds", access.draw_harness, ORANGE),
    Equipment("HN-102", "Rescue harness", "Leeds", access.draw_harness, GREEN),
    Equipment("HN-107", "Two-point harness, large", "York", access.draw_harness, BLUE),
    Equipment("PT-008", "Circular saw", "Leeds", tools.draw_circular_saw, YELLOW),
    Equipment("PT-009", "Cordless circular saw", "York", tools.draw_circular_saw, TEAL),
    Equipment("PT-031", "Impact driver", "Leeds", tools.draw_drill, TEAL),
    Equipment("PT-032", "Combi drill", "Leeds", tools.draw_drill, YELLOW),
    Equipment("PT-035", "Hammer drill", "York", tools.draw_drill, RED),
    Equipment("PT-044", "Angle grinder 115 mm", "Leeds", tools.draw_grinder, BLUE),
    Equipment("PT-045", "Angle grinder 230 mm", "York", tools.draw_grinder, GREEN),
]

EQUIPMENT_BY_TAG = {equipment.asset_tag: equipment for equipment in EQUIPMENT}
