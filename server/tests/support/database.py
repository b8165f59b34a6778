"""Temporary databases, and direct SQL access for tests."""

import os
from contextlib import contextmanager
from uuid import uuid4

from sqlalchemy import NullPool, create_engine, make_url, text
from sqlalchemy.orm import scoped_session, sessionmaker

from meguri.database import Model

SERVER_URL = os.environ.get("DATABASE_URL", "postgresql://localhost/postgres")
REDIS_URL = os.environ.get("REDIS_URL", "redis://localhost:6379/0")

session = scoped_session(sessionmaker(expire_on_commit=False))


def create_autocommit_engine(url, **options):
    driver_url = make_url(url).set(drivername="postgresql+psycopg2")
    return create_engine(
        driver_url, isolation_level="AUTOCOMMIT", client_encoding="utf8", **options
    )


@contextmanager
def create_temporary_database():
    """Yield the URL of a new, empty database on the configured server."""
    name = f"meguri_test_{uuid4().hex}"
    server_url = make_url(SERVER_URL)
    engine = create_autocommit_engine(
        server_url.set(database="postgres"), poolclass=NullPool
    )
    with engine.connect() as connection:
        connection.exec_driver_sql(
            f"CREATE DATABASE {name} ENCODING 'UTF8' TEMPLATE template0"
        )
        # Far from Japan, so that a rule that relies on the database's zone fails.
        connection.exec_driver_sql(
            f"ALTER DATABASE {name} SET timezone = 'America/Los_Angeles';"
            f"ALTER DATABASE {name} SET synchronous_commit = off"
        )
    try:
        yield server_url.set(database=name).render_as_string(hide_password=False)
    finally:
        with engine.connect() as connection:
            connection.exec_driver_sql(f"DROP DATABASE {name} WITH (FORCE)")


def execute_sql(statement, **parameters):
    return session.execute(text(statement), parameters)


def select_values(statement, **parameters):
    return execute_sql(statement, **parameters).scalars().all()


def count_rows(table_name):
    return execute_sql(f"SELECT count(*) FROM {table_name}").scalar_one()


def update_row(row, **values):
    """Change a row by SQL, behind the application's back."""
    assignments = ", ".join(f"{name} = :{name}" for name in values)
    execute_sql(
        f"UPDATE {row.__tablename__} SET {assignments} WHERE id = :id",
        id=row.id,
        **values,
    )


def delete_all_rows():
    session.remove()
    execute_sql(
        ";".join(
            f"DELETE FROM {table.name}"
            for table in reversed(Model.metadata.sorted_tables)
            if table.name != "catalog_version"
        )
    )
