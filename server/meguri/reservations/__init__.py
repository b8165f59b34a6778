"""Reservations, which the app presents as tickets."""
