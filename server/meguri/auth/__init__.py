"""Users, sign-in codes, sessions and socket authentication."""
