"""Add the character count of stories."""

import sqlalchemy as sa
from alembic import op

revision = "0002"
down_revision = "0001"

TABLE_NAMES = ("fanfics", "fanfic_snapshots")


def upgrade() -> None:
    for table_name in TABLE_NAMES:
        op.add_column(table_name, sa.Column("character_count", sa.Integer(), server_default="0", nullable=False))
        op.execute(
            rf"""
            UPDATE {table_name} SET character_count = (
                SELECT coalesce(sum(length(replace(node_text #>> '{{}}', E'\n', ''))), 0)
                FROM jsonb_path_query(body_json, 'strict $.**.text') AS node_text
            )
            """
        )


def downgrade() -> None:
    for table_name in TABLE_NAMES:
        op.drop_column(table_name, "character_count")
