"""Typed API errors. `code` is stable, and the app shows its own wording for each."""

from typing import ClassVar

from tickbook.core.schemas import ResponseSchema


class FieldError(ResponseSchema):
    field: str
    """The camelCase path of the input, such as `owner.email` or `steps.0.title`."""
    code: str
    message: str


class ErrorResponse(ResponseSchema):
    code: str
    message: str
    field_errors: list[FieldError] | None = None


class ApiError(Exception):
    """`message` names parameters and values, but never a secret or a user's free text."""

    status_code: ClassVar[int]

    def __init__(self, code: str, message: str, *, field: str | None = None) -> None:
        super().__init__(message)
        self.code = code
        self.message = message
        self.field = field
        self.headers: dict[str, str] = {}

    def to_schema(self) -> ErrorResponse:
        response = ErrorResponse(code=self.code, message=self.message)
        if self.field is not None:
            response.field_errors = [
                FieldError(field=self.field, code=self.code, message=self.message)
            ]
        return response


class UnauthorizedError(ApiError):
    status_code = 401


class ForbiddenError(ApiError):
    status_code = 403


class NotFoundError(ApiError):
    status_code = 404

    def __init__(self, resource_name: str, resource_id: object) -> None:
        super().__init__("not_found", f"{resource_name} {resource_id} was not found")


class ConflictError(ApiError):
    status_code = 409


class GoneError(ApiError):
    status_code = 410


class TooLargeError(ApiError):
    status_code = 413


class InvalidInputError(ApiError):
    status_code = 422


class RateLimitError(ApiError):
    status_code = 429

    def __init__(self, retry_after_seconds: int) -> None:
        super().__init__("rate_limited", f"Too many attempts; retry in {retry_after_seconds} s")
        self.headers = {"Retry-After": str(retry_after_seconds)}


class UnavailableError(ApiError):
    status_code = 503
