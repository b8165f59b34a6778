"""The signed-in user's settings and account deletion."""
