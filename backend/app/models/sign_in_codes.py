from datetime import datetime

from sqlalchemy.orm import Mapped, mapped_column

from app.db.base import Base


class SignInCode(Base):
    """The one outstanding sign-in code of an email address."""

    __tablename__ = "sign_in_codes"

    email: Mapped[str] = mapped_column(primary_key=True)
    code_hash: Mapped[str]
    attempt_count: Mapped[int] = mapped_column(default=0)
    expires_at: Mapped[datetime] = mapped_column(index=True)
