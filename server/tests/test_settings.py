import pytest

from meguri.settings import SettingsError, load_settings
from tests.support.processes import build_gunicorn_arguments, run_python

REQUIRED_VARIABLES = [
    "DATABASE_URL",
    "REDIS_URL",
    "JWT_SECRET_KEY",
    "MAIL_SERVER",
    "MAIL_PORT",
    "MAIL_DEFAULT_SENDER",
]


@pytest.fixture
def process_environment(environment, monkeypatch):
    for name, value in environment.items():
        monkeypatch.setenv(name, value)
    return monkeypatch


@pytest.mark.parametrize("name", REQUIRED_VARIABLES)
def test_missing_variable_is_named(process_environment, name):
    process_environment.delenv(name)
    with pytest.raises(SettingsError, match=name):
        load_settings()


def test_short_secret_is_refused_without_being_printed(process_environment):
    process_environment.setenv("JWT_SECRET_KEY", "short-value")
    with pytest.raises(SettingsError, match="JWT_SECRET_KEY") as refusal:
        load_settings()
    assert "short-value" not in str(refusal.value)


def test_mail_uses_tls_by_default(process_environment):
    process_environment.delenv("MAIL_USE_TLS")
    assert load_settings().mail_use_tls is True


def test_production_entry_refuses_to_start(environment):
    arguments = ["-m", *build_gunicorn_arguments("127.0.0.1:0")]
    result = run_python(arguments, environment | {"MAIL_SERVER": ""})
    assert result.returncode != 0
    assert "MAIL_SERVER" in result.stderr
