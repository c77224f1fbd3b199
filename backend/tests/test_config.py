import pytest
from pydantic import ValidationError

from dev.databases import BACKEND_DIRECTORY
from waymeter.config import Settings

TOKEN_SECRET = "x" * 32


@pytest.fixture
def load_settings(monkeypatch):
    """Load .env.example, overridden by the given environment variables only."""
    for field_name in Settings.model_fields:
        monkeypatch.delenv(field_name.upper(), raising=False)

    def load_settings(**variables):
        for name, value in variables.items():
            monkeypatch.setenv(name, value)
        return Settings(_env_file=BACKEND_DIRECTORY / ".env.example")

    return load_settings


def test_there_is_no_default_token_secret(load_settings):
    with pytest.raises(ValidationError, match=r"token_secret\n +Field required"):
        load_settings()


def test_a_short_token_secret_is_refused_without_being_printed(load_settings):
    with pytest.raises(ValidationError, match="at least 32") as error:
        load_settings(TOKEN_SECRET="hunter2")

    assert "hunter2" not in str(error.value)


@pytest.mark.parametrize("scheme", ["postgres", "postgresql", "postgresql+psycopg"])
def test_each_usual_database_url_scheme_is_accepted(load_settings, scheme):
    settings = load_settings(TOKEN_SECRET=TOKEN_SECRET, DATABASE_URL=f"{scheme}:///waymeter")

    assert settings.database_url == "postgresql+psycopg:///waymeter"


def test_the_quota_accepts_a_unit(load_settings):
    settings = load_settings(TOKEN_SECRET=TOKEN_SECRET, STORAGE_QUOTA="500 MB")

    assert settings.storage_quota == 500_000_000


@pytest.mark.parametrize(
    ("variables", "expected_message"),
    [
        ({"SMTP_HOST": "smtp.example.com"}, "SMTP_SENDER is required"),
        ({"DATABASE_URL": "sqlite:///waymeter.db"}, "must start with postgresql://"),
        ({"MAIL_RATE_LIMIT": "often"}, "mail_rate_limit"),
    ],
)
def test_an_invalid_setting_is_named(load_settings, variables, expected_message):
    with pytest.raises(ValidationError, match=expected_message):
        load_settings(TOKEN_SECRET=TOKEN_SECRET, **variables)
