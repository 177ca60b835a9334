from uuid import UUID

from sqlalchemy import func, select
from sqlalchemy.ext.asyncio import AsyncSession


async def lock_firm_operation(session: AsyncSession, firm_id: UUID, operation_name: str) -> None:
    """Wait for the firm's other transactions of `operation_name`, so as to see their rows."""
    lock_key = func.hashtextextended(f"{operation_name}:{firm_id}", 0)
    await session.execute(select(func.pg_advisory_xact_lock(lock_key)))
