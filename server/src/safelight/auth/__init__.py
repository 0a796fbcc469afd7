"""Sign-in through Plex, and the sessions that it yields."""
