"""Converts an uploaded image to upright sRGB JPEGs without metadata."""

import asyncio
import math
from concurrent.futures import ThreadPoolExecutor
from dataclasses import dataclass
from io import BytesIO
from tempfile import TemporaryFile
from typing import IO

from PIL import ExifTags, Image, ImageCms, UnidentifiedImageError

from civar.photos.errors import PhotoDamagedError, PhotoFormatError, PhotoResolutionError

MAX_PIXEL_COUNT = 50_000_000
FULL_SIZE_PX = 1600
THUMBNAIL_SIZE_PX = 480
_JPEG_QUALITY = 85
_SRGB_PROFILE = ImageCms.createProfile("sRGB")
_TRANSPOSITIONS = {
    2: Image.Transpose.FLIP_LEFT_RIGHT,
    3: Image.Transpose.ROTATE_180,
    4: Image.Transpose.FLIP_TOP_BOTTOM,
    5: Image.Transpose.TRANSPOSE,
    6: Image.Transpose.ROTATE_270,
    7: Image.Transpose.TRANSVERSE,
    8: Image.Transpose.ROTATE_90,
}

# Decoding a 50-megapixel PNG takes several hundred MB, so the pool size bounds memory use.
_decoder_pool = ThreadPoolExecutor(max_workers=2, thread_name_prefix="photo-decoder")


@dataclass(frozen=True)
class ProcessedPhoto:
    full: bytes
    thumbnail: bytes
    width: int
    height: int


async def process_photo(file: IO[bytes]) -> ProcessedPhoto:
    return await asyncio.get_running_loop().run_in_executor(_decoder_pool, convert_photo, file)


def convert_photo(file: IO[bytes]) -> ProcessedPhoto:
    file.seek(0)
    # Pillow would roll a spooled upload over to disk, and a disk error would count as damage.
    content = BytesIO(file.read())
    try:
        image = _decode_image(content)
    except UnidentifiedImageError as error:
        raise PhotoFormatError from error
    except Image.DecompressionBombError as error:
        raise PhotoResolutionError from error
    except (IndexError, OSError, SyntaxError, ValueError) as error:
        raise PhotoDamagedError from error
    width, height = image.size
    full = _encode_jpeg(image)
    image.thumbnail((THUMBNAIL_SIZE_PX, THUMBNAIL_SIZE_PX))
    return ProcessedPhoto(full=full, thumbnail=_encode_jpeg(image), width=width, height=height)


def _decode_image(file: IO[bytes]) -> Image.Image:
    image: Image.Image = Image.open(file, formats=["JPEG", "PNG"])
    if image.width * image.height > MAX_PIXEL_COUNT:
        raise PhotoResolutionError
    # A JPEG then decodes at the smallest scale that still covers the output.
    scale = min(1, FULL_SIZE_PX / max(image.size))
    image.draft(None, (math.ceil(image.width * scale), math.ceil(image.height * scale)))
    image = _expand_to_8_bit_channels(image)
    image.thumbnail((FULL_SIZE_PX, FULL_SIZE_PX))
    icc_profile = image.info.get("icc_profile")
    return _convert_to_srgb(_composite_on_white(_rotate_upright(image)), icc_profile)


def _rotate_upright(image: Image.Image) -> Image.Image:
    # ImageOps.exif_transpose() also rewrites the other tags, and fails if one is malformed.
    transposition = _TRANSPOSITIONS.get(image.getexif().get(ExifTags.Base.Orientation, 1))
    return image if transposition is None else image.transpose(transposition)


def _expand_to_8_bit_channels(image: Image.Image) -> Image.Image:
    if image.mode == "I;16":
        # convert() clips 16-bit samples at 255 instead of scaling them.
        return image.point(lambda sample: sample / 257).convert("L")
    if image.has_transparency_data:
        return image.convert("RGBA")
    if image.mode in ("1", "P"):
        return image.convert("RGB")
    return image


def _composite_on_white(image: Image.Image) -> Image.Image:
    if image.mode != "RGBA":
        return image
    return Image.alpha_composite(Image.new("RGBA", image.size, "white"), image).convert("RGB")


def _convert_to_srgb(image: Image.Image, icc_profile: bytes | None) -> Image.Image:
    if not icc_profile:
        return image.convert("RGB")
    try:
        converted = ImageCms.profileToProfile(
            image, BytesIO(icc_profile), _SRGB_PROFILE, outputMode="RGB"
        )
    except ImageCms.PyCMSError:
        # Image viewers ignore a corrupt or mismatched profile too.
        converted = None
    return converted or image.convert("RGB")


def _encode_jpeg(image: Image.Image) -> bytes:
    image.info.clear()
    # Pillow releases the GIL only when it encodes to a file descriptor. Encoding to a BytesIO
    # would block the event loop for tens of milliseconds.
    with TemporaryFile() as output:
        image.save(output, "JPEG", quality=_JPEG_QUALITY, optimize=True)
        output.seek(0)
        return output.read()
