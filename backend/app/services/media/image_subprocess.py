"""Runs process_image in a child process.

A 50-megapixel PNG or WebP file can be a few kilobytes and take over 500 MB to decode. The child returns that memory
when it exits, and if it is killed for lack of memory, only its own request fails.
"""

import multiprocessing
from concurrent.futures import ProcessPoolExecutor
from io import BytesIO
from typing import BinaryIO

from app.services.media import image_processing
from app.services.media.processed_media import ProcessedMedia

_process_context = multiprocessing.get_context("forkserver")
_process_context.set_forkserver_preload([image_processing.__name__])


def process_image_in_subprocess(source: BinaryIO) -> ProcessedMedia:
    """Blocks until the child process exits; call it in a thread."""
    with ProcessPoolExecutor(max_workers=1, mp_context=_process_context) as executor:
        return executor.submit(image_processing.process_image, BytesIO(source.read())).result()
