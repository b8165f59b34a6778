"""Companies, positions, exhibits, logos and bookmarks."""
