"""The Plex servers of an account and their photo libraries."""
