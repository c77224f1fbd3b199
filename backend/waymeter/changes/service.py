from uuid import UUID

from sqlalchemy import and_, select
from sqlalchemy.ext.asyncio import AsyncSession

from waymeter.changes.models import Change, RecordType
from waymeter.changes.schemas import ChangePage, FeedEntry, Tombstone, TripChange, WalkChange
from waymeter.errors import ErrorCode, ServiceError
from waymeter.resources import Resources
from waymeter.trips.models import Trip
from waymeter.trips.schemas import TripSummary
from waymeter.walks.models import Walk
from waymeter.walks.schemas import WalkSummary


async def resolve_cursor(db: AsyncSession, account_id: UUID, cursor: str) -> int:
    sequence_number = await db.scalar(
        select(Change.sequence_number).filter_by(account_id=account_id, cursor=cursor)
    )
    if sequence_number is None:
        raise ServiceError(
            ErrorCode.INVALID_CURSOR, "The cursor is unknown; read the feed again without one."
        )
    return sequence_number


def build_feed_entry(change: Change, trip: Trip | None, walk: Walk | None) -> FeedEntry:
    if change.is_deletion:
        return Tombstone(
            type="tombstone", record_type=change.record_type, record_id=change.record_id
        )
    if change.record_type is RecordType.TRIP:
        return TripChange(type="trip", trip=TripSummary.model_validate(trip))
    return WalkChange(type="walk", walk=WalkSummary.model_validate(walk))


async def list_changes(
    resources: Resources, account_id: UUID, cursor: str | None, limit: int
) -> ChangePage:
    async with resources.database() as db:
        sequence_number = 0 if cursor is None else await resolve_cursor(db, account_id, cursor)
        # One statement, so that the changes and their records come from one snapshot.
        result = await db.execute(
            select(Change, Trip, Walk)
            .outerjoin(Trip, and_(Trip.account_id == account_id, Trip.id == Change.record_id))
            .outerjoin(Walk, and_(Walk.account_id == account_id, Walk.id == Change.record_id))
            .where(
                Change.account_id == account_id,
                Change.sequence_number > sequence_number,
                Change.is_latest,
            )
            .order_by(Change.sequence_number)
            .limit(limit + 1)
        )
        rows = result.all()
    page_rows = rows[:limit]
    return ChangePage(
        changes=[build_feed_entry(change, trip, walk) for change, trip, walk in page_rows],
        cursor=page_rows[-1].Change.cursor if page_rows else cursor,
        has_more=len(rows) > limit,
    )
