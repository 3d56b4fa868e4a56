"""Importing this package registers every table on Base.metadata."""

from app.models import (
    blocks,
    cards,
    credit_ledger,
    fanfics,
    gen_jobs,
    idols,
    media,
    notifications,
    oc_messages,
    ocs,
    party,
    posts,
    reports,
    sign_in_codes,
    user_follows,
    users,
)

__all__ = [
    "blocks",
    "cards",
    "credit_ledger",
    "fanfics",
    "gen_jobs",
    "idols",
    "media",
    "notifications",
    "oc_messages",
    "ocs",
    "party",
    "posts",
    "reports",
    "sign_in_codes",
    "user_follows",
    "users",
]
