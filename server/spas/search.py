import re

from anyascii import anyascii


def normalize_search_text(text: str) -> str:
    """Reduce `text` to lower-case ASCII words: `L'Été, Zürich` becomes `lete zurich`."""
    ascii_text = anyascii(text).lower().replace("'", "")
    return " ".join(re.findall(r"[a-z0-9]+", ascii_text))


def split_query(query: str) -> list[str]:
    """Return the words to match. A joining "and" is not one, because a name can spell it "&"."""
    words = normalize_search_text(query).split()
    return words[:1] + [word for word in words[1:] if word != "and"]
