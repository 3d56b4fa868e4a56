"""Prints the OpenAPI document: python -m app.export_openapi."""

import json
from typing import Any

from fastapi.openapi.utils import get_openapi
from pydantic.json_schema import models_json_schema

from app.routers.api import api_router
from app.schemas.events import ClientEvents, ServerEvents


def build_openapi_document() -> dict[str, Any]:
    document = get_openapi(title="Penlight", version="1.0.0", routes=api_router.routes)
    _, event_schemas = models_json_schema(
        [(ServerEvents, "serialization"), (ClientEvents, "validation")], ref_template="#/components/schemas/{model}"
    )
    schemas = event_schemas["$defs"] | document["components"]["schemas"]
    document["components"]["schemas"] = dict(sorted(schemas.items()))
    return document


if __name__ == "__main__":
    print(json.dumps(build_openapi_document(), indent=2))
