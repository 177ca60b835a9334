"""Detection of rows that describe a client twice.

Two entries with one name are the same client unless the first identifier that both have differs.
The identifiers are, in order: the tax ID's last 4, the email, the phone and the kind.
A stored client matches at most one of the file's distinct clients.
"""

import re
from collections.abc import Iterable
from dataclasses import dataclass
from typing import NamedTuple

from tickbook.client_import.names import build_match_name
from tickbook.client_import.records import Record
from tickbook.client_import.schemas import ImportDuplicateRow
from tickbook.clients.models import ClientKind

_NATIONAL_NUMBER_LENGTH = 10
_MATCH_RANKS = ("tax_id_last4", "email", "phone", "kind", None)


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


class _Entry(NamedTuple):
    record: Record
    match_name: str
    identifiers: dict[str, str]


class _Match(NamedTuple):
    rank: int
    keys: list[int]


class _IdentityIndex:
    """Entries by name and identifier, so that a lookup does not depend on their number."""

    def __init__(self) -> None:
        self._keys: dict[str, dict[frozenset[str], dict[tuple[str, str] | None, list[int]]]] = {}

    def add_entry(self, name: str, identifiers: dict[str, str], key: int) -> None:
        keys = self._keys.setdefault(name, {}).setdefault(frozenset(identifiers), {})
        for identifier in (*identifiers.items(), None):
            keys.setdefault(identifier, []).append(key)

    def find_matches(self, name: str, identifiers: dict[str, str]) -> list[_Match]:
        matches = []
        for known_names, keys in self._keys.get(name, {}).items():
            first_shared = next(
                (item for item in identifiers.items() if item[0] in known_names), None
            )
            if first_shared in keys:
                rank = _MATCH_RANKS.index(first_shared[0] if first_shared else None)
                matches.append(_Match(rank, keys[first_shared]))
        return matches


def _create_entry(record: Record) -> _Entry:
    client = record.client
    identity = Identity(
        client.name, client.tax_id_last4, client.email, client.phone, record.stated_kind
    )
    return _Entry(record, build_match_name(client.name), identity.get_identifiers())


def _rank_by_detail(record: Record) -> tuple[bool, ...]:
    client = record.client
    return client.tax_id_last4 is None, client.email is None, client.phone is None


def _describe_duplicate(record: Record, row_number: int | None) -> ImportDuplicateRow:
    return ImportDuplicateRow(
        row_number=record.row_number, name=record.client.name, duplicate_of_row_number=row_number
    )


def _split_repeated_rows(
    records: Iterable[Record],
) -> tuple[list[_Entry], list[ImportDuplicateRow]]:
    index = _IdentityIndex()
    distinct_entries, duplicates = [], []
    # Detailed rows go first: a bare "John Smith" must not absorb two different John Smiths.
    for entry in map(_create_entry, sorted(records, key=_rank_by_detail)):
        record, name, identifiers = entry
        if matches := index.find_matches(name, identifiers):
            duplicates.append(_describe_duplicate(record, matches[0].keys[0]))
        else:
            index.add_entry(name, {**identifiers, "kind": record.client.kind}, record.row_number)
            distinct_entries.append(entry)
    return distinct_entries, duplicates


def _find_stored_row_numbers(entries: list[_Entry], stored_clients: Iterable[Identity]) -> set[int]:
    """Pair `entries` with `stored_clients` one to one, by the most reliable identifier first."""
    index = _IdentityIndex()
    for key, client in enumerate(stored_clients):
        index.add_entry(build_match_name(client.name), client.get_identifiers(), key)
    candidates = [
        (match, record.row_number)
        for record, name, identifiers in entries
        for match in index.find_matches(name, identifiers)
    ]
    row_numbers: set[int] = set()
    paired_keys: set[int] = set()
    for match, row_number in sorted(candidates, key=lambda candidate: candidate[0].rank):
        while match.keys and row_number not in row_numbers:
            if (key := match.keys.pop()) not in paired_keys:
                paired_keys.add(key)
                row_numbers.add(row_number)
    return row_numbers


def split_duplicates(
    records: Iterable[Record], stored_clients: Iterable[Identity]
) -> tuple[list[Record], list[ImportDuplicateRow]]:
    """Return the new records and the duplicate rows, each in row order."""
    entries, duplicates = _split_repeated_rows(records)
    stored_row_numbers = _find_stored_row_numbers(entries, stored_clients)
    new_records = []
    for record, _, _ in entries:
        if record.row_number in stored_row_numbers:
            duplicates.append(_describe_duplicate(record, row_number=None))
        else:
            new_records.append(record)
    return (
        sorted(new_records, key=lambda record: record.row_number),
        sorted(duplicates, key=lambda duplicate: duplicate.row_number),
    )
