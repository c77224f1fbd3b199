from dataclasses import dataclass

from waymeter.accounts.models import CodePurpose

SUBJECTS = {
    CodePurpose.VERIFY_EMAIL: "Confirm your email for Waymeter",
    CodePurpose.RESET_PASSWORD: "Reset your Waymeter password",
}
BODY_TEMPLATES = {
    CodePurpose.VERIFY_EMAIL: (
        "Your Waymeter verification code is {code}\n\n"
        "Enter it in the app within 24 hours to start backing up your trips.\n\n"
        "If you did not create an account, you can ignore this email.\n"
    ),
    CodePurpose.RESET_PASSWORD: (
        "Your Waymeter password reset code is {code}\n\n"
        "Enter it in the app within 30 minutes to choose a new password.\n\n"
        "If you did not ask for it, you can ignore this email. Your password has not changed.\n"
    ),
}


@dataclass(frozen=True)
class CodeMail:
    recipient: str
    purpose: CodePurpose
    code: str

    @property
    def subject(self) -> str:
        return SUBJECTS[self.purpose]

    @property
    def body(self) -> str:
        return BODY_TEMPLATES[self.purpose].format(code=self.code)
