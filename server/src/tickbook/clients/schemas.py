from datetime import datetime
from enum import StrEnum
from typing import Annotated
from uuid import UUID, uuid4

from pydantic import Field, StringConstraints

from tickbook.clients.models import ClientKind
from tickbook.core.pagination import PageQuery
from tickbook.core.schemas import (
    EmailAddress,
    Page,
    RequestSchema,
    ResponseSchema,
    SearchText,
    ShortText,
    create_optional_field,
)

TaxIdLast4 = Annotated[str, StringConstraints(pattern=r"^[0-9]{4}$", max_length=4)]
Month = Annotated[int, Field(ge=1, le=12)]


class PortalState(StrEnum):
    NONE = "none"
    INVITED = "invited"
    ACTIVE = "active"
    DISABLED = "disabled"


class ClientFields(RequestSchema):
    name: ShortText
    kind: ClientKind
    tax_id_last4: TaxIdLast4 | None = None
    email: EmailAddress | None = None
    phone: ShortText | None = None
    fiscal_year_end_month: Month = 12
    archived: bool = False


class ClientCreate(ClientFields):
    id: UUID = Field(default_factory=uuid4)
    thread_id: UUID = Field(default_factory=uuid4)


class ClientUpdate(RequestSchema):
    name: ShortText = create_optional_field()
    kind: ClientKind = create_optional_field()
    tax_id_last4: TaxIdLast4 | None = None
    email: EmailAddress | None = None
    phone: ShortText | None = None
    fiscal_year_end_month: Month = create_optional_field()
    archived: bool = create_optional_field()


class ClientFilters(RequestSchema):
    search: SearchText = ""
    """Words that must each occur in the name, the email, the phone or the tax ID's last 4."""
    kind: ClientKind | None = None
    archived: bool = False


class ClientQuery(ClientFilters, PageQuery):
    pass


class ClientRead(ResponseSchema):
    id: UUID
    firm_id: UUID
    name: str
    kind: ClientKind
    tax_id_last4: str | None
    email: str | None
    phone: str | None
    fiscal_year_end_month: int
    archived: bool
    version: int
    created_at: datetime
    thread_id: UUID
    job_count: int
    open_job_count: int
    portal_state: PortalState


class ClientPage(Page[ClientRead]):
    total_count: int


class ClientDeletionImpact(ResponseSchema):
    """What is deleted together with a client."""

    message_count: int
    request_count: int
    schedule_count: int
    portal_login_count: int
