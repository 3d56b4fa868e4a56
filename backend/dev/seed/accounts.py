from app.models.users import User, UserRole
from dev.seed.context import SeedContext

TEST_LOGINS = {
    "creator@example.com": "creator with four OCs and chat history",
    "fan@example.com": "fan who follows idols",
    "new@example.com": "account with no content",
    "operator@example.com": "idol operator",
    "moderator@example.com": "moderator",
}

# (local part of the email address, display name, role, bio)
ACCOUNTS = [
    ("creator", "Kiki", UserRole.USER, "I make sleepy space girls and write about them at 2 a.m."),
    ("fan", "Mochi", UserRole.USER, "Front row in spirit. Drawing Aria until my hand gives up."),
    ("new", "Noa", UserRole.USER, ""),
    ("operator", "Backstage", UserRole.IDOL_OPERATOR, "News from behind the curtain."),
    ("moderator", "Usher", UserRole.MODERATOR, "Keeping the arena kind."),
    ("rue", "Rue", UserRole.USER, "Roleplay host. I always have one more plot twist."),
    ("tavi", "Tavi", UserRole.USER, "Sunset palettes and loud guitars."),
    ("inkwell", "Inkwell", UserRole.USER, "Slow stories about the hour after the encore."),
]


async def seed_accounts(context: SeedContext) -> None:
    for local_part, display_name, role, bio in ACCOUNTS:
        user = User(
            auth_subject=f"{local_part}@example.com",
            handle=display_name.lower(),
            display_name=display_name,
            is_profile_complete=True,
            role=role,
            bio=bio,
        )
        context.session.add(user)
        context.users_by_handle[user.handle] = user
