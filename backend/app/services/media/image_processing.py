"""Decodes, validates and re-encodes images. The functions are CPU-bound; call them in a thread."""

import math
import struct
from contextlib import closing
from io import BytesIO
from pathlib import Path
from typing import BinaryIO

from PIL import ExifTags, Image, ImageCms, ImageOps, JpegImagePlugin, UnidentifiedImageError

from app.core.errors import ErrorCode, UnprocessableError
from app.services.media.processed_media import ProcessedMedia

# The output of a "50-megapixel" phone camera is up to 50.3 megapixels.
MAX_IMAGE_PIXELS = 8192 * 6144
# The limit for the encodings that take 10 to 13 bytes per pixel to decode; the others take at most 4.
MAX_BUFFERED_IMAGE_PIXELS = 4096 * 4096
# The memory of the scaling filter grows with the length of a side.
MAX_IMAGE_DIMENSION = 32_768
MAX_STORED_SIZE = (2560, 2560)
THUMBNAIL_SIZE = (720, 900)
SAFETY_FRAME_SIZE = (1024, 1024)
SUPPORTED_FORMATS = ("JPEG", "PNG", "WEBP")
STRIP_COUNT = 32
# The bicubic filter reads the input under this many output pixels on each side.
FILTER_RADIUS = 2
# The value of JpegImagePlugin.get_sampling for 4:2:0.
SAMPLING_420 = 2
DEFAULT_ORIENTATION = 1


def process_image(source: BinaryIO) -> ProcessedMedia:
    """Return the image in source upright, in 8-bit sRGB, in its own format and without metadata."""
    try:
        image, image_format = _decode_image(source)
    except Image.DecompressionBombError as error:
        raise UnprocessableError(
            ErrorCode.MEDIA_RESOLUTION_TOO_HIGH, f"file exceeds {MAX_IMAGE_PIXELS:,} pixels"
        ) from error
    except UnidentifiedImageError as error:
        raise UnprocessableError(ErrorCode.MEDIA_UNSUPPORTED, "file is not a JPEG, PNG or WebP image") from error
    except (OSError, SyntaxError, ValueError) as error:
        raise UnprocessableError(ErrorCode.MEDIA_CORRUPT, "file is truncated or corrupt") from error
    image.info.clear()
    return ProcessedMedia(
        content=BytesIO(_encode_image(image, image_format, quality=90)),
        mime=Image.MIME[image_format],
        width=image.width,
        height=image.height,
        thumbnail=encode_thumbnail(image),
    )


def encode_thumbnail(image: Image.Image) -> bytes:
    return _encode_image(_scale_down_image(image, THUMBNAIL_SIZE), "WEBP", quality=80)


def encode_safety_frame(source: BinaryIO | Path) -> bytes:
    with Image.open(source) as image:
        return encode_safety_image(image)


def encode_safety_image(image: Image.Image) -> bytes:
    foreground = _scale_down_image(image, SAFETY_FRAME_SIZE).convert("RGBA")
    # Line art can exist in the alpha channel alone. Both black and white lines are visible on gray.
    frame = Image.new("RGB", foreground.size, "gray")
    frame.paste(foreground, mask=foreground)
    return _encode_image(frame, "JPEG", quality=85)


def fit_size(size: tuple[int, int], max_size: tuple[int, int]) -> tuple[int, int]:
    """Return size scaled down, at the same aspect ratio, until it is within max_size."""
    width, height = size
    scale = min(1, max_size[0] / width, max_size[1] / height)
    return max(1, round(width * scale)), max(1, round(height * scale))


