"""Detection of rows that describe a client twice.

Two entries with one name are the same client unless the first identifier that both have differs.
The identifiers are, in order: the tax ID's last 4, the email, the phone and the kind.
"""

import re
from collections.abc import Iterable
from dataclasses import dataclass

from tickbook.client_import.names import build_match_name
from tickbook.client_import.records import Record
from tickbook.client_import.schemas import ImportDuplicateRow
from tickbook.clients.models import ClientKind

_NATIONAL_NUMBER_LENGTH = 10


@dataclass(frozen=True, slots=True)
class Identity:
    name: str
    tax_id_last4: str | None
    email: str | None
    phone: str | None
    kind: ClientKind | None

    def get_identifiers(self) -> dict[str, str]:
        """Return the known identifiers, the most reliable first."""
        phone_digits = re.sub(r"\D", "", self.phone or "")[-_NATIONAL_NUMBER_LENGTH:]
        identifiers = {
            "tax_id_last4": self.tax_id_last4,
            "email": self.email,
            "phone": phone_digits,
            "kind": self.kind,
        }
        return {name: value for name, value in identifiers.items() if value}


Origin = int | None
"""The row number of an entry, or null for a stored client."""


class _NameGroup:
    """The entries with one name, indexed so that a lookup does not depend on their number."""

    def __init__(self) -> None:
        self._origins: dict[frozenset[str], dict[tuple[str, str] | None, Origin]] = {}

    def add_entry(self, identifiers: dict[str, str], origin: Origin) -> None:
        origins = self._origins.setdefault(frozenset(identifiers), {None: origin})
        for identifier in identifiers.items():
            origins.setdefault(identifier, origin)

    def find_matches(self, identifiers: dict[str, str]) -> list[Origin]:
        matches = []
        for known_names, origins in self._origins.items():
            first_shared = next(
                (item for item in identifiers.items() if item[0] in known_names), None
            )
            if first_shared in origins:
                matches.append(origins[first_shared])
        return matches


def _identify_record(record: Record) -> Identity:
    client = record.client
    return Identity(
        client.name, client.tax_id_last4, client.email, client.phone, record.stated_kind
    )


def _rank_by_detail(record: Record) -> tuple[bool, ...]:
    client = record.client
    return client.tax_id_last4 is None, client.email is None, client.phone is None


def split_duplicates(
    records: Iterable[Record], stored_clients: Iterable[Identity]
) -> tuple[list[Record], list[ImportDuplicateRow]]:
    """Return the new records and the duplicate rows, each in row order."""
    groups: dict[str, _NameGroup] = {}
    for client in stored_clients:
        group = groups.setdefault(build_match_name(client.name), _NameGroup())
        group.add_entry(client.get_identifiers(), origin=None)

    new_records, duplicates = [], []
    # Detailed rows go first: a bare "John Smith" must not absorb two different John Smiths.
    for record in sorted(records, key=_rank_by_detail):
        identity = _identify_record(record)
        identifiers = identity.get_identifiers()
        group = groups.setdefault(build_match_name(identity.name), _NameGroup())
        if matches := group.find_matches(identifiers):
            duplicates.append(
                ImportDuplicateRow(
                    row_number=record.row_number,
                    name=identity.name,
                    duplicate_of_row_number=matches[0],
                )
            )
        else:
            group.add_entry({**identifiers, "kind": record.client.kind}, record.row_number)
            new_records.append(record)
    return (
        sorted(new_records, key=lambda record: record.row_number),
        sorted(duplicates, key=lambda duplicate: duplicate.row_number),
    )
