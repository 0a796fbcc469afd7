import pytest
from pydantic import ValidationError

from safelight.config import Settings
from safelight.main import create_app
from tests.support.backend import SECRET_KEY


@pytest.fixture(autouse=True)
def environment(monkeypatch):
    for name in Settings.model_fields:
        monkeypatch.delenv(name.upper(), raising=False)
    monkeypatch.setenv("DATABASE_URL", "postgresql://safelight:hunter2@localhost/safelight")
    monkeypatch.setenv("SECRET_KEY", SECRET_KEY)


@pytest.mark.parametrize(
    ("name", "value", "expected_message"),
    [
        ("SECRET_KEY", "hunter2", "SECRET_KEY must have at least 32 characters"),
        ("TRUSTED_NETWORKS", '["10.0.0.0/8"]', "TRUSTED_NETWORKS requires ALLOWED_ACCOUNTS"),
        ("DATABASE_URL", "mysql://a:hunter2@localhost/a", "DATABASE_URL must start with"),
    ],
)
def test_unsafe_setting_prevents_the_start_without_printing_secrets(
    monkeypatch, name, value, expected_message
):
    monkeypatch.setenv(name, value)

    with pytest.raises(ValidationError, match=expected_message) as error:
        create_app()

    assert "hunter2" not in str(error.value)


@pytest.mark.parametrize(
    ("allowed_accounts", "username", "expected"),
    [([], "ada", True), ([" Ada"], "ADA", True), (["ada"], "adam", False), ([""], "", False)],
)
def test_allowed_accounts_match_whole_usernames_in_any_case(allowed_accounts, username, expected):
    assert Settings(allowed_accounts=allowed_accounts).is_account_allowed(username) is expected
