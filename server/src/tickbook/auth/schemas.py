from tickbook.auth.codes import EnteredCode
from tickbook.auth.passwords import EnteredPassword, NewPassword
from tickbook.core.schemas import EmailAddress, RequestSchema, ResponseSchema
from tickbook.firms.schemas import FirmRead
from tickbook.members.schemas import ProfileRead


class LoginRequest(RequestSchema):
    email: EmailAddress
    password: EnteredPassword
    two_step_code: EnteredCode | None = None
    """An authenticator or recovery code, sent after the error `two_step_code_required`."""


class AccountRead(ResponseSchema):
    member: ProfileRead
    firm: FirmRead


class SessionRead(AccountRead):
    token: str


class PasswordConfirmation(RequestSchema):
    password: EnteredPassword


class PasswordChange(RequestSchema):
    current_password: EnteredPassword
    new_password: NewPassword


class PasswordResetRequest(RequestSchema):
    email: EmailAddress


class PasswordResetCompletion(RequestSchema):
    email: EmailAddress
    code: EnteredCode
    password: NewPassword


class EmailChangeRequest(RequestSchema):
    email: EmailAddress
    current_password: EnteredPassword


class EmailChangeCompletion(RequestSchema):
    code: EnteredCode
