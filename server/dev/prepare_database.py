"""Check PostgreSQL and Redis, then create, migrate and seed the database."""

import argparse
from contextlib import closing

import psycopg2
from flask_migrate import upgrade
from psycopg2 import sql
from psycopg2.extensions import connection, make_dsn
from redis import Redis, RedisError
from sqlalchemy import make_url

from dev.app import create_dev_app
from dev.recorder import create_mail_recorder, create_push_recorder
from dev.seed.run import seed_database
from dev.settings import DevSettings

CONNECT_TIMEOUT_SECONDS = 5


def connect_to_postgresql(database_url: str) -> connection:
    """Connect to the `postgres` database of the server in `database_url`."""
    dsn = make_dsn(database_url, dbname="postgres")
    try:
        server = psycopg2.connect(dsn, connect_timeout=CONNECT_TIMEOUT_SECONDS)
    except psycopg2.OperationalError as error:
        reason = str(error).splitlines()[0]
        raise SystemExit(
            f"PostgreSQL is unreachable ({reason}). Start it, or set DATABASE_URL."
        ) from None
    server.autocommit = True
    return server


def check_redis(redis_url: str) -> None:
    client = Redis.from_url(
        redis_url,
        socket_connect_timeout=CONNECT_TIMEOUT_SECONDS,
        socket_timeout=CONNECT_TIMEOUT_SECONDS,
    )
    try:
        client.ping()
    except RedisError as error:
        raise SystemExit(
            f"Redis is unreachable ({error}). Start it, or set REDIS_URL."
        ) from None


def drop_database(server: connection, database_name: str) -> None:
    statement = sql.SQL("DROP DATABASE IF EXISTS {} WITH (FORCE)")
    server.cursor().execute(statement.format(sql.Identifier(database_name)))


def create_database_if_absent(server: connection, database_name: str) -> None:
    cursor = server.cursor()
    cursor.execute("SELECT 1 FROM pg_database WHERE datname = %s", [database_name])
    if not cursor.fetchone():
        statement = sql.SQL("CREATE DATABASE {} ENCODING 'UTF8' TEMPLATE template0")
        cursor.execute(statement.format(sql.Identifier(database_name)))


def main() -> None:
    parser = argparse.ArgumentParser(description=__doc__)
    parser.add_argument(
        "--empty", action="store_true", help="recreate a test database, unseeded"
    )
    arguments = parser.parse_args()
    settings = DevSettings()
    database_name = make_url(settings.database_url).database
    if not database_name:
        raise SystemExit("DATABASE_URL names no database. Append /meguri_dev to it.")
    if arguments.empty and "test" not in database_name:
        raise SystemExit(
            f'--empty refuses to drop "{database_name}": its name must contain "test".'
        )

    with closing(connect_to_postgresql(settings.database_url)) as server:
        check_redis(settings.redis_url)
        if arguments.empty:
            drop_database(server, database_name)
            create_mail_recorder(settings).delete_records()
            create_push_recorder(settings).delete_records()
        create_database_if_absent(server, database_name)

    with create_dev_app(settings).app_context():
        upgrade()
        if not arguments.empty:
            seed_database()
    print(f'Database "{database_name}" is ready.')


if __name__ == "__main__":
    main()
