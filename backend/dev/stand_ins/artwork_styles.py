"""Approximates each GenJobStyle with a colour filter."""

from io import BytesIO
from pathlib import Path

from PIL import Image, ImageEnhance, ImageOps

from app.models.gen_jobs import GenJobStyle


def load_styled_artwork(path: Path, style: GenJobStyle) -> Image.Image:
    with Image.open(path) as file:
        image = file.convert("RGB")
    match style:
        case GenJobStyle.ANIME:
            return image
        case GenJobStyle.PASTEL:
            tint = ImageOps.colorize(image.convert("L"), black="#8574E0", mid="#F5C8F5", white="#FFFFFF")
            return ImageEnhance.Color(Image.blend(image, tint, alpha=0.42)).enhance(1.35)
        case GenJobStyle.MANGA:
            sharpened = ImageEnhance.Sharpness(image.convert("L")).enhance(2)
            return ImageEnhance.Contrast(sharpened).enhance(1.4).convert("RGB")
        case GenJobStyle.RETRO:
            tint = ImageOps.colorize(image.convert("L"), black="#3B1A1F", mid="#D9824B", white="#FFF0C2")
            return Image.blend(image, tint, alpha=0.55)


def encode_styled_artwork(path: Path, style: GenJobStyle) -> bytes:
    output = BytesIO()
    load_styled_artwork(path, style).save(output, "JPEG", quality=95)
    return output.getvalue()
