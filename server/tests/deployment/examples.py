"""Runs the example files in deploy/ on the loopback interface, for the smoke tests and the benchmarks.

It takes the place of systemd, and changes only the files' paths and ports.
"""

import getpass
import os
import shlex
import signal
import socket
import subprocess
import sys
import time
from collections.abc import Callable, Iterator, Mapping, Sequence
from configparser import ConfigParser
from contextlib import AbstractContextManager, ExitStack, contextmanager
from dataclasses import dataclass, field
from functools import partial
from pathlib import Path

SERVER_DIRECTORY = Path(__file__).resolve().parents[2]
EXAMPLE_DIRECTORY = SERVER_DIRECTORY.parent / "deploy"
EXAMPLE_PORTS = range(8000, 8007)
HOST = "127.0.0.1"
TIMEOUT_SECONDS = 120

# Stands in for the distribution's /etc/nginx/nginx.conf. Relative paths are under the `directory` below.
NGINX_MAIN_CONFIGURATION = f"""
daemon off;
user {getpass.getuser()};
pid nginx.pid;
events {{ worker_connections 768; }}
http {{
    client_body_temp_path client_body;
    proxy_temp_path proxy;
    fastcgi_temp_path fastcgi;
    scgi_temp_path scgi;
    uwsgi_temp_path uwsgi;
    include kitproof.conf;
}}
"""
CERTIFICATE_COMMAND = (
    "openssl req -x509 -newkey rsa:2048 -nodes -keyout key.pem -out certificate.pem"
    f" -subj /CN={HOST} -addext subjectAltName=IP:{HOST}"
)


@dataclass(frozen=True, kw_only=True)
class ExampleDeployment:
    # Receives the configuration, certificate, state and logs.
    directory: Path
    # nginx listens here, and the servers behind it on the following ports.
    port: int
    # The content of /etc/kitproof/kitproof.env.
    variables: Mapping[str, str]
    # Further text to replace in the example files.
    replacements: Mapping[str, str] = field(default_factory=dict)
    pids_by_pool: dict[str, int] = field(default_factory=dict)

    @property
    def ports_by_example_port(self) -> dict[int, int]:
        return {example_port: port for port, example_port in enumerate(EXAMPLE_PORTS, start=self.port + 1)}

    @contextmanager
    def run_processes(self) -> Iterator[None]:
        with ExitStack() as stack:
            for pool_path in EXAMPLE_DIRECTORY.glob("pools/*.env"):
                pool_variables = parse_environment_file(self.read_example(f"pools/{pool_path.name}"))
                self.pids_by_pool[pool_path.stem] = stack.enter_context(self.run_unit("api@", pool_variables))
            unit_pids = [
                stack.enter_context(self.run_unit(name, {})) for name in ("websocket", "worker", "beat")
            ]
            stack.enter_context(self.run_nginx())
            # Signalling every process before waiting for any lets them stop in parallel.
            for pid in (*self.pids_by_pool.values(), *unit_pids):
                stack.callback(os.kill, pid, signal.SIGTERM)
            for port in (self.port, *self.ports_by_example_port.values()):
                wait_until(partial(is_port_open, port))
            yield

    def read_example(self, relative_path: str) -> str:
        replacements = {
            **{f"{HOST}:{old}": f"{HOST}:{new}" for old, new in self.ports_by_example_port.items()},
            "--port 8001": f"--port {self.ports_by_example_port[8001]}",
            "listen 443": f"listen {HOST}:{self.port}",
            "/opt/kitproof/server/.venv": sys.prefix,
            "/opt/kitproof/server": str(SERVER_DIRECTORY),
            **dict.fromkeys(["/etc/kitproof", "/var/log/nginx", "/var/lib"], str(self.directory)),
            **self.replacements,
        }
        text = (EXAMPLE_DIRECTORY / relative_path).read_text()
        for old_text, new_text in replacements.items():
            text = text.replace(old_text, new_text)
        return text

    def run_unit(self, name: str, variables: Mapping[str, str]) -> AbstractContextManager[int]:
        unit = ConfigParser(strict=False, interpolation=None)
        unit.read_string(self.read_example(f"systemd/kitproof-{name}.service"))
        service = unit["Service"]
        if "StateDirectory" in service:
            (self.directory / service["StateDirectory"]).mkdir(exist_ok=True)
        command = [sys.executable, *shlex.split(service["ExecStart"])]
        return self.run_command(command, Path(service["WorkingDirectory"]), variables)

    def run_nginx(self) -> AbstractContextManager[int]:
        subprocess.run(CERTIFICATE_COMMAND.split(), cwd=self.directory, capture_output=True, check=True)
        (self.directory / "nginx.conf").write_text(NGINX_MAIN_CONFIGURATION)
        (self.directory / "kitproof.conf").write_text(self.read_example("nginx.conf"))
        return self.run_command(["nginx", "-p", str(self.directory), "-c", "nginx.conf"], self.directory, {})

    @contextmanager
    def run_command(
        self, command: Sequence[str], working_directory: Path, variables: Mapping[str, str]
    ) -> Iterator[int]:
        """Run `command` until the block exits, and yield its process id."""
        environment = {**os.environ, "TMPDIR": str(self.directory), **self.variables, **variables}
        with (
            (self.directory / "server.log").open("a") as log_file,
            subprocess.Popen(
                command, cwd=working_directory, env=environment, stdout=log_file, stderr=log_file
            ) as process,
        ):
            try:
                yield process.pid
            finally:
                process.terminate()


def parse_environment_file(text: str) -> dict[str, str]:
    return dict(assignment.split("=", 1) for assignment in shlex.split(text, comments=True))


def list_child_pids(parent_pid: int) -> list[int]:
    return [int(pid) for pid in subprocess.check_output(["pgrep", "-P", str(parent_pid)]).split()]


def is_port_open(port: int) -> bool:
    with socket.socket() as client_socket:
        return client_socket.connect_ex((HOST, port)) == 0


def wait_until(is_done: Callable[[], object]) -> None:
    deadline = time.monotonic() + TIMEOUT_SECONDS
    while not is_done():
        if time.monotonic() > deadline:
            raise TimeoutError(f"{is_done} was still false after {TIMEOUT_SECONDS} s.")
        time.sleep(0.05)
