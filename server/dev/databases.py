"""Creates, selects and drops databases on the PostgreSQL server of `DATABASE_URL`."""

import os
from collections.abc import Iterator
from contextlib import contextmanager
from urllib.parse import urlsplit

import psycopg
from django.conf import settings
from django.db import connection
from psycopg import sql


def get_database_url(name: str) -> str:
    url = urlsplit(os.environ["DATABASE_URL"])
    return f"{url.scheme}://{url.netloc}/{name}?{url.query}"


def has_database(name: str) -> bool:
    with psycopg.connect(get_database_url("postgres")) as server:
        return bool(server.execute("SELECT FROM pg_database WHERE datname = %s", [name]).rowcount)


def create_database(name: str, *, template_name: str = "template1") -> None:
    _execute_statement("CREATE DATABASE {} TEMPLATE {}", name, template_name)


def drop_database(name: str) -> None:
    _execute_statement("DROP DATABASE IF EXISTS {} WITH (FORCE)", name)


@contextmanager
def create_temporary_database(suffix: str, *, template_name: str = "template1") -> Iterator[str]:
    name = f"{settings.DATABASE_NAME}_{suffix}_{os.getpid()}"
    create_database(name, template_name=template_name)
    try:
        yield name
    finally:
        drop_database(name)


@contextmanager
def use_database(name: str) -> Iterator[None]:
    """Point this process's ORM at another database."""
    _switch_database(name)
    try:
        yield
    finally:
        _switch_database(settings.DATABASE_NAME)


def _switch_database(name: str) -> None:
    connection.close()
    connection.close_pool()  # type: ignore[attr-defined]
    connection.settings_dict["NAME"] = name


def _execute_statement(template: str, *names: str) -> None:
    with psycopg.connect(get_database_url("postgres"), autocommit=True) as server:
        server.execute(sql.SQL(template).format(*map(sql.Identifier, names)))
