"""The application factory: `uvicorn --factory safelight.main:create_app`."""

from collections.abc import AsyncIterator
from contextlib import asynccontextmanager
from importlib.metadata import version

from fastapi import FastAPI
from fastapi.middleware.gzip import GZipMiddleware
from pydantic.alias_generators import to_camel
from starlette.types import Lifespan

from safelight.auth.router import router as auth_router
from safelight.config import Settings
from safelight.error_handlers import add_error_handlers
from safelight.events.router import router as events_router
from safelight.health.router import router as health_router
from safelight.items.router import router as items_router
from safelight.libraries.router import router as libraries_router
from safelight.media.router.images import ImageFastPathMiddleware
from safelight.media.router.images import router as images_router
from safelight.media.router.originals import router as originals_router
from safelight.media.router.playback import router as playback_router
from safelight.middleware import BodyLimitMiddleware, SecurityHeadersMiddleware
from safelight.request_log import RequestLogMiddleware, configure_logging
from safelight.servers.router import router as servers_router
from safelight.services import open_services

ROUTERS = (
    images_router,
    originals_router,
    playback_router,
    libraries_router,
    items_router,
    servers_router,
    auth_router,
    events_router,
    health_router,
)


def build_api(lifespan: Lifespan[FastAPI] | None = None) -> FastAPI:
    """Assemble the routes and middleware, which need no settings."""
    app = FastAPI(
        title="Safelight",
        summary="A read-only API over the photo libraries of Plex servers.",
        version=version("safelight"),
        lifespan=lifespan,
        generate_unique_id_function=lambda route: to_camel(route.name),
        redirect_slashes=False,
        docs_url=None,  # Both documentation pages load scripts from a CDN.
        redoc_url=None,
        telemetry={"tracing": False, "metrics": False, "logs": False},  # Spans would hold URLs.
    )
    for router in ROUTERS:
        app.include_router(router)
    add_error_handlers(app)
    app.add_middleware(BodyLimitMiddleware)
    app.add_middleware(
        GZipMiddleware, compresslevel=6, exclude_content_types=("image/*", "video/*")
    )
    app.add_middleware(ImageFastPathMiddleware, error_handlers=app.exception_handlers)
    app.add_middleware(RequestLogMiddleware)
    app.add_middleware(SecurityHeadersMiddleware)
    return app


def create_app(settings: Settings | None = None) -> FastAPI:
    """Create the app from `settings`, or from the environment when they are omitted."""
    app_settings = settings or Settings()

    @asynccontextmanager
    async def run_services(app: FastAPI) -> AsyncIterator[None]:
        configure_logging()  # Uvicorn may apply its own logging settings after `create_app`.
        async with open_services(app_settings) as services:
            app.state.services = services
            yield

    return build_api(run_services)
