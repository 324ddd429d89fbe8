"""Loads each feature package's modules that register something when imported."""

from importlib import import_module
from pathlib import Path
from types import ModuleType

_PACKAGE_DIRECTORY = Path(__file__).parent


def import_feature_modules(name: str) -> list[ModuleType]:
    """Import `<package>/<name>.py` and `<package>/*_<name>.py` from every feature package."""
    paths = [*_PACKAGE_DIRECTORY.glob(f"*/{name}.py"), *_PACKAGE_DIRECTORY.glob(f"*/*_{name}.py")]
    return [
        import_module(f"{__package__}.{path.parent.name}.{path.stem}") for path in sorted(paths)
    ]


def load_features() -> None:
    """Register all tables, socket handlers, jobs and signal receivers."""
    for name in ("models", "events", "tasks", "receivers"):
        import_feature_modules(name)
