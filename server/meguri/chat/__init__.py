"""Threads between one seeker and one company."""
