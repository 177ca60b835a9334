"""Base classes and field types shared by every request and response schema."""

import re
from datetime import date
from typing import Annotated, Any, Generic, TypeVar

from pydantic import (
    AfterValidator,
    BaseModel,
    BeforeValidator,
    ConfigDict,
    EmailStr,
    Field,
    StringConstraints,
)
from pydantic.alias_generators import to_camel
from pydantic_core import PydanticCustomError

from tickbook.core.tax_ids import contains_full_tax_id

ItemT = TypeVar("ItemT")

# Every control character except tab, line feed and carriage return.
_CONTROL_CHARACTER_PATTERN = re.compile(r"[\x00-\x08\x0b\x0c\x0e-\x1f\x7f]")


class RequestSchema(BaseModel):
    """A request body or query: camelCase on the wire, unknown fields refused."""

    model_config = ConfigDict(
        alias_generator=to_camel, validate_by_name=True, extra="forbid", hide_input_in_errors=True
    )

    def get_changes(self) -> dict[str, Any]:
        """Return the fields that the request carried, for a PATCH."""
        return {name: getattr(self, name) for name in self.model_fields_set}


class ResponseSchema(BaseModel):
    """A response body: camelCase on the wire, every field always present."""

    model_config = ConfigDict(
        alias_generator=to_camel,
        validate_by_name=True,
        serialize_by_alias=True,
        from_attributes=True,
        hide_input_in_errors=True,
        json_schema_serialization_defaults_required=True,
    )


class Page(ResponseSchema, Generic[ItemT]):
    items: list[ItemT]
    next_cursor: str | None


def create_optional_field() -> Any:  # noqa: ANN401 - stands in for a value of the field's type
    """Declare a PATCH field that may be omitted but may not be null."""
    return Field(default_factory=lambda: None)


def _reject_control_characters(text: str) -> str:
    if _CONTROL_CHARACTER_PATTERN.search(text):
        raise PydanticCustomError("control_character", "Value contains a control character")
    return text


def _reject_full_tax_id(text: str) -> str:
    if contains_full_tax_id(text):
        raise PydanticCustomError("full_tax_id", "Value contains a full tax ID")
    return text


def _strip_string(value: object) -> object:
    return value.strip() if isinstance(value, str) else value


_PRINTABLE = AfterValidator(_reject_control_characters)
_NO_TAX_ID = AfterValidator(_reject_full_tax_id)

ShortText = Annotated[
    str,
    StringConstraints(strip_whitespace=True, min_length=1, max_length=200),
    _PRINTABLE,
    _NO_TAX_ID,
]
"""A stored name or title."""

LongText = Annotated[
    str,
    StringConstraints(strip_whitespace=True, min_length=1, max_length=4000),
    _PRINTABLE,
    _NO_TAX_ID,
]
"""A stored message, note, question or answer."""

OptionalText = Annotated[
    str, StringConstraints(strip_whitespace=True, max_length=1000), _PRINTABLE, _NO_TAX_ID
]
"""Stored text that may be empty."""

SearchText = Annotated[str, StringConstraints(strip_whitespace=True, max_length=200), _PRINTABLE]
"""Text that is compared and never stored."""

EmailAddress = Annotated[
    EmailStr,
    Field(max_length=254),
    BeforeValidator(_strip_string),
    AfterValidator(str.lower),
    _NO_TAX_ID,
]

CalendarDate = Annotated[date, Field(ge=date(2000, 1, 1), le=date(2100, 12, 31))]
