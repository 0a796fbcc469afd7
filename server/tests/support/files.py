from dataclasses import replace
from datetime import datetime


def create_file_builder(template):
    """Return a function that copies the photo or clip `template` under another title."""

    def build_file(title, taken_at=None, **fields):
        taken_at = datetime.fromisoformat(taken_at) if taken_at else None
        fields.setdefault("file_name", title + template.extension)
        return replace(template, title=title, taken_at=taken_at, **fields)

    return build_file
