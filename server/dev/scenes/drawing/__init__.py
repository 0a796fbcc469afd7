"""Drawing primitives that the scenes share."""
