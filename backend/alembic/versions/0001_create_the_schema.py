"""Create the schema."""

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects import postgresql

revision = "0001"
down_revision = None


def upgrade() -> None:
    op.create_table(
        "sign_in_codes",
        sa.Column("email", sa.Text(), nullable=False),
        sa.Column("code_hash", sa.Text(), nullable=False),
        sa.Column("attempt_count", sa.Integer(), nullable=False),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
        sa.PrimaryKeyConstraint("email", name=op.f("pk_sign_in_codes")),
    )
    op.create_index(op.f("ix_sign_in_codes_expires_at"), "sign_in_codes", ["expires_at"], unique=False)
    op.create_table(
        "users",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("auth_subject", sa.Text(), nullable=False),
        sa.Column("handle", sa.Text(), nullable=False),
        sa.Column("display_name", sa.Text(), nullable=False),
        sa.Column("is_profile_complete", sa.Boolean(), nullable=False),
        sa.Column("avatar_media_id", sa.Uuid(), nullable=True),
        sa.Column("bio", sa.Text(), nullable=False),
        sa.Column(
            "role",
            sa.Enum("user", "idol_operator", "moderator", name="userrole", native_enum=False, length=32),
            nullable=False,
        ),
        sa.Column("time_zone", sa.Text(), nullable=False),
        sa.Column("notify_proactive_messages", sa.Boolean(), nullable=False),
        sa.Column("notify_replies_and_follows", sa.Boolean(), nullable=False),
        sa.Column("notify_finished_jobs", sa.Boolean(), nullable=False),
        sa.Column("token_version", sa.Integer(), nullable=False),
        sa.Column("suspended_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("deletion_requested_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_users")),
        sa.UniqueConstraint("auth_subject", name=op.f("uq_users_auth_subject")),
    )
    op.create_index(op.f("ix_users_avatar_media_id"), "users", ["avatar_media_id"], unique=False)
    op.create_index(
        "ix_users_inactive",
        "users",
        ["id"],
        unique=False,
        postgresql_where=sa.text("suspended_at IS NOT NULL OR deletion_requested_at IS NOT NULL"),
    )
    op.create_index("uq_users_handle", "users", [sa.literal_column("lower(handle)")], unique=True)
    op.create_table(
        "blocks",
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("blocked_id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(["blocked_id"], ["users.id"], name=op.f("fk_blocks_blocked_id"), ondelete="CASCADE"),
        sa.ForeignKeyConstraint(["user_id"], ["users.id"], name=op.f("fk_blocks_user_id"), ondelete="CASCADE"),
        sa.PrimaryKeyConstraint("user_id", "blocked_id", name=op.f("pk_blocks")),
    )
    op.create_index(op.f("ix_blocks_blocked_id"), "blocks", ["blocked_id"], unique=False)
    op.create_table(
        "credit_entries",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column(
            "kind",
            sa.Enum("purchase", "charge", "refund", name="creditentrykind", native_enum=False, length=32),
            nullable=False,
        ),
        sa.Column("amount", sa.Integer(), nullable=False),
        sa.Column("source_id", sa.Text(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(["user_id"], ["users.id"], name=op.f("fk_credit_entries_user_id"), ondelete="CASCADE"),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_credit_entries")),
        sa.UniqueConstraint("kind", "source_id", name=op.f("uq_credit_entries_kind_source_id")),
    )
    op.create_index(
        op.f("ix_credit_entries_user_id_created_at_id"), "credit_entries", ["user_id", "created_at", "id"], unique=False
    )
    op.create_table(
        "fanfics",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("owner_id", sa.Uuid(), nullable=False),
        sa.Column("tags", postgresql.ARRAY(sa.Uuid()), nullable=False),
        sa.Column("pending_continuation", postgresql.JSONB(none_as_null=True, astext_type=sa.Text()), nullable=True),
        sa.Column("version", sa.Integer(), nullable=False),
        sa.Column("draft_id", sa.Uuid(), nullable=True),
        sa.Column("draft_revision", sa.Integer(), nullable=False),
        sa.Column("is_conflict_copy", sa.Boolean(), nullable=False),
        sa.Column("title", sa.Text(), nullable=False),
        sa.Column("body_json", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.Column("excerpt", sa.Text(), nullable=False),
        sa.Column("word_count", sa.Integer(), nullable=False),
        sa.Column("content_digest", sa.Text(), nullable=False),
        sa.Column("updated_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(["owner_id"], ["users.id"], name=op.f("fk_fanfics_owner_id"), ondelete="CASCADE"),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_fanfics")),
    )
    op.create_index(
        op.f("ix_fanfics_owner_id_updated_at_id"), "fanfics", ["owner_id", "updated_at", "id"], unique=False
    )
    op.create_table(
        "gen_allowances",
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("kind", sa.Enum("image", "video", name="genjobkind", native_enum=False, length=32), nullable=False),
        sa.Column("remaining_count", sa.Integer(), nullable=False),
        sa.Column("resets_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(["user_id"], ["users.id"], name=op.f("fk_gen_allowances_user_id"), ondelete="CASCADE"),
        sa.PrimaryKeyConstraint("user_id", "kind", name=op.f("pk_gen_allowances")),
    )
    op.create_table(
        "media",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("owner_id", sa.Uuid(), nullable=True),
        sa.Column("object_key", sa.Text(), nullable=False),
        sa.Column("thumbnail_object_key", sa.Text(), nullable=False),
        sa.Column("mime", sa.Text(), nullable=False),
        sa.Column("width", sa.Integer(), nullable=False),
        sa.Column("height", sa.Integer(), nullable=False),
        sa.Column("duration_sec", sa.Double(), nullable=True),
        sa.Column("size_bytes", sa.Integer(), nullable=False),
        sa.Column("is_ai_generated", sa.Boolean(), nullable=False),
        sa.Column("is_safety_approved", sa.Boolean(), nullable=False),
        sa.Column("hidden_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("deleted_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(["owner_id"], ["users.id"], name=op.f("fk_media_owner_id"), ondelete="CASCADE"),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_media")),
    )
    op.create_index(op.f("ix_media_owner_id"), "media", ["owner_id"], unique=False)
    op.create_table(
        "party_rooms",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("host_id", sa.Uuid(), nullable=False),
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column("topic", sa.Text(), nullable=False),
        sa.Column(
            "cover",
            sa.Enum(
                "stage",
                "space",
                "sakura",
                "city",
                "cafe",
                "forest",
                "beach",
                "snow",
                name="partyroomcover",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("is_public", sa.Boolean(), nullable=False),
        sa.Column("member_cap", sa.Integer(), nullable=False),
        sa.Column("allows_personas", sa.Boolean(), nullable=False),
        sa.Column("invite_code", sa.Text(), nullable=False),
        sa.Column("last_sequence_number", sa.Integer(), nullable=False),
        sa.Column("last_activity_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("hidden_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(["host_id"], ["users.id"], name=op.f("fk_party_rooms_host_id"), ondelete="CASCADE"),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_party_rooms")),
        sa.UniqueConstraint("invite_code", name=op.f("uq_party_rooms_invite_code")),
    )
    op.create_index(op.f("ix_party_rooms_host_id"), "party_rooms", ["host_id"], unique=False)
    op.create_index(
        op.f("ix_party_rooms_last_activity_at_id"),
        "party_rooms",
        ["last_activity_at", "id"],
        unique=False,
        postgresql_where=sa.text("is_public"),
    )
    op.create_table(
        "proactive_deliveries",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_proactive_deliveries_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_proactive_deliveries")),
    )
    op.create_index(
        op.f("ix_proactive_deliveries_user_id_created_at"),
        "proactive_deliveries",
        ["user_id", "created_at"],
        unique=False,
    )
    op.create_table(
        "reports",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("reporter_id", sa.Uuid(), nullable=False),
        sa.Column(
            "target_type",
            sa.Enum(
                "post",
                "comment",
                "user",
                "oc",
                "room",
                "room_message",
                "oc_message",
                "gen_result",
                name="reporttargettype",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("target_id", sa.Uuid(), nullable=False),
        sa.Column("author_id", sa.Uuid(), nullable=True),
        sa.Column(
            "category",
            sa.Enum(
                "harassment",
                "sexual_content",
                "violence_or_hate",
                "self_harm",
                "personal_information",
                "stolen_work",
                "spam",
                "other",
                name="reportcategory",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("reason", sa.Text(), nullable=False),
        sa.Column(
            "status",
            sa.Enum("open", "actioned", "dismissed", name="reportstatus", native_enum=False, length=32),
            nullable=False,
        ),
        sa.Column("snapshot", postgresql.JSONB(none_as_null=True, astext_type=sa.Text()), nullable=False),
        sa.Column("media_ids", postgresql.ARRAY(sa.Uuid()), nullable=False),
        sa.Column("closed_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(["author_id"], ["users.id"], name=op.f("fk_reports_author_id"), ondelete="CASCADE"),
        sa.ForeignKeyConstraint(["reporter_id"], ["users.id"], name=op.f("fk_reports_reporter_id"), ondelete="CASCADE"),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_reports")),
    )
    op.create_index(op.f("ix_reports_author_id"), "reports", ["author_id"], unique=False)
    op.create_index(op.f("ix_reports_media_ids"), "reports", ["media_ids"], unique=False, postgresql_using="gin")
    op.create_index(op.f("ix_reports_reporter_id"), "reports", ["reporter_id"], unique=False)
    op.create_index(op.f("ix_reports_status_created_at_id"), "reports", ["status", "created_at", "id"], unique=False)
    op.create_index(
        "uq_reports_open",
        "reports",
        ["target_id", "reporter_id"],
        unique=True,
        postgresql_where=sa.text("status = 'open'"),
    )
    op.create_table(
        "user_follows",
        sa.Column("follower_id", sa.Uuid(), nullable=False),
        sa.Column("followee_id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["followee_id"], ["users.id"], name=op.f("fk_user_follows_followee_id"), ondelete="CASCADE"
        ),
        sa.ForeignKeyConstraint(
            ["follower_id"], ["users.id"], name=op.f("fk_user_follows_follower_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("follower_id", "followee_id", name=op.f("pk_user_follows")),
    )
    op.create_index(
        op.f("ix_user_follows_followee_id_follower_id"), "user_follows", ["followee_id", "follower_id"], unique=False
    )
    op.create_table(
        "fanfic_snapshots",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("fanfic_id", sa.Uuid(), nullable=False),
        sa.Column("tags", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.Column("title", sa.Text(), nullable=False),
        sa.Column("body_json", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.Column("excerpt", sa.Text(), nullable=False),
        sa.Column("word_count", sa.Integer(), nullable=False),
        sa.Column("content_digest", sa.Text(), nullable=False),
        sa.Column("updated_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["fanfic_id"], ["fanfics.id"], name=op.f("fk_fanfic_snapshots_fanfic_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_fanfic_snapshots")),
        sa.UniqueConstraint("fanfic_id", name=op.f("uq_fanfic_snapshots_fanfic_id")),
    )
    op.create_table(
        "idols",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column("bio", sa.Text(), nullable=False),
        sa.Column("signature_color", sa.Text(), nullable=False),
        sa.Column("avatar_media_id", sa.Uuid(), nullable=True),
        sa.Column("banner_media_id", sa.Uuid(), nullable=True),
        sa.Column("follower_count", sa.Integer(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["avatar_media_id"], ["media.id"], name=op.f("fk_idols_avatar_media_id"), ondelete="SET NULL"
        ),
        sa.ForeignKeyConstraint(
            ["banner_media_id"], ["media.id"], name=op.f("fk_idols_banner_media_id"), ondelete="SET NULL"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_idols")),
        sa.UniqueConstraint("name", name=op.f("uq_idols_name")),
    )
    op.create_table(
        "ocs",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("owner_id", sa.Uuid(), nullable=False),
        sa.Column("client_request_id", sa.Uuid(), nullable=True),
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column("appearance", sa.Text(), nullable=False),
        sa.Column("main_media_id", sa.Uuid(), nullable=True),
        sa.Column("reference_media_ids", postgresql.ARRAY(sa.Uuid()), nullable=False),
        sa.Column("former_main_media_ids", postgresql.ARRAY(sa.Uuid()), nullable=False),
        sa.Column("traits", postgresql.ARRAY(sa.Text()), nullable=False),
        sa.Column("backstory", sa.Text(), nullable=False),
        sa.Column("speaking_style", sa.Text(), nullable=False),
        sa.Column("greeting", sa.Text(), nullable=False),
        sa.Column("memories", postgresql.ARRAY(sa.Text()), nullable=False),
        sa.Column("proactive_enabled", sa.Boolean(), nullable=False),
        sa.Column(
            "visibility",
            sa.Enum("private", "public", name="ocvisibility", native_enum=False, length=32),
            nullable=False,
        ),
        sa.Column("last_activity_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("last_proactive_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("hidden_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("updated_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["main_media_id"], ["media.id"], name=op.f("fk_ocs_main_media_id"), ondelete="SET NULL"
        ),
        sa.ForeignKeyConstraint(["owner_id"], ["users.id"], name=op.f("fk_ocs_owner_id"), ondelete="CASCADE"),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_ocs")),
        sa.UniqueConstraint("owner_id", "client_request_id", name=op.f("uq_ocs_owner_id_client_request_id")),
    )
    op.create_index(
        op.f("ix_ocs_former_main_media_ids"), "ocs", ["former_main_media_ids"], unique=False, postgresql_using="gin"
    )
    op.create_index(op.f("ix_ocs_main_media_id"), "ocs", ["main_media_id"], unique=False)
    op.create_index(
        op.f("ix_ocs_owner_id_last_activity_at_id"), "ocs", ["owner_id", "last_activity_at", "id"], unique=False
    )
    op.create_index(
        op.f("ix_ocs_reference_media_ids"), "ocs", ["reference_media_ids"], unique=False, postgresql_using="gin"
    )
    op.create_table(
        "party_bans",
        sa.Column("room_id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.ForeignKeyConstraint(
            ["room_id"], ["party_rooms.id"], name=op.f("fk_party_bans_room_id"), ondelete="CASCADE"
        ),
        sa.ForeignKeyConstraint(["user_id"], ["users.id"], name=op.f("fk_party_bans_user_id"), ondelete="CASCADE"),
        sa.PrimaryKeyConstraint("room_id", "user_id", name=op.f("pk_party_bans")),
    )
    op.create_index(op.f("ix_party_bans_user_id"), "party_bans", ["user_id"], unique=False)
    op.create_table(
        "party_members",
        sa.Column("room_id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("last_read_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("joined_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["room_id"], ["party_rooms.id"], name=op.f("fk_party_members_room_id"), ondelete="CASCADE"
        ),
        sa.ForeignKeyConstraint(["user_id"], ["users.id"], name=op.f("fk_party_members_user_id"), ondelete="CASCADE"),
        sa.PrimaryKeyConstraint("room_id", "user_id", name=op.f("pk_party_members")),
    )
    op.create_index(op.f("ix_party_members_user_id"), "party_members", ["user_id"], unique=False)
    op.create_table(
        "gen_jobs",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("client_request_id", sa.Uuid(), nullable=False),
        sa.Column("oc_id", sa.Uuid(), nullable=True),
        sa.Column("kind", sa.Enum("image", "video", name="genjobkind", native_enum=False, length=32), nullable=False),
        sa.Column(
            "source", sa.Enum("standalone", "chat", name="genjobsource", native_enum=False, length=32), nullable=False
        ),
        sa.Column("prompt", sa.Text(), nullable=False),
        sa.Column(
            "style",
            sa.Enum("anime", "pastel", "manga", "retro", name="genjobstyle", native_enum=False, length=32),
            nullable=False,
        ),
        sa.Column("result_count", sa.Integer(), nullable=False),
        sa.Column("oc_appearance", sa.Text(), nullable=False),
        sa.Column("oc_reference_media_ids", postgresql.ARRAY(sa.Uuid()), nullable=False),
        sa.Column(
            "status",
            sa.Enum("queued", "running", "succeeded", "failed", name="genjobstatus", native_enum=False, length=32),
            nullable=False,
        ),
        sa.Column("version", sa.Integer(), nullable=False),
        sa.Column("result_media_ids", postgresql.ARRAY(sa.Uuid()), nullable=False),
        sa.Column(
            "error",
            sa.Enum(
                "cancelled",
                "model_unavailable",
                "timed_out",
                "invalid_output",
                "output_blocked",
                "worker_lost",
                name="genjobfailurereason",
                native_enum=False,
                length=32,
            ),
            nullable=True,
        ),
        sa.Column("attempt_count", sa.Integer(), nullable=False),
        sa.Column("lease_expires_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("paid_result_count", sa.Integer(), nullable=False),
        sa.Column("allowance_resets_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(["oc_id"], ["ocs.id"], name=op.f("fk_gen_jobs_oc_id"), ondelete="SET NULL"),
        sa.ForeignKeyConstraint(["user_id"], ["users.id"], name=op.f("fk_gen_jobs_user_id"), ondelete="CASCADE"),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_gen_jobs")),
        sa.UniqueConstraint("user_id", "client_request_id", name=op.f("uq_gen_jobs_user_id_client_request_id")),
    )
    op.create_index(op.f("ix_gen_jobs_oc_id_created_at_id"), "gen_jobs", ["oc_id", "created_at", "id"], unique=False)
    op.create_index(
        op.f("ix_gen_jobs_result_media_ids"), "gen_jobs", ["result_media_ids"], unique=False, postgresql_using="gin"
    )
    op.create_index(op.f("ix_gen_jobs_status_user_id"), "gen_jobs", ["status", "user_id"], unique=False)
    op.create_index(
        op.f("ix_gen_jobs_user_id_created_at_id"), "gen_jobs", ["user_id", "created_at", "id"], unique=False
    )
    op.create_table(
        "idol_follows",
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("idol_id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(["idol_id"], ["idols.id"], name=op.f("fk_idol_follows_idol_id"), ondelete="CASCADE"),
        sa.ForeignKeyConstraint(["user_id"], ["users.id"], name=op.f("fk_idol_follows_user_id"), ondelete="CASCADE"),
        sa.PrimaryKeyConstraint("user_id", "idol_id", name=op.f("pk_idol_follows")),
    )
    op.create_index(op.f("ix_idol_follows_idol_id"), "idol_follows", ["idol_id"], unique=False)
    op.create_table(
        "oc_messages",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("oc_id", sa.Uuid(), nullable=False),
        sa.Column(
            "sender", sa.Enum("user", "oc", name="ocmessagesender", native_enum=False, length=32), nullable=False
        ),
        sa.Column("body", sa.Text(), nullable=False),
        sa.Column("proactive", sa.Boolean(), nullable=False),
        sa.Column("client_request_id", sa.Uuid(), nullable=True),
        sa.Column("read_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("versions", postgresql.ARRAY(sa.Text()), nullable=False),
        sa.Column("selected_version_index", sa.Integer(), nullable=False),
        sa.Column("regeneration_request_id", sa.Uuid(), nullable=True),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(["oc_id"], ["ocs.id"], name=op.f("fk_oc_messages_oc_id"), ondelete="CASCADE"),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_oc_messages")),
        sa.UniqueConstraint(
            "oc_id", "client_request_id", "sender", name=op.f("uq_oc_messages_oc_id_client_request_id_sender")
        ),
    )
    op.create_index(
        op.f("ix_oc_messages_oc_id_created_at_id"), "oc_messages", ["oc_id", "created_at", "id"], unique=False
    )
    op.create_index(
        "ix_oc_messages_unread", "oc_messages", ["oc_id"], unique=False, postgresql_where=sa.text("read_at IS NULL")
    )
    op.create_table(
        "party_messages",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("room_id", sa.Uuid(), nullable=False),
        sa.Column("sequence_number", sa.Integer(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("client_request_id", sa.Uuid(), nullable=False),
        sa.Column("as_oc_id", sa.Uuid(), nullable=True),
        sa.Column("persona_name", sa.Text(), nullable=True),
        sa.Column("persona_media_id", sa.Uuid(), nullable=True),
        sa.Column("body", sa.Text(), nullable=False),
        sa.Column("hidden_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(["as_oc_id"], ["ocs.id"], name=op.f("fk_party_messages_as_oc_id"), ondelete="SET NULL"),
        sa.ForeignKeyConstraint(
            ["persona_media_id"], ["media.id"], name=op.f("fk_party_messages_persona_media_id"), ondelete="SET NULL"
        ),
        sa.ForeignKeyConstraint(
            ["room_id"], ["party_rooms.id"], name=op.f("fk_party_messages_room_id"), ondelete="CASCADE"
        ),
        sa.ForeignKeyConstraint(["user_id"], ["users.id"], name=op.f("fk_party_messages_user_id"), ondelete="CASCADE"),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_party_messages")),
        sa.UniqueConstraint("room_id", "sequence_number", name=op.f("uq_party_messages_room_id_sequence_number")),
        sa.UniqueConstraint("user_id", "client_request_id", name=op.f("uq_party_messages_user_id_client_request_id")),
    )
    op.create_index(op.f("ix_party_messages_as_oc_id"), "party_messages", ["as_oc_id"], unique=False)
    op.create_index(op.f("ix_party_messages_persona_media_id"), "party_messages", ["persona_media_id"], unique=False)
    op.create_index(
        op.f("ix_party_messages_room_id_created_at_id"), "party_messages", ["room_id", "created_at", "id"], unique=False
    )
    op.create_table(
        "posts",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("author_user_id", sa.Uuid(), nullable=True),
        sa.Column("idol_id", sa.Uuid(), nullable=True),
        sa.Column(
            "publisher_id", sa.Uuid(), sa.Computed("COALESCE(author_user_id, idol_id)", persisted=True), nullable=False
        ),
        sa.Column("client_request_id", sa.Uuid(), nullable=True),
        sa.Column(
            "kind",
            sa.Enum(
                "idol_post", "fan_art", "oc_share", "card", "fanfic", name="postkind", native_enum=False, length=32
            ),
            nullable=False,
        ),
        sa.Column("caption", sa.Text(), nullable=False),
        sa.Column("media_ids", postgresql.ARRAY(sa.Uuid()), nullable=False),
        sa.Column("ref_id", sa.Uuid(), nullable=True),
        sa.Column(
            "visibility",
            sa.Enum("public", "withdrawn", "hidden", name="postvisibility", native_enum=False, length=32),
            nullable=False,
        ),
        sa.Column("like_count", sa.Integer(), nullable=False),
        sa.Column("comment_count", sa.Integer(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["author_user_id"], ["users.id"], name=op.f("fk_posts_author_user_id"), ondelete="CASCADE"
        ),
        sa.ForeignKeyConstraint(["idol_id"], ["idols.id"], name=op.f("fk_posts_idol_id"), ondelete="CASCADE"),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_posts")),
        sa.UniqueConstraint("client_request_id", "publisher_id", name=op.f("uq_posts_client_request_id_publisher_id")),
        sa.UniqueConstraint("ref_id", name=op.f("uq_posts_ref_id")),
    )
    op.create_index(op.f("ix_posts_author_user_id"), "posts", ["author_user_id"], unique=False)
    op.create_index(op.f("ix_posts_created_at_id"), "posts", ["created_at", "id"], unique=False)
    op.create_index(
        op.f("ix_posts_idol_id_kind_created_at_id"), "posts", ["idol_id", "kind", "created_at", "id"], unique=False
    )
    op.create_index(op.f("ix_posts_kind_created_at_id"), "posts", ["kind", "created_at", "id"], unique=False)
    op.create_index(op.f("ix_posts_media_ids"), "posts", ["media_ids"], unique=False, postgresql_using="gin")
    op.create_index(
        op.f("ix_posts_publisher_id_created_at_id"),
        "posts",
        ["publisher_id", "created_at", "id"],
        unique=False,
        postgresql_where=sa.text("visibility = 'public'"),
    )
    op.create_index(
        op.f("ix_posts_publisher_id_kind_created_at_id"),
        "posts",
        ["publisher_id", "kind", "created_at", "id"],
        unique=False,
        postgresql_where=sa.text("visibility = 'public'"),
    )
    op.create_table(
        "cards",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("owner_id", sa.Uuid(), nullable=False),
        sa.Column("client_request_id", sa.Uuid(), nullable=False),
        sa.Column("oc_id", sa.Uuid(), nullable=True),
        sa.Column(
            "template",
            sa.Enum("holo", "photocard", "ticket", "profile", name="cardtemplate", native_enum=False, length=32),
            nullable=False,
        ),
        sa.Column("media_id", sa.Uuid(), nullable=False),
        sa.Column("fields", postgresql.JSONB(none_as_null=True, astext_type=sa.Text()), nullable=False),
        sa.Column("published_post_id", sa.Uuid(), nullable=True),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(["media_id"], ["media.id"], name=op.f("fk_cards_media_id"), ondelete="CASCADE"),
        sa.ForeignKeyConstraint(["oc_id"], ["ocs.id"], name=op.f("fk_cards_oc_id"), ondelete="SET NULL"),
        sa.ForeignKeyConstraint(["owner_id"], ["users.id"], name=op.f("fk_cards_owner_id"), ondelete="CASCADE"),
        sa.ForeignKeyConstraint(
            ["published_post_id"], ["posts.id"], name=op.f("fk_cards_published_post_id"), ondelete="SET NULL"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_cards")),
        sa.UniqueConstraint("owner_id", "client_request_id", name=op.f("uq_cards_owner_id_client_request_id")),
    )
    op.create_index(op.f("ix_cards_media_id"), "cards", ["media_id"], unique=False)
    op.create_index(op.f("ix_cards_oc_id"), "cards", ["oc_id"], unique=False)
    op.create_index(op.f("ix_cards_owner_id_created_at_id"), "cards", ["owner_id", "created_at", "id"], unique=False)
    op.create_index(op.f("ix_cards_published_post_id"), "cards", ["published_post_id"], unique=False)
    op.create_table(
        "comments",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("post_id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("client_request_id", sa.Uuid(), nullable=False),
        sa.Column("body", sa.Text(), nullable=False),
        sa.Column("hidden_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(["post_id"], ["posts.id"], name=op.f("fk_comments_post_id"), ondelete="CASCADE"),
        sa.ForeignKeyConstraint(["user_id"], ["users.id"], name=op.f("fk_comments_user_id"), ondelete="CASCADE"),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_comments")),
        sa.UniqueConstraint("user_id", "client_request_id", name=op.f("uq_comments_user_id_client_request_id")),
    )
    op.create_index(
        op.f("ix_comments_post_id_created_at_id"), "comments", ["post_id", "created_at", "id"], unique=False
    )
    op.create_table(
        "likes",
        sa.Column("post_id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.ForeignKeyConstraint(["post_id"], ["posts.id"], name=op.f("fk_likes_post_id"), ondelete="CASCADE"),
        sa.ForeignKeyConstraint(["user_id"], ["users.id"], name=op.f("fk_likes_user_id"), ondelete="CASCADE"),
        sa.PrimaryKeyConstraint("post_id", "user_id", name=op.f("pk_likes")),
    )
    op.create_index(op.f("ix_likes_user_id"), "likes", ["user_id"], unique=False)
    op.create_table(
        "notifications",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column(
            "kind",
            sa.Enum(
                "proactive_message",
                "comment",
                "follow",
                "gen_job_succeeded",
                "gen_job_failed",
                "room_removal",
                name="notificationkind",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("actor_user_id", sa.Uuid(), nullable=True),
        sa.Column("target_id", sa.Uuid(), nullable=False),
        sa.Column("comment_id", sa.Uuid(), nullable=True),
        sa.Column("oc_message_id", sa.Uuid(), nullable=True),
        sa.Column("subject", sa.Text(), nullable=False),
        sa.Column("preview_text", sa.Text(), nullable=False),
        sa.Column("media_id", sa.Uuid(), nullable=True),
        sa.Column("read_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["actor_user_id"], ["users.id"], name=op.f("fk_notifications_actor_user_id"), ondelete="CASCADE"
        ),
        sa.ForeignKeyConstraint(
            ["comment_id"], ["comments.id"], name=op.f("fk_notifications_comment_id"), ondelete="CASCADE"
        ),
        sa.ForeignKeyConstraint(
            ["media_id"], ["media.id"], name=op.f("fk_notifications_media_id"), ondelete="SET NULL"
        ),
        sa.ForeignKeyConstraint(
            ["oc_message_id"], ["oc_messages.id"], name=op.f("fk_notifications_oc_message_id"), ondelete="CASCADE"
        ),
        sa.ForeignKeyConstraint(["user_id"], ["users.id"], name=op.f("fk_notifications_user_id"), ondelete="CASCADE"),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_notifications")),
    )
    op.create_index(op.f("ix_notifications_actor_user_id"), "notifications", ["actor_user_id"], unique=False)
    op.create_index(op.f("ix_notifications_comment_id"), "notifications", ["comment_id"], unique=False)
    op.create_index(op.f("ix_notifications_media_id"), "notifications", ["media_id"], unique=False)
    op.create_index(op.f("ix_notifications_oc_message_id"), "notifications", ["oc_message_id"], unique=False)
    op.create_index(
        "ix_notifications_unread",
        "notifications",
        ["user_id"],
        unique=False,
        postgresql_where=sa.text("read_at IS NULL"),
    )
    op.create_index(
        op.f("ix_notifications_user_id_created_at_id"), "notifications", ["user_id", "created_at", "id"], unique=False
    )
    # users and media reference each other, so this constraint follows both tables.
    op.create_foreign_key(
        "fk_users_avatar_media_id", "users", "media", ["avatar_media_id"], ["id"], ondelete="SET NULL"
    )


def downgrade() -> None:
    op.drop_constraint("fk_users_avatar_media_id", "users", type_="foreignkey")
    op.drop_index(op.f("ix_notifications_user_id_created_at_id"), table_name="notifications")
    op.drop_index("ix_notifications_unread", table_name="notifications", postgresql_where=sa.text("read_at IS NULL"))
    op.drop_index(op.f("ix_notifications_oc_message_id"), table_name="notifications")
    op.drop_index(op.f("ix_notifications_media_id"), table_name="notifications")
    op.drop_index(op.f("ix_notifications_comment_id"), table_name="notifications")
    op.drop_index(op.f("ix_notifications_actor_user_id"), table_name="notifications")
    op.drop_table("notifications")
    op.drop_index(op.f("ix_likes_user_id"), table_name="likes")
    op.drop_table("likes")
    op.drop_index(op.f("ix_comments_post_id_created_at_id"), table_name="comments")
    op.drop_table("comments")
    op.drop_index(op.f("ix_cards_published_post_id"), table_name="cards")
    op.drop_index(op.f("ix_cards_owner_id_created_at_id"), table_name="cards")
    op.drop_index(op.f("ix_cards_oc_id"), table_name="cards")
    op.drop_index(op.f("ix_cards_media_id"), table_name="cards")
    op.drop_table("cards")
    op.drop_index(
        op.f("ix_posts_publisher_id_kind_created_at_id"),
        table_name="posts",
        postgresql_where=sa.text("visibility = 'public'"),
    )
    op.drop_index(
        op.f("ix_posts_publisher_id_created_at_id"),
        table_name="posts",
        postgresql_where=sa.text("visibility = 'public'"),
    )
    op.drop_index(op.f("ix_posts_media_ids"), table_name="posts", postgresql_using="gin")
    op.drop_index(op.f("ix_posts_kind_created_at_id"), table_name="posts")
    op.drop_index(op.f("ix_posts_idol_id_kind_created_at_id"), table_name="posts")
    op.drop_index(op.f("ix_posts_created_at_id"), table_name="posts")
    op.drop_index(op.f("ix_posts_author_user_id"), table_name="posts")
    op.drop_table("posts")
    op.drop_index(op.f("ix_party_messages_room_id_created_at_id"), table_name="party_messages")
    op.drop_index(op.f("ix_party_messages_persona_media_id"), table_name="party_messages")
    op.drop_index(op.f("ix_party_messages_as_oc_id"), table_name="party_messages")
    op.drop_table("party_messages")
    op.drop_index("ix_oc_messages_unread", table_name="oc_messages", postgresql_where=sa.text("read_at IS NULL"))
    op.drop_index(op.f("ix_oc_messages_oc_id_created_at_id"), table_name="oc_messages")
    op.drop_table("oc_messages")
    op.drop_index(op.f("ix_idol_follows_idol_id"), table_name="idol_follows")
    op.drop_table("idol_follows")
    op.drop_index(op.f("ix_gen_jobs_user_id_created_at_id"), table_name="gen_jobs")
    op.drop_index(op.f("ix_gen_jobs_status_user_id"), table_name="gen_jobs")
    op.drop_index(op.f("ix_gen_jobs_result_media_ids"), table_name="gen_jobs", postgresql_using="gin")
    op.drop_index(op.f("ix_gen_jobs_oc_id_created_at_id"), table_name="gen_jobs")
    op.drop_table("gen_jobs")
    op.drop_index(op.f("ix_party_members_user_id"), table_name="party_members")
    op.drop_table("party_members")
    op.drop_index(op.f("ix_party_bans_user_id"), table_name="party_bans")
    op.drop_table("party_bans")
    op.drop_index(op.f("ix_ocs_reference_media_ids"), table_name="ocs", postgresql_using="gin")
    op.drop_index(op.f("ix_ocs_owner_id_last_activity_at_id"), table_name="ocs")
    op.drop_index(op.f("ix_ocs_main_media_id"), table_name="ocs")
    op.drop_index(op.f("ix_ocs_former_main_media_ids"), table_name="ocs", postgresql_using="gin")
    op.drop_table("ocs")
    op.drop_table("idols")
    op.drop_table("fanfic_snapshots")
    op.drop_index(op.f("ix_user_follows_followee_id_follower_id"), table_name="user_follows")
    op.drop_table("user_follows")
    op.drop_index("uq_reports_open", table_name="reports", postgresql_where=sa.text("status = 'open'"))
    op.drop_index(op.f("ix_reports_status_created_at_id"), table_name="reports")
    op.drop_index(op.f("ix_reports_reporter_id"), table_name="reports")
    op.drop_index(op.f("ix_reports_media_ids"), table_name="reports", postgresql_using="gin")
    op.drop_index(op.f("ix_reports_author_id"), table_name="reports")
    op.drop_table("reports")
    op.drop_index(op.f("ix_proactive_deliveries_user_id_created_at"), table_name="proactive_deliveries")
    op.drop_table("proactive_deliveries")
    op.drop_index(
        op.f("ix_party_rooms_last_activity_at_id"), table_name="party_rooms", postgresql_where=sa.text("is_public")
    )
    op.drop_index(op.f("ix_party_rooms_host_id"), table_name="party_rooms")
    op.drop_table("party_rooms")
    op.drop_index(op.f("ix_media_owner_id"), table_name="media")
    op.drop_table("media")
    op.drop_table("gen_allowances")
    op.drop_index(op.f("ix_fanfics_owner_id_updated_at_id"), table_name="fanfics")
    op.drop_table("fanfics")
    op.drop_index(op.f("ix_credit_entries_user_id_created_at_id"), table_name="credit_entries")
    op.drop_table("credit_entries")
    op.drop_index(op.f("ix_blocks_blocked_id"), table_name="blocks")
    op.drop_table("blocks")
    op.drop_index("uq_users_handle", table_name="users")
    op.drop_index(
        "ix_users_inactive",
        table_name="users",
        postgresql_where=sa.text("suspended_at IS NOT NULL OR deletion_requested_at IS NOT NULL"),
    )
    op.drop_index(op.f("ix_users_avatar_media_id"), table_name="users")
    op.drop_table("users")
    op.drop_index(op.f("ix_sign_in_codes_expires_at"), table_name="sign_in_codes")
    op.drop_table("sign_in_codes")
