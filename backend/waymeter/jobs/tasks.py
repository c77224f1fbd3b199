import asyncio

from celery import Celery
from celery.schedules import crontab

from waymeter.accounts.models import CodePurpose
from waymeter.config import Settings
from waymeter.jobs.code_mail import send_code_mail
from waymeter.jobs.purge import purge_stale_data
from waymeter.jobs.queue import PURGE_TASK, SEND_CODE_MAIL_TASK, create_job_queue
from waymeter.mail.mailer import Mailer

# With jittered backoff from 1 s to 10 minutes, retries cover an outage of about 20 minutes.
MAX_MAIL_RETRY_COUNT = 12


def create_worker_app(settings: Settings, mailer: Mailer) -> Celery:
    app = create_job_queue(settings)

    # `shared=False` keeps a task, which is bound to `settings`, out of other Celery apps.
    @app.task(
        name=SEND_CODE_MAIL_TASK,
        shared=False,
        autoretry_for=(Exception,),
        retry_backoff=True,
        max_retries=MAX_MAIL_RETRY_COUNT,
    )
    def run_send_code_mail(email: str, purpose: str) -> None:
        asyncio.run(send_code_mail(settings, mailer, email, CodePurpose(purpose)))

    @app.task(name=PURGE_TASK, shared=False)
    def run_purge() -> None:
        asyncio.run(purge_stale_data(settings))

    app.conf.beat_schedule = {"hourly-purge": {"task": PURGE_TASK, "schedule": crontab(minute=0)}}
    return app
