from fastapi import APIRouter

from app.routers import (
    account_deletion,
    auth,
    billing,
    blocks,
    cards,
    fanfics,
    feed,
    gen_jobs,
    health,
    idols,
    me,
    media,
    notifications,
    oc_messages,
    ocs,
    party_rooms,
    policy,
    posts,
    reports,
    text_streams,
    users,
)
from app.routers.errors import build_error_responses

# About twice the JSON of the largest valid story.
MAX_JSON_BODY_BYTES = 5 * 1024 * 1024

# The name of a route function is its OpenAPI operation id.
api_router = APIRouter(
    responses=build_error_responses(401, 403, 422, 503),
    generate_unique_id_function=lambda route: route.name,
    max_body_size=MAX_JSON_BODY_BYTES,
)

api_router.include_router(account_deletion.router)
api_router.include_router(auth.router)
api_router.include_router(billing.router)
api_router.include_router(blocks.router)
api_router.include_router(cards.router)
api_router.include_router(fanfics.router)
api_router.include_router(feed.router)
api_router.include_router(gen_jobs.router)
api_router.include_router(health.router)
api_router.include_router(idols.router)
api_router.include_router(me.router)
api_router.include_router(media.router)
api_router.include_router(notifications.router)
api_router.include_router(oc_messages.router)
api_router.include_router(ocs.router)
api_router.include_router(party_rooms.router)
api_router.include_router(policy.router)
api_router.include_router(posts.router)
api_router.include_router(reports.router)
api_router.include_router(text_streams.router)
api_router.include_router(users.router)
