"""Company logo uploads."""

from functools import partial
from os import SEEK_END
from pathlib import Path
from typing import IO
from uuid import UUID, uuid4

from PIL import Image, ImageOps

from meguri.companies.models import Company
from meguri.database import db
from meguri.errors import ApiError, ErrorCode
from meguri.settings import get_settings
from meguri.transaction import run_after_commit

MAX_LOGO_BYTES = 10 * 1024 * 1024
MAX_LOGO_PIXELS = 50_000_000
STORED_LOGO_SIZE = (384, 384)
ACCEPTED_FORMATS = ("JPEG", "PNG", "WEBP", "GIF")
LOGO_URL_PREFIX = "/logos/"


def get_logo_directory() -> Path:
    return get_settings().upload_directory.resolve() / "logos"


def build_size_error() -> ApiError:
    return ApiError(
        ErrorCode.IMAGE_TOO_LARGE,
        f"The logo exceeds {MAX_LOGO_BYTES} bytes or {MAX_LOGO_PIXELS} pixels.",
    )


def convert_to_rgba(image: Image.Image) -> Image.Image:
    # Pillow clips 16-bit grey instead of scaling it, which would leave a white logo.
    if image.mode == "I;16":
        image = image.point(lambda level: level / 256)
    return image.convert("RGBA")


def decode_logo(stream: IO[bytes]) -> Image.Image:
    """Return the image upright, resized, as RGBA and without metadata."""
    try:
        image = Image.open(stream, formats=ACCEPTED_FORMATS)
        if image.width * image.height > MAX_LOGO_PIXELS:
            raise build_size_error()
        image.draft("RGB", STORED_LOGO_SIZE)
        logo = convert_to_rgba(ImageOps.exif_transpose(image))
    except Image.DecompressionBombError as error:
        raise build_size_error() from error
    except (OSError, ValueError, SyntaxError) as error:
        raise ApiError(
            ErrorCode.INVALID_IMAGE, f"The logo is none of {ACCEPTED_FORMATS}."
        ) from error
    logo.thumbnail(STORED_LOGO_SIZE)
    logo.info.clear()
    return logo


def replace_logo(company_id: UUID, stream: IO[bytes]) -> Company:
    if stream.seek(0, SEEK_END) > MAX_LOGO_BYTES:
        raise build_size_error()
    logo = decode_logo(stream)
    # A new name per upload lets clients cache each URL forever.
    path = get_logo_directory() / f"{uuid4()}.png"
    path.parent.mkdir(parents=True, exist_ok=True)
    logo.save(path)

    company = db.session.get_one(Company, company_id)
    if company.logo_url and company.logo_url.startswith(LOGO_URL_PREFIX):
        previous_path = path.with_name(Path(company.logo_url).name)
        run_after_commit(partial(previous_path.unlink, missing_ok=True))
    company.logo_url = LOGO_URL_PREFIX + path.name
    return company
