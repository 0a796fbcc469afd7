"""The indexed content of a photo library, its queries and its JSON."""
