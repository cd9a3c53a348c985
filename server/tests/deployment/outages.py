from collections.abc import Iterator
from contextlib import contextmanager

import psycopg
from psycopg import sql
from psycopg.conninfo import conninfo_to_dict


@contextmanager
def refuse_database_connections(database_url: str) -> Iterator[None]:
    """Close and refuse every connection to one database, as a stopped server does for all of them."""
    name = str(conninfo_to_dict(database_url)["dbname"])
    statement = sql.SQL("ALTER DATABASE {} ALLOW_CONNECTIONS {}")
    with psycopg.connect(database_url, dbname="postgres", autocommit=True) as connection:
        connection.execute(statement.format(sql.Identifier(name), False))
        try:
            connection.execute(
                "SELECT pg_terminate_backend(pid) FROM pg_stat_activity WHERE datname = %s", [name]
            )
            yield
        finally:
            connection.execute(statement.format(sql.Identifier(name), True))
