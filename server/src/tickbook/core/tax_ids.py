"""Detection of full tax IDs, which are never stored."""

import re

_DASH = r"[-\u2010-\u2015\u2212]"

_FULL_TAX_ID_PATTERN = re.compile(
    rf"""
    (?<!\d) \d{{3}} {_DASH} \d{{2}} {_DASH} \d{{4}} (?!\d)
    | (?<!\d) \d{{2}} {_DASH} \d{{7}} (?!\d)
    | \b (?:SSN|EIN|FEIN|ITIN|TIN) (?:[\s:\#=.-]|is|no|number){{0,12}} (?:\d[ .-]?){{8}} \d (?!\d)
    """,
    re.IGNORECASE | re.VERBOSE,
)


def contains_full_tax_id(text: str) -> bool:
    return _FULL_TAX_ID_PATTERN.search(text) is not None
