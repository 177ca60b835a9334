from typing import Annotated

from fastapi import Query

from tickbook.auth.context import StaffContext
from tickbook.core.routing import create_router
from tickbook.deadlines.calculation import calculate_deadline, check_quarter
from tickbook.deadlines.schemas import DeadlineQuery, DeadlineRead

router = create_router("deadlines")


@router.get("/deadlines")
async def get_deadline(
    _context: StaffContext, query: Annotated[DeadlineQuery, Query()]
) -> DeadlineRead:
    check_quarter(query.tax_form, query.quarter)
    deadline = calculate_deadline(
        query.tax_form, query.tax_year, query.fiscal_year_end_month, query.quarter
    )
    if deadline is None:
        return DeadlineRead(due_date=None, extended_due_date=None)
    return DeadlineRead.model_validate(deadline)
