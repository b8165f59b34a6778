"""Check-in, exit, gift card handover and the desk's reports."""
