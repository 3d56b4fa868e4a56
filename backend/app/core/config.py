"""Settings, read from the environment and from backend/.env."""

from pathlib import Path
from typing import Annotated, Literal, TypeVar

from pydantic import BaseModel, EmailStr, Field, HttpUrl, JsonValue, PostgresDsn, RedisDsn, SecretStr, ValidationError
from pydantic_settings import BaseSettings, SettingsConfigDict

BACKEND_DIRECTORY = Path(__file__).resolve().parents[2]
MAX_GENERATED_VIDEO_SECONDS = 8

OutputSize = Annotated[str, Field(pattern=r"^\d+x\d+$")]


class SmtpSettings(BaseModel):
    host: str
    port: int = 587
    sender: EmailStr
    username: str | None = None
    password: SecretStr | None = None
    security: Literal["starttls", "tls", "none"] = "starttls"


class ModelSettings(BaseModel):
    url: HttpUrl
    name: str
    api_key: SecretStr | None = None


class TextModelSettings(ModelSettings):
    extra_body: dict[str, JsonValue] = {}


class ImageModelSettings(ModelSettings):
    max_reference_count: int = Field(default=4, ge=0, le=4)
    size: OutputSize = "1024x1280"


class VideoModelSettings(ModelSettings):
    max_reference_count: int = Field(default=1, ge=0, le=1)
    size: OutputSize = "512x640"
    duration_seconds: int = Field(default=5, ge=1, le=MAX_GENERATED_VIDEO_SECONDS)
    fps: int = Field(default=16, ge=1)


class AppStoreSettings(BaseModel):
    bundle_id: str
    root_certificate_path: Path
    environment: Literal["Production", "Sandbox"] = "Production"


class GooglePlaySettings(BaseModel):
    package_name: str
    service_account_path: Path


class DatabaseSettings(BaseSettings):
    """The settings that migrations need. A nested field such as smtp.host is read from SMTP_HOST."""

    model_config = SettingsConfigDict(
        env_file=BACKEND_DIRECTORY / ".env",
        env_ignore_empty=True,
        env_nested_delimiter="_",
        env_nested_max_split=1,
        extra="ignore",
    )

    database_url: PostgresDsn


class Settings(DatabaseSettings):
    """The settings that every entry point needs."""

    database_pool_size: int = 10
    redis_url: RedisDsn
    jwt_secret: SecretStr = Field(min_length=32)
    media_directory: Path
    contact_email: EmailStr
    sign_in_codes_per_address_per_hour: int = 10
    sign_in_requests_per_ip_per_hour: int = 100
    image_job_timeout_seconds: float = Field(default=300, gt=0)
    video_job_timeout_seconds: float = Field(default=900, gt=0)
    gen_job_lease_seconds: float = Field(default=30, gt=0)
    ai_requests_per_user_per_minute: int = 30
    party_events_per_minute: int = 120


# An absent group is validated as an empty mapping, so that the error names each of its required variables.
_REQUIRED_GROUP: object = Field(default_factory=dict)


class ProductionSettings(Settings):
    smtp: Annotated[SmtpSettings, _REQUIRED_GROUP]
    text_model: Annotated[TextModelSettings, _REQUIRED_GROUP]
    image_model: Annotated[ImageModelSettings, _REQUIRED_GROUP]
    video_model: Annotated[VideoModelSettings, _REQUIRED_GROUP]
    text_safety_model: Annotated[ModelSettings, _REQUIRED_GROUP]
    image_safety_model: Annotated[ModelSettings, _REQUIRED_GROUP]
    app_store: AppStoreSettings | None = None
    google_play: GooglePlaySettings | None = None


SettingsT = TypeVar("SettingsT", bound=DatabaseSettings)


def load_settings(settings_class: type[SettingsT]) -> SettingsT:
    """Return the settings, or exit with one line for each missing or invalid variable."""
    try:
        return settings_class()
    except ValidationError as error:
        lines = [f"Setting {'_'.join(map(str, detail['loc'])).upper()}: {detail['msg']}" for detail in error.errors()]
        raise SystemExit("\n".join(lines)) from None
