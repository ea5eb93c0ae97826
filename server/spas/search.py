import re

from anyascii import anyascii


def normalize_search_text(text: str) -> str:
    """Reduce `text` to lower-case ASCII words: `L'Été, Zürich` becomes `lete zurich`."""
    ascii_text = anyascii(text).lower().replace("'", "")
    return " ".join(re.findall(r"[a-z0-9]+", ascii_text))
