from sqlalchemy import text

UNINDEXED_FOREIGN_KEYS = text("""
    SELECT conname FROM pg_constraint
    WHERE contype = 'f'
        AND NOT EXISTS (SELECT FROM pg_index WHERE indrelid = conrelid AND indkey[0] = conkey[1])
""")


async def test_every_foreign_key_has_an_index(session_factory):
    """Without one, deleting a referenced row scans the referencing table of every firm."""
    async with session_factory() as session:
        assert (await session.scalars(UNINDEXED_FOREIGN_KEYS)).all() == []
