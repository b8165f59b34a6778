"""Sample data. Every company and person in it is invented."""
