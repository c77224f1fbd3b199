"""The producer's side of the job queue."""

from anyio import to_thread
from celery import Celery

from waymeter.accounts.models import CodePurpose
from waymeter.config import Settings

SEND_CODE_MAIL_TASK = "waymeter.send_code_mail"
PURGE_TASK = "waymeter.purge_stale_data"


def create_job_queue(settings: Settings) -> Celery:
    app = Celery("waymeter", broker=settings.redis_url, set_as_current=False)
    app.conf.update(
        broker_transport_options={"global_keyprefix": settings.redis_key_prefix},
        broker_connection_max_retries=None,
        task_ignore_result=True,
        # Both tasks are safe to repeat, so one that a stopped worker held is delivered again.
        task_acks_late=True,
    )
    return app


async def enqueue_code_mail(job_queue: Celery, email: str, purpose: CodePurpose) -> None:
    await to_thread.run_sync(job_queue.send_task, SEND_CODE_MAIL_TASK, (email, purpose.value))
