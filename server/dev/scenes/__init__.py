"""Procedural pictures and clips for the demo libraries."""
