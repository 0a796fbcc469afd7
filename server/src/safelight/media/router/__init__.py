"""The media routes."""
