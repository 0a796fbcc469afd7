"""Images, original files and video playback."""
