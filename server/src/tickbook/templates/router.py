from tickbook.core.routing import create_router

router = create_router("templates")
