from sqlalchemy import insert

from safelight.database import Database
from safelight.events.models import Event
from safelight.events.schemas import EventBatch


async def record_events(database: Database, batch: EventBatch) -> None:
    rows = [
        {
            "device_id": batch.device_id,
            "type": event.type,
            "name": event.name.value if event.type == "screen" else event.code.value,
        }
        for event in batch.events
    ]
    async with database.begin() as transaction:
        await transaction.execute(insert(Event), rows)
