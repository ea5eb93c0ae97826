import hashlib
from pathlib import Path

from django.conf import settings


def compute_release_id(server_directory: Path) -> str:
    """Return a hash of the server's modules, migrations and dependency versions."""
    package_directories = [path.parent for path in server_directory.glob("*/__init__.py")]
    paths = [path for directory in package_directories for path in directory.rglob("*.py")]
    digest = hashlib.sha256()
    for path in sorted([*paths, *server_directory.glob("requirements.txt")]):
        digest.update(path.read_bytes())
    return digest.hexdigest()


RELEASE_ID = compute_release_id(settings.BASE_DIR)
