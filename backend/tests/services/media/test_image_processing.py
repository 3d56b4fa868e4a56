from io import BytesIO

import pytest
from PIL import ExifTags, Image, ImageChops, ImageCms

from app.core.errors import UnprocessableError
from app.services.media.image_processing import encode_safety_image, process_image
from tests.factories.media import build_image_bytes


def open_processed_image(content):
    return Image.open(process_image(BytesIO(content)).content)


def get_error_code(content):
    with pytest.raises(UnprocessableError) as error_info:
        process_image(BytesIO(content))
    return error_info.value.code


def build_exif(tag, value):
    exif = Image.Exif()
    exif[tag] = value
    return exif


def build_profile_with_red_and_blue_swapped():
    srgb_profile = ImageCms.ImageCmsProfile(ImageCms.createProfile("sRGB")).tobytes()
    return srgb_profile.replace(b"rXYZ", b"swap").replace(b"bXYZ", b"rXYZ").replace(b"swap", b"bXYZ")


@pytest.mark.parametrize("image_format", ["JPEG", "PNG", "WEBP"])
def test_process_image_keeps_the_format(image_format):
    assert open_processed_image(build_image_bytes(image_format=image_format)).format == image_format


@pytest.mark.parametrize("image_format", ["JPEG", "PNG", "WEBP"])
def test_process_image_applies_the_exif_orientation(image_format):
    content = build_image_bytes((60, 40), image_format, exif=build_exif(ExifTags.Base.Orientation, 6))

    assert open_processed_image(content).size == (40, 60)


@pytest.mark.parametrize("image_format", ["JPEG", "PNG", "WEBP"])
def test_process_image_removes_metadata(image_format):
    content = build_image_bytes(image_format=image_format, exif=build_exif(ExifTags.Base.Artist, "Real Name"))

    processed = process_image(BytesIO(content))

    assert b"Real Name" not in processed.content.read() + processed.thumbnail


@pytest.mark.parametrize("image_format", ["PNG", "WEBP"])
def test_process_image_keeps_the_alpha_channel(image_format):
    content = build_image_bytes(image_format=image_format, mode="RGBA", color=(200, 0, 0, 128))

    assert open_processed_image(content).getpixel((0, 0))[3] == 128


def test_process_image_keeps_palette_transparency():
    content = build_image_bytes(mode="P", color=0, transparency=0)

    assert open_processed_image(content).getpixel((0, 0))[3] == 0


def test_process_image_converts_the_color_profile_to_srgb():
    content = build_image_bytes(
        mode="RGBA", color=(255, 0, 0, 128), icc_profile=build_profile_with_red_and_blue_swapped()
    )

    assert open_processed_image(content).getpixel((0, 0)) == pytest.approx((0, 0, 255, 128), abs=2)


def test_process_image_ignores_an_invalid_color_profile():
    content = build_image_bytes(color=(255, 0, 0), icc_profile=b"not a profile")

    assert open_processed_image(content).getpixel((0, 0)) == (255, 0, 0)


def test_process_image_scales_16_bit_grayscale():
    content = build_image_bytes(mode="I;16", color=128 * 257)

    assert open_processed_image(content).getpixel((0, 0)) == pytest.approx((128, 128, 128), abs=1)


def test_process_image_converts_cmyk_to_rgb():
    content = build_image_bytes(image_format="JPEG", mode="CMYK", color=(0, 255, 255, 0))

    assert open_processed_image(content).getpixel((0, 0)) == pytest.approx((255, 0, 0), abs=2)


@pytest.mark.parametrize("image_format", ["JPEG", "PNG"])
def test_process_image_scales_down_a_large_image(image_format):
    image = open_processed_image(build_image_bytes((8000, 1000), image_format, color="white"))

    assert image.size == (2560, 320)
    assert image.getcolors() == [(2560 * 320, (255, 255, 255))]


def test_process_image_makes_a_thumbnail_with_the_same_aspect_ratio():
    processed = process_image(BytesIO(build_image_bytes((1440, 720))))

    assert Image.open(BytesIO(processed.thumbnail)).size == (720, 360)


def test_process_image_leaves_no_seam_between_strips():
    source = Image.effect_noise((200, 5000), sigma=24).convert("RGB")
    content = BytesIO()
    source.save(content, "PNG", compress_level=1)

    image = open_processed_image(content.getvalue())

    difference = ImageChops.difference(image, source.resize(image.size, Image.Resampling.BICUBIC))
    assert max(difference.tobytes()) <= 1


@pytest.mark.parametrize(("size", "expected_size"), [((30_000, 2), (2560, 1)), ((1, 30_000), (1, 2560))])
def test_process_image_keeps_one_pixel_of_a_thin_image(size, expected_size):
    assert open_processed_image(build_image_bytes(size)).size == expected_size


@pytest.mark.parametrize("image_format", ["JPEG", "PNG", "WEBP"])
@pytest.mark.parametrize("exif", [b"Exif\0\0not a TIFF header", b"Exif\0\0MM\0*\0\0"], ids=["malformed", "truncated"])
def test_process_image_ignores_invalid_exif_data(image_format, exif):
    assert open_processed_image(build_image_bytes((40, 50), image_format, exif=exif)).size == (40, 50)


@pytest.mark.parametrize("progressive", [False, True])
def test_process_image_accepts_the_photo_of_a_50_megapixel_camera(progressive):
    content = build_image_bytes((8192, 6144), "JPEG", progressive=progressive)

    assert open_processed_image(content).size == (2560, 1920)


@pytest.mark.parametrize("size", [(8192, 6145), (32_769, 1)], ids=["area", "side"])
def test_process_image_rejects_an_excessive_resolution(size):
    assert get_error_code(build_image_bytes(size, mode="1", color=0)) == "media_resolution_too_high"


@pytest.mark.parametrize(
    "options",
    [{"image_format": "WEBP", "method": 0}, {"image_format": "JPEG", "progressive": True, "subsampling": "4:4:4"}],
    ids=["webp", "progressive_jpeg"],
)
def test_process_image_rejects_a_buffered_encoding_over_4096_by_4096_pixels(options):
    assert get_error_code(build_image_bytes((4096, 4097), **options)) == "media_resolution_too_high"


@pytest.mark.parametrize("image_format", ["JPEG", "PNG", "WEBP"])
def test_process_image_rejects_a_truncated_file(image_format):
    content = build_image_bytes((800, 800), image_format)

    assert get_error_code(content[: len(content) // 2]) == "media_corrupt"


@pytest.mark.parametrize(
    "content", [b"", b"<svg/>", build_image_bytes(image_format="GIF")], ids=["empty", "svg", "gif"]
)
def test_process_image_rejects_other_formats(content):
    assert get_error_code(content) == "media_unsupported"


@pytest.mark.parametrize("brightness", [0, 255])
def test_encode_safety_image_shows_a_drawing_in_the_alpha_channel(brightness):
    image = Image.new("LA", (32, 32), (brightness, 0))
    image.paste((brightness, 255), (0, 0, 16, 32))

    frame = Image.open(BytesIO(encode_safety_image(image))).convert("L")

    assert (frame.getpixel((0, 0)), frame.getpixel((31, 0))) == pytest.approx((brightness, 128), abs=2)
