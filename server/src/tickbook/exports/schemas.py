from typing import Self

from pydantic import model_validator
from pydantic_core import PydanticCustomError

from tickbook.core.schemas import CalendarDate, RequestSchema


class TimeExportQuery(RequestSchema):
    """Both bounds are inclusive, and either may be omitted."""

    date_from: CalendarDate | None = None
    date_to: CalendarDate | None = None

    @model_validator(mode="after")
    def check_date_order(self) -> Self:
        if self.date_from and self.date_to and self.date_from > self.date_to:
            raise PydanticCustomError("date_order", "dateFrom is after dateTo")
        return self
