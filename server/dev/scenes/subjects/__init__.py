"""One module per subject. Each `paint_*` function fills a whole `Canvas`."""
