"""The metadata of every table. Importing this module registers all the models."""

from importlib import import_module
from pathlib import Path

from tickbook.core.database import Base

import_module("tickbook.core.idempotency")
for models_path in sorted(Path(__file__).parent.glob("*/models.py")):
    import_module(f"tickbook.{models_path.parent.name}.models")

metadata = Base.metadata
