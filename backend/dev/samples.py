"""Valid request data for the tests and the benchmark."""

import random
from typing import Any

from waymeter.trips.schemas import TrackPoint

START_EPOCH_MS = 1_767_261_600_000

TRIP_FIELDS: dict[str, Any] = {
    "name": "Morning drive",
    "startedAt": "2026-01-01T10:00:00.000Z",
    "endedAt": "2026-01-01T10:01:00.250Z",
    "distanceM": 600.1234567890123,
    "gapDistanceM": 12.5,
    "maxSpeedMs": 11.5,
    "avgSpeedMs": 10.0,
    "movingAvgMs": 10.25,
    "movingS": 58.5,
    "idleS": 1.5,
    "pausedS": 0.25,
}
WALK_FIELDS: dict[str, Any] = {
    "startedAt": "2026-01-01T12:00:00.000Z",
    "endedAt": "2026-01-01T12:10:00.000Z",
    "steps": 1000,
    "distanceM": 750.0,
    "kcal": 35.0,
    "elapsedS": 600,
    "maxSpeedMs": 1.6,
}
SPEED_LIMIT: dict[str, Any] = {
    "id": "town",
    "label": "Town",
    "minMs": None,
    "maxMs": 50 / 3.6,
    "enabled": True,
    "createdAt": "2026-01-01T09:00:00.000Z",
}
DEVICE_BACKUP: dict[str, Any] = {
    "deviceName": "Van phone",
    "odometerM": 48_213_000.5,
    "settings": {
        "unit": "kmh",
        "decimals": 2,
        "distanceUnits": "auto",
        "layoutId": "gauge",
        "hudMirror": False,
        "textColor": "#F2F7F6",
        "bgColor": "#0A1416",
        "vibrate": True,
        "sound": True,
        "weightKg": 70,
        "stepLengthM": 0.75,
        "topSpeedMs": None,
        "autoStartTrips": False,
    },
    "limits": [SPEED_LIMIT],
}


def generate_track(point_count: int, seed: int = 0) -> list[TrackPoint]:
    """Return a 1 Hz track with every number at full precision, as a phone reports it."""
    generator = random.Random(seed)
    return [
        TrackPoint(
            t=START_EPOCH_MS + index * 1000,
            lat=51.5 + (index + generator.random()) * 1e-4,
            lon=-0.12 + (index + generator.random()) * 1e-4,
            altM=generator.uniform(20, 40),
            speedMs=generator.uniform(10, 15),
            accuracyM=generator.uniform(3, 10),
            headingDeg=generator.uniform(20, 45),
            segmentIndex=0,
        )
        for index in range(point_count)
    ]
