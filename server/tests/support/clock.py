import asyncio


async def advance_loop_time(monkeypatch, seconds):
    """Move the event loop's clock forward, and run the timers that become due."""
    loop = asyncio.get_running_loop()
    last_timer_ran = asyncio.Event()
    loop.call_later(seconds, last_timer_ran.set)
    get_time = loop.time
    monkeypatch.setattr(loop, "time", lambda: get_time() + seconds)
    await last_timer_ran.wait()


async def release_fault_after(plex, fault, monkeypatch, seconds):
    """Remove a `hang` fault once it has held a request for `seconds` of the event loop's time."""
    await plex.request_log.wait_until(lambda: fault.hit_count)
    await advance_loop_time(monkeypatch, seconds)
    plex.faults.remove(fault.id)
