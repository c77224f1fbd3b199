from uuid import UUID

from waymeter.accounts.quota import release_storage, reserve_storage
from waymeter.changes.models import RecordType
from waymeter.changes.transaction import begin_record_transaction
from waymeter.errors import ErrorCode, ServiceError
from waymeter.resources import Resources
from waymeter.sessions.authentication import Principal
from waymeter.walks.models import Walk
from waymeter.walks.schemas import WalkSummary, WalkUpload


async def upload_walk(
    resources: Resources, principal: Principal, walk_id: UUID, upload: WalkUpload
) -> WalkSummary:
    async with begin_record_transaction(
        resources, principal, RecordType.WALK, walk_id
    ) as transaction:
        await transaction.reject_deleted_record()
        walk = await transaction.db.get(Walk, (principal.account.id, walk_id))
        if walk is None:
            reserve_storage(transaction.account, resources.settings.storage_quota)
            walk = Walk(account_id=principal.account.id, id=walk_id, **upload.model_dump())
            transaction.db.add(walk)
            await transaction.append_change()
    return WalkSummary.model_validate(walk)


async def get_walk(resources: Resources, account_id: UUID, walk_id: UUID) -> WalkSummary:
    async with resources.database() as db:
        walk = await db.get(Walk, (account_id, walk_id))
    if walk is None:
        raise ServiceError(ErrorCode.NOT_FOUND, f"The walk {walk_id} does not exist.")
    return WalkSummary.model_validate(walk)


async def delete_walk(resources: Resources, principal: Principal, walk_id: UUID) -> None:
    async with begin_record_transaction(
        resources, principal, RecordType.WALK, walk_id
    ) as transaction:
        await transaction.write_tombstone()
        walk = await transaction.db.get(Walk, (principal.account.id, walk_id))
        if walk is not None:
            release_storage(transaction.account)
            await transaction.db.delete(walk)
