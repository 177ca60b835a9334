from datetime import datetime
from uuid import UUID, uuid4

from pydantic import Field

from tickbook.auth.codes import EnteredCode
from tickbook.auth.passwords import NewPassword
from tickbook.core.pagination import PageQuery
from tickbook.core.schemas import EmailAddress, RequestSchema, ResponseSchema, ShortText
from tickbook.members.models import Role


class InviteCreate(RequestSchema):
    id: UUID = Field(default_factory=uuid4)
    email: EmailAddress
    role: Role
    client_id: UUID | None = None


class InviteQuery(PageQuery):
    client_id: UUID | None = None
    """List this client's portal invites instead of those for staff and admins."""


class InviteRead(ResponseSchema):
    id: UUID
    firm_id: UUID
    email: str
    role: Role
    client_id: UUID | None
    expires_at: datetime
    used_at: datetime | None
    expired: bool


class InviteLookup(RequestSchema):
    code: EnteredCode


class InvitePreview(ResponseSchema):
    firm_name: str
    email: str
    role: Role


class InviteAcceptance(InviteLookup):
    password: NewPassword
    display_name: ShortText | None = None
    """Defaults to the part of the email address before the @."""
