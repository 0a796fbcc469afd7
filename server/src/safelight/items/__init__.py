"""Photos, clips and folders, addressed by rating key."""
