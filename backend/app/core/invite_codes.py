import re
import secrets
import unicodedata

INVITE_CODE_LENGTH = 8
# Omits 0, 1, I, L and O, which are easy to confuse.
_ALPHABET = "23456789ABCDEFGHJKMNPQRSTUVWXYZ"
_THREE_LETTERS_PATTERN = re.compile(r"[A-Z]{3}")


def generate_invite_code() -> str:
    """Return a random code without three consecutive letters, which could spell an offensive word."""
    while True:
        code = "".join(secrets.choice(_ALPHABET) for _ in range(INVITE_CODE_LENGTH))
        if not _THREE_LETTERS_PATTERN.search(code):
            return code


def normalize_invite_code(code: str) -> str:
    """Convert lowercase and full-width characters in code, and drop its separators."""
    return re.sub(r"[^0-9A-Z]", "", unicodedata.normalize("NFKC", code).upper())
