"""Sample requests, whose ids are filled in from a tenant."""

from dataclasses import dataclass, field
from uuid import uuid4

from tests.access.openapi import walk_request_schemas


@dataclass(frozen=True)
class Id:
    name: str
    """A key of `Tenant.ids`."""
    is_new: bool = False
    """The request creates the row, so a valid request sends an unused id."""


ID_NAMES_BY_FIELD = {
    "assigneeUid": "admin",
    "reviewerUid": "staff",
    "waitingForReviewerUid": "staff",
    "memberUids": "staff",
    "uid": "staff",
    **dict.fromkeys(["client_id", "clientId", "clientIds", "jobClientId"], "client"),
    **dict.fromkeys(["job_id", "jobId", "jobIds", "excludedJobIds"], "job"),
    **dict.fromkeys(["step_id", "stepId", "afterStepId"], "step"),
    **dict.fromkeys(["thread_id", "threadId"], "thread"),
    **dict.fromkeys(["template_id", "templateId"], "template"),
    **dict.fromkeys(["schedule_id", "scheduleId"], "schedule"),
    "entry_id": "time_entry",
    "invite_id": "invite",
    "note_id": "note",
    "request_id": "request",
}


@dataclass(frozen=True)
class Sample:
    body: dict | None = None
    query: dict = field(default_factory=dict)
    files: dict | None = None
    error_code: str | None = None
    """The refusal that a permitted caller gets, where the sample cannot succeed."""


def list_id_paths(operation_name):
    return [
        path
        for path, schema in walk_request_schemas(operation_name)
        if schema.get("format") == "uuid" and path[0] != "header"
    ]


def build_templates(operation_name, sample):
    """Return the request without id filters, followed by one request for each id filter."""
    ids = {"path": {}, "query": {}}
    for location, name, *_ in list_id_paths(operation_name):
        if location != "body":
            ids[location][name] = Id(ID_NAMES_BY_FIELD[name])
    template = {"path": ids["path"], "query": sample.query, "body": sample.body}
    filters = [{}, *({name: value} for name, value in ids["query"].items())]
    return [template | {"query": sample.query | id_filter} for id_filter in filters]


def map_leaves(value, transform, path=()):
    """Copy `value` with each leaf replaced by `transform(path, leaf)`. Paths omit list indexes."""
    if isinstance(value, dict):
        return {key: map_leaves(item, transform, (*path, key)) for key, item in value.items()}
    if isinstance(value, list):
        return [map_leaves(item, transform, path) for item in value]
    return transform(path, value)


def list_leaves(value):
    leaves = []
    map_leaves(value, lambda path, leaf: leaves.append((path, leaf)))
    return leaves


def replace_leaf(value, leaf_path, replace):
    return map_leaves(value, lambda path, leaf: replace(leaf) if path == leaf_path else leaf)


def fill_ids(template, ids):
    def fill_id(_path, leaf):
        if not isinstance(leaf, Id):
            return leaf
        return str(uuid4()) if leaf.is_new else ids[leaf.name]

    return map_leaves(template, fill_id)


async def send_sample(http, operation_name, sample, request):
    method, path = operation_name.split()
    return await http.request(
        method,
        path.format(**request["path"]),
        params=request["query"],
        json=request["body"],
        files=sample.files,
    )
