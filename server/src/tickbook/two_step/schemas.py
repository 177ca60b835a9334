from tickbook.auth.codes import EnteredCode
from tickbook.core.schemas import RequestSchema, ResponseSchema


class TwoStepSetup(ResponseSchema):
    secret: str
    otpauth_url: str
    recovery_codes: list[str]
    """Valid once POST /two-step/enable has succeeded."""


class TwoStepActivation(RequestSchema):
    code: EnteredCode


class RecoveryCodes(ResponseSchema):
    recovery_codes: list[str]


class TwoStepStatus(ResponseSchema):
    recovery_code_count: int
