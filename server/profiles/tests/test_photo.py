from io import BytesIO
from unittest.mock import patch

import pytest
from django.core.files.storage import FileSystemStorage
from PIL import ExifTags, Image

from core.tests.helpers import get_refusal
from profiles.tests.requests import encode_image, upload_photo

RED, BLUE, WHITE = (255, 0, 0), (0, 0, 255), (255, 255, 255)
JPEG_TOLERANCE = 5
TEN_MEGABYTES = 10 * 1024 * 1024
GRADIENT = Image.linear_gradient("L")
JPEG = encode_image(GRADIENT)
# One orientation tag whose values lie beyond the end of the block.
UNREADABLE_ORIENTATION_EXIF = b"Exif\0\0MM" + bytes.fromhex(
    "002a 00000008 0001 0112 0003 00000100 00060000 00000000"
)


@pytest.fixture(scope="module")
def camera_jpeg():
    """A JPEG with GPS tags whose left half is red. Orientation 6 makes that half the top."""
    image = Image.new("RGB", (4000, 3000), BLUE)
    image.paste(RED, (0, 0, 2000, 3000))
    exif = Image.Exif()
    exif[ExifTags.Base.Orientation] = 6
    exif[ExifTags.Base.GPSInfo] = {ExifTags.GPS.GPSLatitude: (41.0, 52.0, 41.0)}
    return encode_image(image, exif=exif, comment="At home")


def upload_and_open_photo(client, content):
    photo_url = upload_photo(client, content).json()["photoUrl"]
    return Image.open(BytesIO(client.get(photo_url).content))


def count_stored_photos(settings):
    return len(list(settings.MEDIA_ROOT.rglob("*.jpg")))


def test_large_photo_becomes_a_1024_pixel_square(therapist_client, camera_jpeg):
    assert upload_and_open_photo(therapist_client, camera_jpeg).size == (1024, 1024)


def test_photo_is_turned_upright(therapist_client, camera_jpeg):
    photo = upload_and_open_photo(therapist_client, camera_jpeg)

    top_corners = [photo.getpixel((0, 0)), photo.getpixel((1023, 0))]
    assert top_corners == [pytest.approx(RED, abs=JPEG_TOLERANCE)] * 2


def test_metadata_is_removed(therapist_client, camera_jpeg):
    photo = upload_and_open_photo(therapist_client, camera_jpeg)

    assert photo.info.keys().isdisjoint({"exif", "comment"})


def test_small_photo_is_not_enlarged(therapist_client):
    content = encode_image(Image.new("RGB", (300, 200)))

    assert upload_and_open_photo(therapist_client, content).size == (200, 200)


@pytest.mark.parametrize(
    ("mode", "image_format"), [("CMYK", "JPEG"), ("P", "PNG"), ("RGB", "WEBP")]
)
def test_accepted_format_becomes_a_jpeg(therapist_client, mode, image_format):
    content = encode_image(Image.new(mode, (8, 8)), image_format)

    assert upload_and_open_photo(therapist_client, content).format == "JPEG"


def test_16_bit_gray_keeps_its_brightness(therapist_client):
    content = encode_image(Image.new("I;16", (8, 8), 0x8000), "PNG")

    assert upload_and_open_photo(therapist_client, content).getpixel((0, 0)) == (128, 128, 128)


def test_photo_with_a_damaged_exif_tag_is_accepted(therapist_client):
    exif = Image.Exif()
    exif.update({ExifTags.Base.Orientation: 6, ExifTags.Base.Make: "Camera"})
    # Gives the text of `Make` to `XResolution`, which must be a number.
    damaged_exif = exif.tobytes().replace(
        ExifTags.Base.Make.to_bytes(2), ExifTags.Base.XResolution.to_bytes(2)
    )

    response = upload_photo(therapist_client, encode_image(GRADIENT, exif=damaged_exif))

    assert response.status_code == 200


def test_transparency_becomes_white(therapist_client):
    content = encode_image(Image.new("RGBA", (8, 8), (0, 0, 0, 0)), "PNG")

    assert upload_and_open_photo(therapist_client, content).getpixel((0, 0)) == WHITE


@pytest.mark.parametrize(
    "content",
    [
        pytest.param(b"", id="empty"),
        pytest.param(b"<svg></svg>", id="text"),
        pytest.param(JPEG[:20] + bytes(500), id="corrupt"),
        pytest.param(JPEG[:-200], id="truncated JPEG"),
        pytest.param(encode_image(GRADIENT, "PNG")[:100], id="truncated PNG"),
        pytest.param(encode_image(GRADIENT, "WEBP")[:100], id="truncated WebP"),
        pytest.param(encode_image(GRADIENT, exif=UNREADABLE_ORIENTATION_EXIF), id="orientation"),
        pytest.param(encode_image(GRADIENT, "TIFF"), id="other format"),
    ],
)
@pytest.mark.filterwarnings("ignore::UserWarning:PIL")
def test_unreadable_image_is_refused(therapist_client, content):
    assert get_refusal(upload_photo(therapist_client, content)) == (400, "invalid_image")


@pytest.mark.parametrize(
    ("byte_count", "expected_status_code"),
    [(TEN_MEGABYTES, 200), (TEN_MEGABYTES + 1, 413), (2 * TEN_MEGABYTES, 413)],
)
def test_photo_has_at_most_10_megabytes(therapist_client, byte_count, expected_status_code):
    response = upload_photo(therapist_client, JPEG.ljust(byte_count, b"\0"))

    assert response.status_code == expected_status_code


def test_refusal_of_too_many_pixels_names_the_limit(therapist_client):
    content = encode_image(Image.new("1", (10_000, 5001)), "PNG")

    assert "50 megapixels" in upload_photo(therapist_client, content).json()["detail"]


def test_request_without_a_file_is_refused(therapist_client):
    assert get_refusal(therapist_client.put("/therapists/me/photo")) == (400, "invalid_input")


def test_refused_upload_keeps_the_previous_photo(therapist_client):
    photo_url = upload_photo(therapist_client, JPEG).json()["photoUrl"]

    upload_photo(therapist_client, b"")

    assert therapist_client.get(photo_url).status_code == 200


def test_storage_failure_keeps_the_previous_photo(therapist_client):
    photo_url = upload_photo(therapist_client, JPEG).json()["photoUrl"]

    with (
        patch.object(FileSystemStorage, "save", side_effect=PermissionError),
        pytest.raises(PermissionError),
    ):
        upload_photo(therapist_client, JPEG)

    assert therapist_client.get(photo_url).status_code == 200


def test_replacement_has_a_new_url(therapist_client):
    previous_url = upload_photo(therapist_client, JPEG).json()["photoUrl"]

    assert upload_photo(therapist_client, JPEG).json()["photoUrl"] != previous_url


def test_replacement_deletes_the_previous_file(therapist_client, settings):
    upload_photo(therapist_client, JPEG)

    upload_photo(therapist_client, JPEG)

    assert count_stored_photos(settings) == 1


def test_removal_deletes_the_file(therapist_client, settings):
    upload_photo(therapist_client, JPEG)

    therapist_client.delete("/therapists/me/photo")

    assert count_stored_photos(settings) == 0


def test_removal_clears_the_url(therapist_client):
    upload_photo(therapist_client, JPEG)

    assert therapist_client.delete("/therapists/me/photo").json()["photoUrl"] is None
