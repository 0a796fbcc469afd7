"""The demo libraries, with generated pictures and clips."""

from dev.demo.libraries import DemoLibraries, Picture, build_demo_libraries, build_picture_pool

__all__ = ["DemoLibraries", "Picture", "build_demo_libraries", "build_picture_pool"]
