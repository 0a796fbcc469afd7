"""The HTTP routes of a Plex Media Server."""
