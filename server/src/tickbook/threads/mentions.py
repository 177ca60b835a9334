"""A mention is `@` and a staff member's display name, in any letter case."""

import re
from collections.abc import Collection, Mapping
from uuid import UUID


def find_mentioned_uids(body: str, names_by_uid: Mapping[UUID, str]) -> Collection[UUID]:
    # Longest first, so that "@Sam Patel" does not also mention a member named "Sam".
    names = sorted(names_by_uid.values(), key=len, reverse=True)
    pattern = rf"(?<!\w)@({'|'.join(map(re.escape, names))})(?!\w)"
    mentioned_names = {name.casefold() for name in re.findall(pattern, body, re.IGNORECASE)}
    return {uid for uid, name in names_by_uid.items() if name.casefold() in mentioned_names}
