from pathlib import Path
from typing import Self
from urllib.parse import urlsplit

from pydantic import EmailStr, PostgresDsn, RedisDsn, SecretStr

from app.core.config import (
    BACKEND_DIRECTORY,
    ImageModelSettings,
    ModelSettings,
    Settings,
    TextModelSettings,
    VideoModelSettings,
)

DATA_DIRECTORY = BACKEND_DIRECTORY / ".data"
ARTWORK_DIRECTORY = BACKEND_DIRECTORY / "dev" / "artwork"


class DevSettings(Settings):
    database_url: PostgresDsn = PostgresDsn("postgresql://postgres:postgres@localhost:5432/penlight_dev")
    redis_url: RedisDsn = RedisDsn("redis://localhost:6379/0")
    jwt_secret: SecretStr = SecretStr("development-secret-that-protects-nothing")
    media_directory: Path = DATA_DIRECTORY / "media"
    contact_email: EmailStr = "safety@example.com"
    text_model: TextModelSettings | None = None
    image_model: ImageModelSettings | None = None
    video_model: VideoModelSettings | None = None
    text_safety_model: ModelSettings | None = None
    image_safety_model: ModelSettings | None = None

    def derive_isolated_settings(self, name: str, redis_database_number: int) -> Self:
        """Return settings for a separate database, Redis database and media directory, with no model server."""
        database_path = f"{urlsplit(str(self.database_url)).path}_{name}"
        return self.model_copy(
            update={
                "database_url": PostgresDsn(replace_url_path(self.database_url, database_path)),
                "redis_url": RedisDsn(replace_url_path(self.redis_url, f"/{redis_database_number}")),
                "media_directory": DATA_DIRECTORY / f"media_{name}",
                "text_model": None,
                "image_model": None,
                "video_model": None,
                "text_safety_model": None,
                "image_safety_model": None,
            }
        )


def replace_url_path(url: PostgresDsn | RedisDsn, path: str) -> str:
    return urlsplit(str(url))._replace(path=path).geturl()
