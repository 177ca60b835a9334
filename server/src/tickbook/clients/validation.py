from tickbook.clients.models import Client
from tickbook.core.errors import ConflictError


def check_not_archived(client: Client, field: str | None = None) -> None:
    if client.archived:
        raise ConflictError("client_archived", f"Client {client.id} is archived", field=field)
