"""Anonymous usage and error statistics."""
