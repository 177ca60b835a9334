from typing import Literal
from uuid import UUID

from tickbook.core.pagination import PageQuery
from tickbook.core.schemas import RequestSchema, ResponseSchema, ShortText, create_optional_field
from tickbook.members.models import Role


class MemberRead(ResponseSchema):
    uid: UUID
    firm_id: UUID
    role: Role
    display_name: str
    email: str | None
    client_id: UUID | None
    active: bool
    deleted: bool
    two_step_enabled: bool


class ProfileRead(MemberRead):
    """The signed-in member, with the settings that only they see."""

    notify_new_request: bool
    notify_request_due: bool
    notify_unread_message: bool
    notify_review_ready: bool


class MemberQuery(PageQuery):
    client_id: UUID | None = None
    """List this client's portal members instead of the staff and admins."""


class MemberUpdate(RequestSchema):
    role: Literal[Role.ADMIN, Role.STAFF] = create_optional_field()
    active: bool = create_optional_field()


class ProfileUpdate(RequestSchema):
    display_name: ShortText = create_optional_field()
    notify_new_request: bool = create_optional_field()
    notify_request_due: bool = create_optional_field()
    notify_unread_message: bool = create_optional_field()
    notify_review_ready: bool = create_optional_field()
