"""Demo data. Each feature adds a module here with a function `add_demo_data(demo)`."""

from importlib import import_module
from pkgutil import iter_modules

from dev.seed.demo import create_demo
from dev.seed.pushes import discard_pending_pushes


def seed_database() -> None:
    demo = create_demo()
    for module_info in iter_modules(__path__):
        module = import_module(f"{__name__}.{module_info.name}")
        if hasattr(module, "add_demo_data"):
            module.add_demo_data(demo)
    discard_pending_pushes()
