import asyncio
import shutil
from pathlib import Path
from typing import BinaryIO, Protocol


class MediaStorage(Protocol):
    async def write_object(self, object_key: str, content: BinaryIO) -> None: ...

    async def read_object(self, object_key: str) -> bytes: ...

    async def delete_object(self, object_key: str) -> None:
        """Delete object_key if it exists."""

    def get_object_path(self, object_key: str) -> Path: ...


class DirectoryMediaStorage:
    def __init__(self, media_directory: Path) -> None:
        self._media_directory = media_directory

    async def write_object(self, object_key: str, content: BinaryIO) -> None:
        await asyncio.to_thread(_write_file, self.get_object_path(object_key), content)

    async def read_object(self, object_key: str) -> bytes:
        return await asyncio.to_thread(self.get_object_path(object_key).read_bytes)

    async def delete_object(self, object_key: str) -> None:
        await asyncio.to_thread(self.get_object_path(object_key).unlink, missing_ok=True)

    def get_object_path(self, object_key: str) -> Path:
        # The prefix directory bounds the number of entries per directory.
        return self._media_directory / object_key[:2] / object_key


def _write_file(path: Path, content: BinaryIO) -> None:
    path.parent.mkdir(parents=True, exist_ok=True)
    with path.open("wb") as file:
        shutil.copyfileobj(content, file)
