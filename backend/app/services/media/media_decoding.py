"""Decodes media for the API process within a bounded amount of memory.

A large image or a 4K video takes up to 300 MB to decode, so a child process does it. The child returns that memory
when it exits, and if it is killed for lack of memory, only its own request fails.
"""

import asyncio
import multiprocessing
import shutil
from collections.abc import Callable
from concurrent.futures import ProcessPoolExecutor, ThreadPoolExecutor
from dataclasses import replace
from io import BytesIO
from pathlib import Path
from tempfile import NamedTemporaryFile
from typing import BinaryIO, TypeVar

from app.services.media.image_processing import encode_safety_frame
from app.services.media.processed_media import ProcessedMedia
from app.services.media.video_processing import sample_video_frames

MAX_CONCURRENT_DECODE_COUNT = 2

ProcessFunction = Callable[[BinaryIO], ProcessedMedia]
ResultT = TypeVar("ResultT")

_decode_executor = ThreadPoolExecutor(MAX_CONCURRENT_DECODE_COUNT, thread_name_prefix="media-decoding")
_process_context = multiprocessing.get_context("forkserver")
_process_context.set_forkserver_preload([__name__])


async def process_upload(process_function: ProcessFunction, source: BinaryIO) -> ProcessedMedia:
    """Return process_function(source), where process_function is process_image or process_video."""
    return await _call_in_thread(_process_in_subprocess, process_function, source)


async def extract_safety_frames(path: Path, mime: str) -> list[bytes]:
    """Return the JPEG frames of the stored file at path, for the safety filter."""
    if mime.startswith("video/"):
        return await _call_in_thread(_call_in_subprocess, sample_video_frames, path)
    # At the stored size, WebP takes about 90 MB to decode, and the other formats a third of that.
    if mime == "image/webp":
        return [await _call_in_thread(_call_in_subprocess, encode_safety_frame, path)]
    return [await _call_in_thread(encode_safety_frame, path)]


def _process_in_subprocess(process_function: ProcessFunction, source: BinaryIO) -> ProcessedMedia:
    """The content passes through a file in both directions, because pickling would hold all of it in memory."""
    with NamedTemporaryFile() as file:
        shutil.copyfileobj(source, file)
        file.flush()
        path = Path(file.name)
        processed = _call_in_subprocess(_process_in_place, process_function, path)
        # The open handle keeps the content readable after file is unlinked.
        return replace(processed, content=path.open("rb"))


def _process_in_place(process_function: ProcessFunction, path: Path) -> ProcessedMedia:
    """Overwrite path with its processed content, and return the result with empty content."""
    with path.open("rb") as source:
        processed = process_function(source)
    with processed.content as content, path.open("wb") as output:
        shutil.copyfileobj(content, output)
    return replace(processed, content=BytesIO())


async def _call_in_thread(function: Callable[..., ResultT], *arguments: object) -> ResultT:
    return await asyncio.wrap_future(_decode_executor.submit(function, *arguments))


def _call_in_subprocess(function: Callable[..., ResultT], *arguments: object) -> ResultT:
    with ProcessPoolExecutor(max_workers=1, mp_context=_process_context) as executor:
        return executor.submit(function, *arguments).result()
