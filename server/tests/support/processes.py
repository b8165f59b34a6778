"""Runs the production entries in subprocesses."""

import os
import signal
import socket
import subprocess
import sys
from contextlib import contextmanager
from dataclasses import dataclass
from pathlib import Path

import requests

from tests.support.network import LOOPBACK, TIMEOUT_SECONDS

SERVER_DIRECTORY = Path(__file__).parents[2]
POOL_SIZE = 4


def build_process_options(environment):
    # Far from Japan, so that a rule that relies on the machine's zone fails.
    overrides = {"TZ": "America/Los_Angeles", "DATABASE_POOL_SIZE": str(POOL_SIZE)}
    return {"cwd": SERVER_DIRECTORY, "env": os.environ | environment | overrides}


def build_gunicorn_arguments(address):
    # The default control socket has one path for every gunicorn on the machine.
    return ["gunicorn", "--no-control-socket", "--bind", address, "meguri.wsgi:app"]


def run_python(arguments, environment):
    return subprocess.run(
        [sys.executable, *arguments],
        capture_output=True,
        text=True,
        timeout=TIMEOUT_SECONDS,
        **build_process_options(environment),
    )


@contextmanager
def run_module(arguments, environment, log_path, **options):
    with log_path.open("w") as log:
        process = subprocess.Popen(
            [sys.executable, "-m", *arguments],
            stdout=log,
            stderr=log,
            **build_process_options(environment),
            **options,
        )
    try:
        yield
    finally:
        # SIGTERM would make gunicorn wait out its graceful timeout.
        process.send_signal(signal.SIGINT)
        process.wait(TIMEOUT_SECONDS)


@dataclass(frozen=True)
class Instance:
    url: str
    log_path: Path

    def send_request(self, client, method, path, body=None):
        """Send a request on a new connection, as `client`'s user if it has one."""
        with requests.Session() as session:
            session.trust_env = False
            if token := getattr(client, "token", None):
                session.headers["Authorization"] = f"Bearer {token}"
            return session.request(
                method, self.url + path, json=body, timeout=TIMEOUT_SECONDS
            )


@contextmanager
def run_instance(environment, log_path):
    """Serve `meguri.wsgi` with gunicorn, on a socket that is already listening."""
    with socket.create_server((LOOPBACK, 0)) as listener:
        descriptor = listener.fileno()
        arguments = build_gunicorn_arguments(f"fd://{descriptor}")
        with run_module(arguments, environment, log_path, pass_fds=[descriptor]):
            yield Instance(f"http://{LOOPBACK}:{listener.getsockname()[1]}", log_path)
