import secrets
from typing import Protocol


class SignInCodeGenerator(Protocol):
    def generate_code(self, email: str) -> str:
        """Return six digits."""


class RandomSignInCodeGenerator:
    def generate_code(self, email: str) -> str:
        return f"{secrets.randbelow(1_000_000):06d}"
