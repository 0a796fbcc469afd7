"""The painters of the scenes, grouped by subject."""
