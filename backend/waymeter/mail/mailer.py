from typing import Protocol

from fastapi_mail import ConnectionConfig, FastMail, MessageSchema, MessageType
from pydantic import NameEmail

from waymeter.config import Settings
from waymeter.mail.messages import CodeMail


class Mailer(Protocol):
    async def send_mail(self, mail: CodeMail) -> None: ...


class SmtpMailer:
    def __init__(self, settings: Settings) -> None:
        self._settings = settings

    async def send_mail(self, mail: CodeMail) -> None:
        settings = self._settings
        connection_config = ConnectionConfig(
            MAIL_SERVER=settings.smtp_host,
            MAIL_PORT=settings.smtp_port,
            MAIL_STARTTLS=settings.smtp_security == "starttls",
            MAIL_SSL_TLS=settings.smtp_security == "tls",
            USE_CREDENTIALS=bool(settings.smtp_username),
            MAIL_USERNAME=settings.smtp_username,
            MAIL_PASSWORD=settings.smtp_password,
            MAIL_FROM=settings.smtp_sender,
            MAIL_FROM_NAME="Waymeter",
        )
        message = MessageSchema(
            recipients=[NameEmail(name="", email=mail.recipient)],
            subject=mail.subject,
            body=mail.body,
            subtype=MessageType.plain,
        )
        await FastMail(connection_config).send_message(message)
