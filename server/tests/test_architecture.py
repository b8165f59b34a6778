import ast
from collections import defaultdict
from graphlib import TopologicalSorter

from tests.support.processes import SERVER_DIRECTORY

PACKAGE_DIRECTORY = SERVER_DIRECTORY / "meguri"


def list_imports(path):
    for node in ast.walk(ast.parse(path.read_bytes())):
        if isinstance(node, ast.Import | ast.ImportFrom):
            prefix = f"{node.module}." if isinstance(node, ast.ImportFrom) else ""
            yield from ((prefix + alias.name).split(".") for alias in node.names)


def test_production_code_imports_no_dev_code():
    imported_packages = {
        name[0]
        for path in PACKAGE_DIRECTORY.rglob("*.py")
        for name in list_imports(path)
    }
    assert imported_packages.isdisjoint({"dev", "tests", "benchmarks"})


def test_features_have_no_import_cycle():
    paths = [*PACKAGE_DIRECTORY.glob("*/*.py")]
    features = {path.parent.name for path in paths}
    dependencies = defaultdict(set)
    for path in paths:
        imported = {name[1] for name in list_imports(path) if name[0] == "meguri"}
        dependencies[path.parent.name] |= imported & features - {path.parent.name}
    # `static_order` raises CycleError, which names the cycle.
    assert set(TopologicalSorter(dependencies).static_order()) == features
