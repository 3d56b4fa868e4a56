"""Add the request id of rooms."""

import sqlalchemy as sa
from alembic import op

revision = "0003"
down_revision = "0002"


def upgrade() -> None:
    op.add_column("party_rooms", sa.Column("client_request_id", sa.Uuid(), nullable=True))


def downgrade() -> None:
    op.drop_column("party_rooms", "client_request_id")
