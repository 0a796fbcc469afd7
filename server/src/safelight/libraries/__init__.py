"""Pages, date counts and search within one photo library."""