def _decode_image(source: BinaryIO) -> tuple[Image.Image, str]:
    # Unlike Image's own context manager, close() frees the full-resolution pixels.
    with closing(Image.open(source, formats=SUPPORTED_FORMATS)) as file:
        _validate_resolution(file)
        # Pillow reports a camera JPEG with embedded previews as MPO.
        image_format = file.format if file.format in SUPPORTED_FORMATS else "JPEG"
        image = _scale_down_image(file, MAX_STORED_SIZE)
        orientation = _read_orientation(file)
        icc_profile = file.info.get("icc_profile")
    image = _convert_to_srgb(image, icc_profile)
    image.getexif()[ExifTags.Base.Orientation] = orientation
    ImageOps.exif_transpose(image, in_place=True)
    return image, image_format


def _validate_resolution(file: Image.Image) -> None:
    # The WebP decoder holds several copies of the image, and a progressive JPEG needs all its coefficients at once.
    is_buffered_jpeg = file.info.get("progressive") and JpegImagePlugin.get_sampling(file) != SAMPLING_420
    max_pixels = MAX_BUFFERED_IMAGE_PIXELS if file.format == "WEBP" or is_buffered_jpeg else MAX_IMAGE_PIXELS
    if file.width * file.height > max_pixels or max(file.size) > MAX_IMAGE_DIMENSION:
        raise UnprocessableError(
            ErrorCode.MEDIA_RESOLUTION_TOO_HIGH,
            f"file exceeds {max_pixels:,} pixels in all, or {MAX_IMAGE_DIMENSION:,} on a side",
        )


def _scale_down_image(source: Image.Image, max_size: tuple[int, int]) -> Image.Image:
    """Return source within max_size, with 8 bits per channel. Working in strips avoids a full-resolution copy."""
    width, height = fit_size(source.size, max_size)
    # draft() makes the JPEG decoder reduce while it decodes, and updates source.size.
    source.draft(None, (width, height))
    mode = "RGBA" if source.has_transparency_data else "CMYK" if source.mode == "CMYK" else "RGB"
    image = Image.new(mode, (width, height))
    strip_height = math.ceil(height / STRIP_COUNT)
    for top in range(0, height, strip_height):
        bottom = min(top + strip_height, height)
        source_top, source_bottom = top * source.height / height, bottom * source.height / height
        # Without the margin, the filter would leave a seam between strips.
        margin = FILTER_RADIUS * source.height / height
        crop_top = max(0, math.floor(source_top - margin))
        strip = source.crop((0, crop_top, source.width, min(math.ceil(source_bottom + margin), source.height)))
        box = (0, source_top - crop_top, source.width, source_bottom - crop_top)
        image.paste(_convert_mode(strip, mode).resize((width, bottom - top), Image.Resampling.BICUBIC, box), (0, top))
    return image


def _convert_mode(image: Image.Image, mode: str) -> Image.Image:
    if image.mode == "I;16":
        # convert() clips 16-bit grayscale values instead of scaling them.
        image = image.point(lambda value: value / 257)
    return image if image.mode == mode else image.convert(mode)


def _read_orientation(file: Image.Image) -> object:
    """Invalid EXIF data is ignored, as image viewers do."""
    try:
        return file.getexif().get(ExifTags.Base.Orientation, DEFAULT_ORIENTATION)
    except (SyntaxError, ValueError, struct.error):
        return DEFAULT_ORIENTATION


def _convert_to_srgb(image: Image.Image, icc_profile: bytes | None) -> Image.Image:
    """Apply icc_profile. An invalid profile is ignored, as image viewers do."""
    output_mode = "RGBA" if image.mode == "RGBA" else "RGB"
    if not icc_profile:
        return _convert_mode(image, output_mode)
    try:
        transform = ImageCms.buildTransform(
            BytesIO(icc_profile), ImageCms.createProfile("sRGB"), image.mode, output_mode
        )
    except ImageCms.PyCMSError:
        return _convert_mode(image, output_mode)
    return transform.apply(image)


def _encode_image(image: Image.Image, image_format: str, quality: int) -> bytes:
    output = BytesIO()
    # method applies to WebP only; 2 trades a slightly larger file for a faster encode than the default of 4.
    image.save(output, image_format, quality=quality, method=2)
    return output.getvalue()
