from contextlib import suppress

from hypothesis import given, settings
from hypothesis import strategies as st
from pydantic import TypeAdapter, ValidationError

from tickbook.client_import.emails import parse_first_email
from tickbook.client_import.parsing import parse_file
from tickbook.client_import.values import RowError
from tickbook.core.errors import ApiError
from tickbook.core.schemas import EmailAddress

ADDRESS_ADAPTER = TypeAdapter(EmailAddress)
HEADERS = ["", "Name\n", "Name,Type,SSN,Email,Phone,FYE,Status\n", "First;Last;Company;EIN\n"]
FRAGMENTS = [*",;\t\r\n\"' =@.-/:é0", "Ann", "Total", "Business", "123456789", "12", "Name"]


@settings(derandomize=True, deadline=None, max_examples=300)
@given(
    st.sampled_from(HEADERS),
    st.lists(st.sampled_from(FRAGMENTS) | st.text(max_size=3), max_size=40),
)
def test_every_row_is_accounted_for_or_the_file_is_refused(header, fragments):
    with suppress(ApiError):
        parsed = parse_file((header + "".join(fragments)).encode())

        if parsed.ambiguity is None:
            assert len(parsed.records) + len(parsed.errors) == len(parsed.table.rows)


@settings(derandomize=True, deadline=None, max_examples=300)
@given(
    st.text("aB1._+-é'", min_size=1, max_size=8),
    st.sampled_from(["Example.com", "example", "exämple.com", "a..com", "firm.test", "-a.com"]),
)
def test_email_cell_is_validated_like_an_email_field(local_part, domain):
    address = f"{local_part}@{domain}"
    expected = actual = None
    with suppress(ValidationError):
        expected = ADDRESS_ADAPTER.validate_python(address)
    with suppress(RowError):
        actual = parse_first_email(address)

    assert actual == expected
