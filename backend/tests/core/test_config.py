import pytest
from pydantic_settings import SettingsConfigDict

from app.core.config import ProductionSettings, load_settings


class EnvironmentOnlySettings(ProductionSettings):
    model_config = SettingsConfigDict(env_file=None)


@pytest.mark.parametrize("variable_name", ["DATABASE_URL", "JWT_SECRET", "SMTP_HOST", "TEXT_SAFETY_MODEL_URL"])
def test_load_settings_names_missing_variable(monkeypatch, variable_name):
    monkeypatch.delenv(variable_name, raising=False)

    with pytest.raises(SystemExit, match=f"Setting {variable_name}: Field required"):
        load_settings(EnvironmentOnlySettings)


def test_load_settings_rejects_short_jwt_secret(monkeypatch):
    monkeypatch.setenv("JWT_SECRET", "short")

    with pytest.raises(SystemExit, match=r"Setting JWT_SECRET: .*at least 32"):
        load_settings(EnvironmentOnlySettings)
