"""Read-only HTTP API over the photo libraries of Plex servers."""
