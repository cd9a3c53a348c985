from importlib import import_module
from uuid import uuid4

import psycopg
import pytest
from django.db import connection

migration = import_module("kitproof.core.migrations.0003_text_keys")


def connect_to_database(name):
    return psycopg.connect(**connection.get_connection_params() | {"dbname": name}, autocommit=True)


@pytest.fixture
def sql_ascii_database():
    """`initdb` chooses SQL_ASCII if no locale is set. It supports neither ICU nor `normalize`."""
    name = f"test_sql_ascii_{uuid4().hex}"
    with connect_to_database("postgres") as maintenance_database:
        maintenance_database.execute(
            f"CREATE DATABASE {name} ENCODING SQL_ASCII LOCALE 'C' TEMPLATE template0"
        )
        with connect_to_database(name) as database:
            yield database
        maintenance_database.execute(f"DROP DATABASE {name}")


def test_search_function_needs_neither_icu_nor_utf8(sql_ascii_database):
    sql_ascii_database.execute(migration.CREATE_SEARCH_TEXT_FUNCTION, migration.LETTER_PARAMETERS)

    [search_text] = sql_ascii_database.execute("SELECT build_search_text('Kärcher PT-008')").fetchone()

    assert search_text == "kärcher pt008"
