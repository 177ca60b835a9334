"""The operations of openapi.json, and the values that their requests can carry."""

import json
from pathlib import Path

DOCUMENT = json.loads((Path(__file__).parents[2] / "openapi.json").read_text())

OPERATIONS = {
    f"{method.upper()} {path}": operation
    for path, path_item in DOCUMENT["paths"].items()
    for method, operation in path_item.items()
}


def walk_schema(schema, path=()):
    """Yield `(path, schema)` for `schema` and every schema inside it. Paths omit list indexes."""
    if "$ref" in schema:
        schema = DOCUMENT["components"]["schemas"][schema["$ref"].rpartition("/")[2]]
    yield path, schema
    for name, child in schema.get("properties", {}).items():
        yield from walk_schema(child, (*path, name))
    children = [*schema.get("anyOf", ()), *schema.get("oneOf", ())]
    children += [schema[key] for key in ("items", "contentSchema") if key in schema]
    for child in children:
        yield from walk_schema(child, path)


def walk_request_schemas(operation_name):
    """Yield `(path, schema)`, where a path begins with `path`, `query`, `header` or `body`."""
    operation = OPERATIONS[operation_name]
    for parameter in operation.get("parameters", ()):
        yield from walk_schema(parameter["schema"], (parameter["in"], parameter["name"]))
    for media_type in operation.get("requestBody", {}).get("content", {}).values():
        yield from walk_schema(media_type["schema"], ("body",))
