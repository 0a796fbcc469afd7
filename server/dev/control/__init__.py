"""The HTTP API through which end-to-end tests and benchmarks control the fake Plex."""
