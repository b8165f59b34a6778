"""Seeker profiles and the snapshots shared with companies."""
