"""The Meguri server."""
