from io import BytesIO
from typing import IO

from PIL import Image, ImageOps

from core.errors import ApiError, Reason

ACCEPTED_FORMATS = ["JPEG", "PNG", "WEBP"]
MAX_MEGAPIXELS = 50
MAX_SIDE_PX = 1024
JPEG_QUALITY = 85


def encode_profile_photo(file: IO[bytes]) -> bytes:
    """Return the image in `file` as an upright square JPEG without metadata."""
    try:
        square = _decode_square(file)
    except Image.DecompressionBombError as error:
        raise ApiError(
            Reason.INVALID_IMAGE, f"`photo` exceeds {MAX_MEGAPIXELS} megapixels."
        ) from error
    except (OSError, SyntaxError, ValueError) as error:
        raise ApiError(
            Reason.INVALID_IMAGE, "`photo` is not a readable JPEG, PNG or WebP image."
        ) from error

    # A new image carries none of the original's metadata, and shows white behind transparency.
    photo = Image.new("RGB", square.size, "white")
    photo.paste(square, mask=square)
    output = BytesIO()
    photo.save(output, "JPEG", quality=JPEG_QUALITY)
    return output.getvalue()


def _decode_square(file: IO[bytes]) -> Image.Image:
    with Image.open(file, formats=ACCEPTED_FORMATS) as image:
        if image.width * image.height > MAX_MEGAPIXELS * 1_000_000:
            raise Image.DecompressionBombError
        # Lets the JPEG decoder skip the resolution that the result does not need.
        image.draft("RGB", (MAX_SIDE_PX, MAX_SIDE_PX))
        side_px = min(*image.size, MAX_SIDE_PX)
        return ImageOps.fit(ImageOps.exif_transpose(image).convert("RGBA"), (side_px, side_px))
