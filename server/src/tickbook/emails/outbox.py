"""Emails are rendered into outbox rows, which commit with the write that causes them."""

from collections.abc import Mapping
from datetime import datetime, timedelta
from uuid import UUID

from jinja2 import Environment, PackageLoader, StrictUndefined, select_autoescape
from sqlalchemy.ext.asyncio import AsyncSession

from tickbook.emails.models import OutboxEmail

_TEMPLATES = Environment(
    loader=PackageLoader("tickbook.emails"),
    autoescape=select_autoescape(["html"]),
    undefined=StrictUndefined,
    trim_blocks=True,
    lstrip_blocks=True,
    auto_reload=False,
)


def enqueue_email(
    session: AsyncSession,
    *,
    firm_id: UUID,
    recipient: str,
    subject: str,
    template_name: str,
    variables: Mapping[str, object],
    now: datetime,
    lifetime: timedelta = timedelta(days=14),
) -> None:
    """Render `template_name`.txt and .html. An email still unsent after `lifetime` is dropped."""
    # A name may contain a line break, which a header may not.
    subject = " ".join(subject.split())
    variables = {"subject": subject, **variables}
    session.add(
        OutboxEmail(
            firm_id=firm_id,
            recipient=recipient,
            subject=subject,
            text_body=_TEMPLATES.get_template(f"{template_name}.txt").render(variables),
            html_body=_TEMPLATES.get_template(f"{template_name}.html").render(variables),
            created_at=now,
            next_attempt_at=now,
            expires_at=now + lifetime,
        )
    )
