"""Decodes, validates and re-encodes images. The functions are CPU-bound; call them in a thread."""

from contextlib import closing
from io import BytesIO
from pathlib import Path
from typing import BinaryIO

from PIL import ExifTags, Image, ImageCms, ImageOps, UnidentifiedImageError

from app.core.errors import ErrorCode, UnprocessableError
from app.services.media.processed_media import ProcessedMedia

MAX_IMAGE_PIXELS = 50_000_000
MAX_STORED_DIMENSION = 2560
THUMBNAIL_SIZE = (720, 900)
SAFETY_FRAME_SIZE = (1024, 1024)
SUPPORTED_FORMATS = ("JPEG", "PNG", "WEBP")
OUTPUT_ROWS_PER_STRIP = 128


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
    thumbnail = image.copy()
    thumbnail.thumbnail(THUMBNAIL_SIZE)
    return _encode_image(thumbnail, "WEBP", quality=80)


def encode_safety_frame(source: BinaryIO | Path) -> bytes:
    with Image.open(source) as image:
        return encode_safety_image(image)


def encode_safety_image(image: Image.Image) -> bytes:
    foreground = image.convert("RGBA")
    foreground.thumbnail(SAFETY_FRAME_SIZE)
    # Line art can exist in the alpha channel alone. Both black and white lines are visible on gray.
    frame = Image.new("RGB", foreground.size, "gray")
    frame.paste(foreground, mask=foreground)
    return _encode_image(frame, "JPEG", quality=85)


def _decode_image(source: BinaryIO) -> tuple[Image.Image, str]:
    # Unlike Image's own context manager, close() frees the full-resolution pixels.
    with closing(Image.open(source, formats=SUPPORTED_FORMATS)) as file:
        if file.width * file.height > MAX_IMAGE_PIXELS:
            raise Image.DecompressionBombError
        # Pillow reports a camera JPEG with embedded previews as MPO.
        image_format = file.format if file.format in SUPPORTED_FORMATS else "JPEG"
        image = _load_reduced_pixels(file)
        orientation = file.getexif().get(ExifTags.Base.Orientation, 1)
        icc_profile = file.info.get("icc_profile")
    image.thumbnail((MAX_STORED_DIMENSION, MAX_STORED_DIMENSION))
    image = _convert_to_srgb(image, icc_profile)
    image.getexif()[ExifTags.Base.Orientation] = orientation
    ImageOps.exif_transpose(image, in_place=True)
    return image, image_format


def _load_reduced_pixels(file: Image.Image) -> Image.Image:
    """Return file with 8 bits per channel, reduced by an integer factor. Strips avoid a full-resolution copy."""
    # draft() makes the JPEG decoder reduce while it decodes, and updates file.size.
    file.draft(None, _get_reduced_size(file))
    factor = _get_reduction_factor(file)
    mode = "RGBA" if file.has_transparency_data else "CMYK" if file.mode == "CMYK" else "RGB"
    image = Image.new(mode, _get_reduced_size(file))
    strip_height = OUTPUT_ROWS_PER_STRIP * factor
    for top in range(0, file.height, strip_height):
        strip = file.crop((0, top, file.width, min(top + strip_height, file.height)))
        if strip.mode == "I;16":
            # convert() clips 16-bit grayscale values instead of scaling them.
            strip = strip.point(lambda value: value / 257)
        image.paste(strip.convert(mode).reduce(factor), (0, top // factor))
    return image


def _get_reduction_factor(image: Image.Image) -> int:
    return max(1, max(image.size) // MAX_STORED_DIMENSION)


def _get_reduced_size(image: Image.Image) -> tuple[int, int]:
    factor = _get_reduction_factor(image)
    return max(1, image.width // factor), max(1, image.height // factor)


def _convert_to_srgb(image: Image.Image, icc_profile: bytes | None) -> Image.Image:
    """Apply icc_profile. An invalid profile is ignored, as image viewers do."""
    output_mode = "RGBA" if image.mode == "RGBA" else "RGB"
    if not icc_profile:
        return image.convert(output_mode)
    try:
        transform = ImageCms.buildTransform(
            BytesIO(icc_profile), ImageCms.createProfile("sRGB"), image.mode, output_mode
        )
    except ImageCms.PyCMSError:
        return image.convert(output_mode)
    return transform.apply(image)


def _encode_image(image: Image.Image, image_format: str, quality: int) -> bytes:
    output = BytesIO()
    # method applies to WebP only; 2 trades a slightly larger file for a faster encode than the default of 4.
    image.save(output, image_format, quality=quality, method=2)
    return output.getvalue()
