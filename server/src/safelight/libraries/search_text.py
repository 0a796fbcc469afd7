"""Text matching that ignores case, accents, commas, spacing and Unicode normalization."""

import re
import unicodedata

COMBINING_ACCENTS = re.compile("[\u0300-\u036f]")


def fold_text(text: str) -> str:
    """Return the form in which a query and a title are compared."""
    return " ".join(_split_words(text.casefold()))


def list_spellings(text: str) -> list[str]:
    """Return the forms to send to Plex, which compares code points.

    Titles come from file names, which are decomposed on macOS and composed elsewhere.
    """
    words = " ".join(text.lower().split())
    spellings = [unicodedata.normalize("NFC", words), unicodedata.normalize("NFD", words)]
    return list(dict.fromkeys([*spellings, _remove_accents(words)]))


def get_longest_word(text: str) -> str:
    """Return the longest word of `text`, in lower case and without accents."""
    return max(_split_words(text.lower()), key=len, default=text)


def _split_words(text: str) -> list[str]:
    return _remove_accents(text).replace(",", " ").split()


def _remove_accents(text: str) -> str:
    decomposed_text = unicodedata.normalize("NFD", text)
    return unicodedata.normalize("NFC", COMBINING_ACCENTS.sub("", decomposed_text))
