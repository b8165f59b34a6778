"""Fixtures for tests against the production entries, which use the real clock."""

import pytest

from tests.factories import FairFactory
from tests.support.processes import run_instance
from tests.support.sockets import RecordingSocket


@pytest.fixture(scope="session")
def instances(app, environment, tmp_path_factory):
    directory = tmp_path_factory.mktemp("instances")
    with (
        run_instance(environment, directory / "first.log") as first,
        run_instance(environment, directory / "second.log") as second,
    ):
        for instance in (first, second):
            instance.send_request(None, "GET", "/health").raise_for_status()
        yield first, second


@pytest.fixture
def instance(instances):
    return instances[0]


@pytest.fixture
def fair():
    """A fair that is open at any time of today."""
    return FairFactory(status="open")


@pytest.fixture
def open_socket(instances):
    sockets = []

    def connect_socket(auth, instance_index=0):
        socket = RecordingSocket()
        sockets.append(socket)
        socket.connect_to(instances[instance_index], auth)
        return socket

    yield connect_socket
    for socket in sockets:
        socket.disconnect()


@pytest.fixture
def connect(open_socket):
    """Return a function that opens a socket for a signed-in client."""
    return lambda client, instance_index=0: open_socket(
        {"token": client.token}, instance_index
    )
