import asyncio

from tickbook.auth.sessions import authenticate_token
from tickbook.events.connections import MAX_QUEUED_FRAME_COUNT, Connection
from tickbook.events.dispatcher import EventDispatcher


async def test_connection_that_falls_behind_is_closed_without_waiting():
    connection = Connection(caller=None)

    for _ in range(MAX_QUEUED_FRAME_COUNT + 1):
        connection.send("{}")

    assert connection.close_code.result() == 1013


async def test_session_check_closes_an_idle_expired_session(app, session_factory, clock, admin):
    async with session_factory() as session:
        caller = await authenticate_token(session, app.state.signing_key, admin.token, clock.now)
    dispatcher = EventDispatcher(session_factory, clock)
    task = asyncio.create_task(dispatcher.dispatch_events())

    with dispatcher.registry.register(caller) as connection:
        clock.advance(days=91)
        dispatcher.request_session_check()
        close_code = await asyncio.wait_for(connection.close_code, 30)

    task.cancel()
    assert close_code == 4401
