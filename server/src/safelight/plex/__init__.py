"""The Plex adapter: the only code that knows Plex's URLs and JSON."""
