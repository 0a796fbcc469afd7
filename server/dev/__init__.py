"""Development tooling: the dev entry, the fake Plex and its demo content. Never shipped."""
