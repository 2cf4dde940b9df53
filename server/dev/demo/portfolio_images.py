"""Draws demo images from the app's artwork."""

from functools import cache
from io import BytesIO
from pathlib import Path

from PIL import Image, ImageDraw, ImageFont, ImageOps

from civar.photos.processing import ProcessedPhoto, convert_photo

ARTWORK_DIRECTORY = Path(__file__).parents[3] / "assets" / "artwork"
SIZE = (640, 420)
GRADIENTS = [
    ("#BAE6FD", "#E0F2FE"),
    ("#FDE68A", "#FEF3C7"),
    ("#99F6E4", "#ECFDF5"),
    ("#DDD6FE", "#F5F3FF"),
]


def convert_image(image: Image.Image) -> ProcessedPhoto:
    file = BytesIO()
    image.save(file, "JPEG", quality=95)
    return convert_photo(file)


def paste_artwork(image: Image.Image, name: str, center: tuple[int, int], size: int) -> None:
    with Image.open(ARTWORK_DIRECTORY / f"{name}.webp") as source:
        artwork = source.convert("RGBA").resize((size, size))
    image.paste(artwork, (center[0] - size // 2, center[1] - size // 2), artwork)


@cache
def draw_artwork_image(artwork_name: str, gradient_index: int) -> ProcessedPhoto:
    colors = GRADIENTS[gradient_index % len(GRADIENTS)]
    image = ImageOps.colorize(Image.linear_gradient("L").resize(SIZE), *colors)
    paste_artwork(image, artwork_name, (SIZE[0] // 2, SIZE[1] // 2), 230)
    return convert_image(image)


@cache
def draw_document_image() -> ProcessedPhoto:
    image = Image.new("RGB", SIZE, "#FFFBEB")
    draw = ImageDraw.Draw(image)
    draw.rectangle((20, 20, 620, 400), outline="#B45309", width=6)
    draw.text((320, 95), "DEMO BELGE", "#78350F", ImageFont.load_default(48), anchor="mm")
    for top in (160, 195, 230):
        draw.rounded_rectangle((110, top, 530, top + 12), 6, fill="#E7D8B5")
    paste_artwork(image, "medal", (320, 320), 110)
    return convert_image(image)
