"""The Waymeter backup server."""

__version__ = "1.0.0"
