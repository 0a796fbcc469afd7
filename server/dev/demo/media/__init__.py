"""The files that the demo libraries share. A change in this package invalidates their cache."""
