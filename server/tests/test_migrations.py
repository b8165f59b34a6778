import pytest
from sqlalchemy import NullPool

from meguri.database import Model
from tests.support.database import (
    create_autocommit_engine,
    create_temporary_database,
    session,
)
from tests.support.processes import run_python

# PostgreSQL's own rendering, which also covers what autogenerate cannot compare.
DEFINITIONS = """
    SELECT conrelid::regclass || ' ' || conname || ' ' || pg_get_constraintdef(oid)
    FROM pg_constraint WHERE connamespace = current_schema()::regnamespace
    UNION SELECT replace(indexdef, ' ' || schemaname || '.', ' ')
    FROM pg_indexes WHERE schemaname = current_schema()
    UNION SELECT concat_ws(
      ' ', table_name, column_name, udt_name, character_maximum_length, is_nullable,
      column_default, generation_expression
    )
    FROM information_schema.columns JOIN information_schema.tables
      USING (table_schema, table_name)
    WHERE table_schema = current_schema() AND table_type = 'BASE TABLE'
"""


def list_definitions(connection):
    rows = connection.exec_driver_sql(DEFINITIONS).scalars()
    return {row for row in rows if "alembic_version" not in row}


@pytest.fixture
def model_definitions():
    """The definitions of the tables that the models alone would create."""
    with session.get_bind().connect() as connection:
        connection.execution_options(isolation_level="READ COMMITTED")
        connection.exec_driver_sql(
            "CREATE SCHEMA models; SET LOCAL search_path = models, public"
        )
        Model.metadata.create_all(connection, checkfirst=False)
        return list_definitions(connection)


def test_migrations_match_the_models(model_definitions):
    assert list_definitions(session.connection()) == model_definitions


def test_migrations_downgrade_and_upgrade_again(environment, model_definitions):
    with create_temporary_database() as url:
        engine = create_autocommit_engine(url, poolclass=NullPool)

        def migrate(*arguments):
            command = ["-m", "flask", "--app", "meguri.wsgi", "db", *arguments]
            result = run_python(command, environment | {"DATABASE_URL": url})
            assert result.returncode == 0, result.stderr
            with engine.connect() as connection:
                return list_definitions(connection)

        migrate("upgrade")
        assert migrate("downgrade", "base") == set()
        assert migrate("upgrade") == model_definitions
