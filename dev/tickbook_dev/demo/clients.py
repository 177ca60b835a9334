"""The demo firm's clients. All are fictional."""

import re

from tickbook_dev.demo.firm import HISTORY_DAY_COUNT, DemoFirm, Json

LONG_NAME = "Greater Lakeshore Veterinary Hospital and Boarding Group LLC"
ARCHIVED_NAME = "Maple Street Video"

# The clients that `job_plans` gives written-out jobs.
FEATURED_BUSINESSES = [
    "Harbor Light Bakery",
    "Copper Kettle Café",
    "Redwood Fitness",
    "Northside Partners",
    "Pine & Post Design",
    "Alder Dental",
    LONG_NAME,
]
FEATURED_INDIVIDUALS = ["Elena Vasquez"]

BUSINESSES = [
    "Bluebird Landscaping",
    "Brightwater Plumbing",
    "Cedar Row Architects",
    "Driftwood Books",
    "Eastgate Auto Repair",
    "Fieldstone Properties",
    "Foxglove Florist",
    "Granite Peak Roofing",
    "Ironwood Cabinetry",
    "Juniper Physical Therapy",
    "Kestrel Software",
    "Lantern Hill Brewing",
    "Meadowlark Preschool",
    "O'Brien Electric",
    "Prairie Wind Farms",
    "Quill & Ink Printing",
    "Riverbend Optometry",
    "Saffron Table",
    "Tallgrass Yoga",
    "Union Street Barbers",
    "Westbrook Freight",
]

INDIVIDUALS = [
    "Aaron and Beth Lindqvist",
    "Adaeze Nwosu",
    "Amir Haddad",
    "Angela Moretti",
    "Brian Kowalski",
    "Camille Dubois",
    "Carlos and Inés Peña",
    "Darius Whitfield",
    "Deborah Stein",
    "Emeka Obi",
    "Fiona Gallagher",
    "Grace Yamamoto",
    "Hannah and Luke Brandt",
    "Isaac Feldman",
    "Jasmine Carter",
    "Kenji Sato",
    "Laura McAllister",
    "Marcus Bell",
    "Mei-Ling Zhou",
    "Nadia Petrova",
    "Omar and Leila Rahman",
    "Patrick Doyle",
    "Rosa Delgado",
    "Ruth Abernathy",
    "Sanjay Iyer",
    "Simone Baptiste",
    "Thomas Nguyen",
    "Victor Almeida",
    "Wendy Sorensen",
    "Yusuf Demir",
]

_OVERRIDES: dict[str, Json] = {
    "Harbor Light Bakery": {
        "taxIdLast4": "4821",
        "email": "jo@example.com",
        "phone": "(555) 010-0142",
    },
    "Elena Vasquez": {"email": "elena@example.com"},
    "Prairie Wind Farms": {"fiscalYearEndMonth": 6},
    "Wendy Sorensen": {"taxIdLast4": None, "email": None, "phone": None},
}


async def create_clients(firm: DemoFirm) -> None:
    firm.clock.now = firm.get_working_instant(1 - HISTORY_DAY_COUNT)
    businesses = [*FEATURED_BUSINESSES, *BUSINESSES, ARCHIVED_NAME]
    for index, name in enumerate([*businesses, *FEATURED_INDIVIDUALS, *INDIVIDUALS]):
        local_part = ".".join(re.findall(r"[a-z]+", name.lower().replace(" and ", " "))[:2])
        body = {
            "name": name,
            "kind": "business" if name in businesses else "individual",
            "taxIdLast4": f"{firm.random.randrange(10_000):04}",
            "email": f"{local_part}@example.com",
            "phone": f"(555) 010-01{index:02}",
        } | _OVERRIDES.get(name, {})
        firm.clients[name] = await firm.send_request("Dan", "POST", "/clients", body)
    archived_id = firm.clients[ARCHIVED_NAME]["id"]
    await firm.send_request("Dan", "PATCH", f"/clients/{archived_id}", {"archived": True})
