"""A company's view of the seekers who shared a profile with it."""
