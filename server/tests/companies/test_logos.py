from io import BytesIO

import pytest
from PIL import ExifTags, Image

from tests.support.api import assert_error, get_body, get_json, upload_logo

MEGABYTE = 1024 * 1024
RED = (255, 0, 0, 255)


def encode_image(image, image_format="PNG", **options):
    stream = BytesIO()
    image.save(stream, image_format, **options)
    return stream.getvalue()


SMALL_PNG = encode_image(Image.new("RGB", (8, 8)))


def store_logo(company_staff, content):
    logo_url = get_body(upload_logo(company_staff, content))["logoUrl"]
    return Image.open(BytesIO(company_staff.get(logo_url, buffered=True).data))


@pytest.fixture
def phone_jpeg():
    """Stored in landscape with its left half red; upright, the top half is red."""
    image = Image.new("RGB", (1600, 800), "blue")
    image.paste("red", (0, 0, 800, 800))
    exif = Image.Exif()
    exif[ExifTags.Base.Orientation] = 6
    exif[ExifTags.Base.Make] = "phone"
    return encode_image(image, "JPEG", exif=exif, comment="private")


def test_phone_jpeg_is_stored_upright_and_resized(company_staff, phone_jpeg):
    logo = store_logo(company_staff, phone_jpeg)
    assert logo.size == (192, 384)
    assert logo.getpixel((96, 10)) == pytest.approx(RED, abs=8)


def test_metadata_is_stripped(company_staff, phone_jpeg):
    logo = store_logo(company_staff, phone_jpeg)
    assert (logo.info, dict(logo.getexif())) == ({}, {})


@pytest.mark.parametrize(
    ("mode", "color", "image_format", "expected_color"),
    [
        ("CMYK", (0, 255, 255, 0), "JPEG", RED),
        ("RGB", "red", "WEBP", RED),
        ("RGBA", (0, 0, 0, 0), "PNG", (0, 0, 0, 0)),
        ("I;16", 0x8000, "PNG", (128, 128, 128, 255)),
    ],
)
def test_color_survives(company_staff, mode, color, image_format, expected_color):
    content = encode_image(Image.new(mode, (32, 32), color), image_format)
    logo = store_logo(company_staff, content)
    assert logo.getpixel((16, 16)) == pytest.approx(expected_color, abs=8)


@pytest.mark.parametrize(
    "content", [b"plain text", b"", SMALL_PNG[:45]], ids=["text", "empty", "truncated"]
)
def test_file_that_is_no_image_is_refused(company_staff, content):
    assert_error(upload_logo(company_staff, content), "invalid_image", 422)


def test_logo_over_50_megapixels_is_refused(company_staff):
    content = encode_image(Image.new("1", (10_000, 5001)))
    assert_error(upload_logo(company_staff, content), "image_too_large", 413)


@pytest.mark.parametrize("byte_count", [10 * MEGABYTE + 1, 12 * MEGABYTE])
def test_logo_over_10_megabytes_is_refused(company_staff, byte_count):
    response = upload_logo(company_staff, SMALL_PNG.ljust(byte_count, b"\0"))
    assert_error(response, "image_too_large", 413)


def test_logo_of_10_megabytes_is_accepted(company_staff):
    response = upload_logo(company_staff, SMALL_PNG.ljust(10 * MEGABYTE, b"\0"))
    assert response.status_code == 200


def test_logo_is_served_as_immutable(client, company_staff):
    logo_url = upload_logo(company_staff, SMALL_PNG).json["logoUrl"]
    assert client.get(logo_url, buffered=True).cache_control.immutable


def test_new_logo_deletes_the_previous_file(client, company_staff):
    previous_url = upload_logo(company_staff, SMALL_PNG).json["logoUrl"]
    upload_logo(company_staff, SMALL_PNG)
    assert_error(client.get(previous_url), "not_found", 404)


def test_new_logo_shows_in_the_exhibitor_list(seeker, company_staff, fair, exhibit):
    get_json(seeker, f"/fairs/{fair.id}/exhibits")
    logo_url = upload_logo(company_staff, SMALL_PNG).json["logoUrl"]
    [listed] = get_json(seeker, f"/fairs/{fair.id}/exhibits")["exhibits"]
    assert listed["company"]["logoUrl"] == logo_url
