import asyncio


async def advance_loop_time(monkeypatch, seconds):
    """Move the event loop's clock forward, and run the timers that become due."""
    loop = asyncio.get_running_loop()
    last_timer_ran = asyncio.Event()
    loop.call_later(seconds, last_timer_ran.set)
    get_time = loop.time
    monkeypatch.setattr(loop, "time", lambda: get_time() + seconds)
    await last_timer_ran.wait()
