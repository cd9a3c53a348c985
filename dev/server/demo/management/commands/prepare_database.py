from typing import Any

import psycopg
import redis
from django.conf import settings
from django.core.management import BaseCommand, CommandError, CommandParser, call_command
from django.db import connection
from psycopg import sql

from demo.seed import seed_demo_organisation, write_camera_samples


def connect_to_maintenance_database() -> psycopg.Connection:
    parameters: dict[str, Any] = connection.get_connection_params() | {
        "dbname": "postgres",
        "connect_timeout": 5,
    }
    try:
        return psycopg.connect(**parameters, autocommit=True)
    except psycopg.OperationalError as error:
        raise CommandError(
            f"PostgreSQL is unreachable at DATABASE_URL: {str(error).splitlines()[0]}"
        ) from error


def create_database(*, should_reset: bool) -> None:
    name = connection.settings_dict["NAME"]
    with connect_to_maintenance_database() as maintenance_connection:
        if should_reset:
            maintenance_connection.execute(
                sql.SQL("DROP DATABASE IF EXISTS {} (FORCE)").format(sql.Identifier(name))
            )
        if not maintenance_connection.execute(
            "SELECT 1 FROM pg_database WHERE datname = %s", [name]
        ).fetchone():
            maintenance_connection.execute(
                sql.SQL("CREATE DATABASE {} ENCODING UTF8 TEMPLATE template0").format(sql.Identifier(name))
            )


def check_redis() -> None:
    try:
        redis.Redis.from_url(settings.REDIS_URL, socket_connect_timeout=5).ping()
    except redis.RedisError as error:
        raise CommandError(f"Redis is unreachable at REDIS_URL: {error}") from error


class Command(BaseCommand):
    help = "Create and migrate the database that DATABASE_URL names."
    requires_system_checks = []

    def add_arguments(self, parser: CommandParser) -> None:
        parser.add_argument("--reset", action="store_true", help="Drop the database first.")
        parser.add_argument("--seed", action="store_true", help="Add the demo organisation if it is absent.")

    def handle(self, *arguments: Any, **options: Any) -> None:
        check_redis()
        create_database(should_reset=options["reset"])
        call_command("migrate", verbosity=0)
        if options["seed"]:
            self.stdout.write("Preparing the demo organisation…")
            seed_demo_organisation()
            write_camera_samples()
