"""Fairs and their seminars."""
