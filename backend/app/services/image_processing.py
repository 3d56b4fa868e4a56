"""Decodes, validates and re-encodes images. The functions are CPU-bound; call them with asyncio.to_thread."""

from io import BytesIO
from pathlib import Path
from typing import BinaryIO

from PIL import Image, ImageOps, UnidentifiedImageError

from app.core.errors import ErrorCode, UnprocessableError
from app.services.media_store import ProcessedMedia

MAX_IMAGE_PIXELS = 50_000_000
MAX_STORED_SIZE = (2560, 2560)
THUMBNAIL_SIZE = (720, 900)
SAFETY_FRAME_SIZE = (1024, 1024)
SUPPORTED_FORMATS = ("JPEG", "PNG", "WEBP")


def process_image(source: BinaryIO) -> ProcessedMedia:
    """Return the image in source upright, in its own format and without metadata."""
    image, image_format = _decode_image(source)
    return ProcessedMedia(
        content=BytesIO(_encode_image(image, image_format, quality=90)),
        mime=Image.MIME[image_format],
        width=image.width,
        height=image.height,
        thumbnail=encode_thumbnail(image),
    )


def encode_thumbnail(image: Image.Image) -> bytes:
    thumbnail = image.copy()
    thumbnail.thumbnail(THUMBNAIL_SIZE)
    return _encode_image(thumbnail, "WEBP", quality=80)


def encode_safety_frame(source: BinaryIO | Path) -> bytes:
    with Image.open(source) as image:
        image.thumbnail(SAFETY_FRAME_SIZE)
        return _encode_image(image.convert("RGB"), "JPEG", quality=85)


def _decode_image(source: BinaryIO) -> tuple[Image.Image, str]:
    try:
        with Image.open(source, formats=SUPPORTED_FORMATS) as file:
            if file.width * file.height > MAX_IMAGE_PIXELS:
                raise Image.DecompressionBombError
            # Pillow reports a camera JPEG with embedded previews as MPO.
            image_format = file.format if file.format in SUPPORTED_FORMATS else "JPEG"
            file.thumbnail(MAX_STORED_SIZE)
            image = ImageOps.exif_transpose(file).convert("RGBA" if file.has_transparency_data else "RGB")
    except Image.DecompressionBombError as error:
        raise UnprocessableError(
            ErrorCode.MEDIA_RESOLUTION_TOO_HIGH, f"file exceeds {MAX_IMAGE_PIXELS:,} pixels"
        ) from error
    except UnidentifiedImageError as error:
        raise UnprocessableError(ErrorCode.MEDIA_UNSUPPORTED, "file is not a JPEG, PNG or WebP image") from error
    except (OSError, SyntaxError, ValueError) as error:
        raise UnprocessableError(ErrorCode.MEDIA_CORRUPT, "file is truncated or corrupt") from error
    image.info.clear()
    return image, image_format


def _encode_image(image: Image.Image, image_format: str, quality: int) -> bytes:
    output = BytesIO()
    # method applies to WebP only; 2 trades a slightly larger file for a faster encode than the default of 4.
    image.save(output, image_format, quality=quality, method=2)
    return output.getvalue()
