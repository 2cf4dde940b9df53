from io import BytesIO

from PIL import Image

from tests.harness import read_json


def encode_image(image=None, image_format="JPEG", **save_options):
    output = BytesIO()
    (image or Image.new("RGB", (32, 24), "teal")).save(output, image_format, **save_options)
    return output.getvalue()


def post_photo(user, content):
    return user.post("/photos", files={"file": ("photo.jpg", content, "image/jpeg")})


def upload_photo(user, content=None):
    """Return the URL of a new, unattached photo."""
    return read_json(post_photo(user, content or encode_image()))["url"]
