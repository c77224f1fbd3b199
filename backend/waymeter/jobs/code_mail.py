from waymeter.accounts.codes import issue_code
from waymeter.accounts.locking import lock_account_by_email
from waymeter.accounts.models import CodePurpose
from waymeter.config import Settings
from waymeter.database import open_database
from waymeter.mail.mailer import Mailer
from waymeter.mail.messages import CodeMail


async def send_code_mail(
    settings: Settings, mailer: Mailer, email: str, purpose: CodePurpose
) -> None:
    """Mail a new code if `email` has an account. Issued here, the code never enters Redis."""
    async with open_database(settings.database_url) as database, database.begin() as db:
        account = await lock_account_by_email(db, email)
        if account is None or (purpose is CodePurpose.VERIFY_EMAIL and account.email_verified):
            return
        code = await issue_code(db, settings.token_secret, account.id, purpose)
    await mailer.send_mail(CodeMail(recipient=email, purpose=purpose, code=code))
