"""Production entry point of the jobs: `celery --app waymeter.worker worker --beat`."""

from waymeter.config import Settings
from waymeter.jobs.tasks import create_worker_app
from waymeter.mail.mailer import SmtpMailer

settings = Settings()
app = create_worker_app(settings, SmtpMailer(settings))
