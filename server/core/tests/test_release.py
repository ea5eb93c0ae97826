import pytest

from core.release import compute_release_id


@pytest.fixture
def server_directory(tmp_path):
    (tmp_path / "bookings/migrations").mkdir(parents=True)
    (tmp_path / "bookings/__init__.py").touch()
    return tmp_path


@pytest.mark.parametrize(
    "path", ["bookings/serializers.py", "bookings/migrations/0002.py", "requirements.txt"]
)
def test_changed_source_changes_the_release_id(server_directory, path):
    previous_id = compute_release_id(server_directory)

    (server_directory / path).write_text("changed")

    assert compute_release_id(server_directory) != previous_id


def test_file_outside_the_packages_keeps_the_release_id(server_directory):
    expected_id = compute_release_id(server_directory)

    (server_directory / ".venv").mkdir()
    (server_directory / ".venv/activate.py").write_text("changed")

    assert compute_release_id(server_directory) == expected_id
