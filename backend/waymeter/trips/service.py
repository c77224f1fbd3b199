import logging
from uuid import UUID

from anyio import to_thread
from sqlalchemy.ext.asyncio import AsyncSession

from waymeter.accounts.quota import release_storage, reserve_storage
from waymeter.changes.models import RecordType
from waymeter.changes.transaction import begin_record_transaction
from waymeter.errors import ErrorCode, ServiceError
from waymeter.resources import Resources
from waymeter.sessions.authentication import Principal
from waymeter.trips.encoding import encode_track
from waymeter.trips.models import Trip
from waymeter.trips.schemas import TripSummary, TripUpload

logger = logging.getLogger(__name__)


async def load_trip(db: AsyncSession, account_id: UUID, trip_id: UUID) -> Trip:
    trip = await db.get(Trip, (account_id, trip_id))
    if trip is None:
        raise ServiceError(ErrorCode.NOT_FOUND, f"The trip {trip_id} does not exist.")
    return trip


async def insert_trip_if_absent(resources: Resources, principal: Principal, trip: Trip) -> Trip:
    """Return the stored trip, which is `trip` unless an earlier upload has its ID."""
    async with begin_record_transaction(
        resources, principal, RecordType.TRIP, trip.id
    ) as transaction:
        await transaction.reject_deleted_record()
        existing_trip = await transaction.db.get(Trip, (trip.account_id, trip.id))
        if existing_trip is not None:
            return existing_trip
        reserve_storage(
            transaction.account, resources.settings.storage_quota, trip.track_size_bytes
        )
        transaction.db.add(trip)
        await transaction.append_change()
    return trip


async def upload_trip(
    resources: Resources, principal: Principal, trip_id: UUID, upload: TripUpload
) -> TripSummary:
    """Write the file before the row, so that a visible trip always has its complete track."""
    account_id = principal.account.id
    content = await to_thread.run_sync(
        encode_track,
        upload.track.file,
        upload.point_count,
        limiter=resources.track_encoding_limiter,
    )
    file_name = await resources.track_storage.write_track(account_id, trip_id, content)
    trip = Trip(
        account_id=account_id,
        id=trip_id,
        track_file_name=file_name,
        track_size_bytes=len(content),
        **upload.model_dump(exclude={"track"}),
    )
    try:
        stored_trip = await insert_trip_if_absent(resources, principal, trip)
    except ServiceError:
        # After any other error the commit may have succeeded, so the purge job decides.
        await resources.track_storage.delete_track(account_id, file_name)
        raise
    if stored_trip is not trip:
        await resources.track_storage.delete_track(account_id, file_name)
    return TripSummary.model_validate(stored_trip)


async def get_trip(resources: Resources, account_id: UUID, trip_id: UUID) -> TripSummary:
    async with resources.database() as db:
        return TripSummary.model_validate(await load_trip(db, account_id, trip_id))


async def read_gzipped_track(resources: Resources, account_id: UUID, trip_id: UUID) -> bytes:
    async with resources.database() as db:
        trip = await load_trip(db, account_id, trip_id)
    try:
        return await resources.track_storage.read_track(account_id, trip.track_file_name)
    except FileNotFoundError as error:
        # The trip was deleted just now, or the database was restored without this file.
        logger.warning("Track file %s is missing", error.filename)
        raise ServiceError(ErrorCode.NOT_FOUND, f"The trip {trip_id} has no track file.") from error


async def rename_trip(
    resources: Resources, principal: Principal, trip_id: UUID, name: str
) -> TripSummary:
    async with begin_record_transaction(
        resources, principal, RecordType.TRIP, trip_id
    ) as transaction:
        await transaction.reject_deleted_record()
        trip = await load_trip(transaction.db, principal.account.id, trip_id)
        if trip.name != name:
            trip.name = name
            await transaction.append_change()
    return TripSummary.model_validate(trip)


async def delete_trip(resources: Resources, principal: Principal, trip_id: UUID) -> None:
    async with begin_record_transaction(
        resources, principal, RecordType.TRIP, trip_id
    ) as transaction:
        await transaction.write_tombstone()
        trip = await transaction.db.get(Trip, (principal.account.id, trip_id))
        if trip is None:
            return
        release_storage(transaction.account, trip.track_size_bytes)
        await transaction.db.delete(trip)
    await resources.track_storage.delete_track(trip.account_id, trip.track_file_name)
