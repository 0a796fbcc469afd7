"""An HTTP stand-in for plex.tv and Plex Media Server."""
