from io import BytesIO

import pytest
from PIL import ExifTags, Image, ImageCms

from civar.photos.errors import PhotoDamagedError, PhotoFormatError, PhotoResolutionError
from civar.photos.processing import convert_photo
from tests.builders.photos import encode_image

RED = (255, 0, 0)
WHITE = (255, 255, 255)


def convert_to_image(content):
    return Image.open(BytesIO(convert_photo(BytesIO(content)).full))


def approximate_color(color):
    return pytest.approx(color, abs=6)


@pytest.mark.parametrize(
    ("orientation", "camera_transposition"),
    [
        (2, Image.Transpose.FLIP_LEFT_RIGHT),
        (3, Image.Transpose.ROTATE_180),
        (4, Image.Transpose.FLIP_TOP_BOTTOM),
        (5, Image.Transpose.TRANSPOSE),
        (6, Image.Transpose.ROTATE_90),
        (7, Image.Transpose.TRANSVERSE),
        (8, Image.Transpose.ROTATE_270),
    ],
)
def test_exif_orientation_is_applied(orientation, camera_transposition):
    upright = Image.new("RGB", (32, 64), WHITE)
    upright.paste(RED, (0, 0, 16, 16))
    exif = Image.Exif()
    exif[ExifTags.Base.Orientation] = orientation

    result = convert_to_image(encode_image(upright.transpose(camera_transposition), exif=exif))

    assert result.size == (32, 64)
    assert result.getpixel((4, 4)) == approximate_color(RED)


def test_metadata_is_removed():
    exif = Image.Exif()
    exif.get_ifd(ExifTags.IFD.GPSInfo)[ExifTags.GPS.GPSLatitude] = (40, 59, 24)

    result = convert_to_image(encode_image(exif=exif, comment=b"home", xmp=b"<home/>"))

    assert [marker for marker, _content in result.applist] == ["APP0"]


@pytest.mark.parametrize(
    ("image", "image_format", "expected_color"),
    [
        (Image.new("CMYK", (8, 8), (0, 255, 255, 0)), "JPEG", RED),
        (Image.new("RGB", (8, 8), RED).quantize(), "PNG", RED),
        (Image.new("RGBA", (8, 8), (0, 0, 0, 0)), "PNG", WHITE),
        (Image.new("LA", (8, 8), (0, 0)), "PNG", WHITE),
        (Image.new("I;16", (8, 8), 0x8000), "PNG", (128, 128, 128)),
    ],
    ids=["CMYK", "palette", "transparent", "transparent gray", "16-bit gray"],
)
def test_color_mode_is_converted_to_rgb(image, image_format, expected_color):
    result = convert_to_image(encode_image(image, image_format))

    assert result.getpixel((4, 4)) == approximate_color(expected_color)


@pytest.mark.parametrize(
    "save_options",
    [
        {"progressive": True},
        {"image_format": "MPO", "save_all": True, "append_images": [Image.new("RGB", (8, 8))]},
        {"icc_profile": ImageCms.ImageCmsProfile(ImageCms.createProfile("sRGB")).tobytes()},
        {"icc_profile": b"not a profile"},
    ],
    ids=["progressive", "multi-picture", "color profile", "corrupt color profile"],
)
def test_jpeg_variant_keeps_its_color(save_options):
    result = convert_to_image(encode_image(Image.new("RGB", (8, 8), RED), **save_options))

    assert result.getpixel((4, 4)) == approximate_color(RED)


def test_image_over_50_megapixels_is_refused():
    with pytest.raises(PhotoResolutionError):
        convert_to_image(encode_image(Image.new("1", (10_000, 5_001)), "PNG"))


@pytest.mark.parametrize(
    "content", [b"", b"plain text", encode_image(image_format="GIF")], ids=["empty", "text", "GIF"]
)
def test_other_file_format_is_refused(content):
    with pytest.raises(PhotoFormatError):
        convert_to_image(content)


@pytest.mark.parametrize("image_format", ["JPEG", "PNG"])
def test_truncated_file_is_refused(image_format):
    content = encode_image(Image.effect_noise((200, 200), 50), image_format)

    with pytest.raises(PhotoDamagedError):
        convert_to_image(content[: len(content) // 2])


def test_malformed_exif_tag_does_not_prevent_rotation():
    exif = Image.Exif()
    exif[ExifTags.Base.Orientation] = 6
    exif[ExifTags.Base.Make] = "camera"
    make_tag, x_resolution_tag = b"\x01\x0f\x00\x02", b"\x01\x1a\x00\x02"
    content = encode_image(Image.new("RGB", (64, 32)), exif=exif)

    assert convert_to_image(content.replace(make_tag, x_resolution_tag)).size == (32, 64)


def test_file_is_converted_from_its_start_at_any_position():
    file = BytesIO()
    file.write(encode_image(Image.new("RGB", (32, 24))))

    photo = convert_photo(file)

    assert (photo.width, photo.height) == (32, 24)
