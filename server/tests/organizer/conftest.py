import os
import re
import subprocess
from pathlib import Path

import pytest

DOCS_DIRECTORY = Path(__file__).parents[3] / "docs"


@pytest.fixture(scope="session")
def guide():
    return (DOCS_DIRECTORY / "organizer-guide.md").read_text(encoding="utf-8")


@pytest.fixture(scope="session")
def sample_sheet():
    return (DOCS_DIRECTORY / "samples" / "exhibitors.csv").read_bytes()


@pytest.fixture(scope="session")
def sql_by_heading(guide):
    """The guide's SQL blocks, as printed, by the heading above them."""
    parts = re.split(r"^#+ (.+)$", guide, flags=re.MULTILINE)
    return {
        heading: "".join(blocks)
        for heading, body in zip(parts[1::2], parts[2::2], strict=True)
        if (blocks := re.findall(r"```sql\n(.*?)```", body, flags=re.DOTALL))
    }


@pytest.fixture
def run_psql(settings, tmp_path):
    """Run a script as if pasted: psql continues after an error."""

    def run(script, **variables):
        options = [f"--set={name}={value}" for name, value in variables.items()]
        return subprocess.run(
            ["psql", "-X", "-qAt", *options, settings.database_url],
            input=script,
            capture_output=True,
            encoding="utf-8",
            cwd=tmp_path,
            env={**os.environ, "PGCLIENTENCODING": "UTF8"},
            timeout=60,
            check=False,
        )

    return run


@pytest.fixture
def run_guide(run_psql, sql_by_heading):
    """Run the blocks under the headings in one session; return the rows printed."""

    def run(*headings, **variables):
        script = "".join(sql_by_heading[heading] for heading in headings)
        result = run_psql(script, **variables)
        assert result.stderr == ""
        return result.stdout.splitlines()

    return run
