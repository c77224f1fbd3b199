"""Registration, sign-in, email verification, passwords and account deletion."""
