from concurrent.futures import ThreadPoolExecutor
from io import BytesIO
from typing import IO

from PIL import ExifTags, Image, ImageOps

from core.errors import ApiError, Reason

ACCEPTED_FORMATS = ["JPEG", "PNG", "WEBP"]
MAX_MEGAPIXELS = 50
MAX_SIDE_PX = 1024
JPEG_QUALITY = 85

# One thread, because the allocator keeps the freed pixel buffers of each thread that had some.
_photo_executor = ThreadPoolExecutor(max_workers=1)


def encode_profile_photo(file: IO[bytes]) -> bytes:
    """Return the image in `file` as an upright square JPEG without metadata."""
    return _photo_executor.submit(_encode_jpeg, file).result()


def _encode_jpeg(file: IO[bytes]) -> bytes:
    try:
        square = _decode_square(file)
    except Image.DecompressionBombError as error:
        raise ApiError(
            Reason.INVALID_IMAGE, f"`photo` exceeds {MAX_MEGAPIXELS} megapixels."
        ) from error
    except (IndexError, OSError, SyntaxError, ValueError) as error:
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
        square = ImageOps.fit(_convert_to_rgba(image), (side_px, side_px))
        orientation = image.getexif().get(ExifTags.Base.Orientation, 1)

    # `exif_transpose` re-encodes every other tag and fails on a damaged one, so it is given none.
    square.info.clear()
    square.getexif()[ExifTags.Base.Orientation] = orientation
    return ImageOps.exif_transpose(square)


def _convert_to_rgba(image: Image.Image) -> Image.Image:
    if image.mode == "I;16":
        # `convert` clips 16-bit grayscale values instead of scaling them.
        image = image.point(lambda value: value / 256)
    return image.convert("RGBA")
