import pytest

from tests.support.network import LOOPBACK, find_free_port
from tests.support.processes import run_python


@pytest.fixture
def run_command(environment):
    def run(*arguments, **variables):
        return run_python(["-m", *arguments], environment | variables)

    return run


def build_closed_url(scheme, path):
    return f"{scheme}://{LOOPBACK}:{find_free_port()}/{path}"


@pytest.mark.parametrize(
    ("variable", "scheme", "path"),
    [("DATABASE_URL", "postgresql", "meguri"), ("REDIS_URL", "redis", "0")],
)
def test_unreachable_service_gets_one_line(run_command, variable, scheme, path):
    url = build_closed_url(scheme, path)

    result = run_command("dev.prepare_database", **{variable: url})

    [line] = result.stderr.splitlines()
    assert result.returncode == 1
    assert line.endswith(f"Start it, or set {variable}.")


def test_empty_refuses_a_database_not_named_for_tests(run_command):
    url = build_closed_url("postgresql", "meguri_dev")

    result = run_command("dev.prepare_database", "--empty", DATABASE_URL=url)

    assert 'refuses to drop "meguri_dev"' in result.stderr


def test_openapi_document_is_current_and_needs_no_service(run_command):
    result = run_command(
        "dev.write_openapi",
        "--check",
        DATABASE_URL=build_closed_url("postgresql", "meguri"),
        REDIS_URL=build_closed_url("redis", "0"),
    )

    assert (result.returncode, result.stderr) == (0, "")
