import gzip
from typing import BinaryIO

from fastapi.exceptions import RequestValidationError
from pydantic import TypeAdapter, ValidationError

from waymeter.trips.schemas import Track

# Higher levels multiply the upload time, for a slightly smaller file.
GZIP_LEVEL = 1

track_adapter: TypeAdapter[Track] = TypeAdapter(Track)


def encode_track(track_file: BinaryIO, expected_point_count: int) -> bytes:
    """Validate an uploaded track and return its validated fields as gzipped JSON. CPU-bound."""
    try:
        points = track_adapter.validate_json(track_file.read())
    except ValidationError as error:
        details = error.errors(include_input=False)
        raise RequestValidationError(
            [{**detail, "loc": ("body", "track", *detail["loc"])} for detail in details]
        ) from None
    if len(points) != expected_point_count:
        message = f"pointCount is {expected_point_count}, but track has {len(points)} points"
        raise RequestValidationError(
            [{"loc": ("body", "pointCount"), "type": "point_count_mismatch", "msg": message}]
        )
    return gzip.compress(track_adapter.dump_json(points), GZIP_LEVEL)
