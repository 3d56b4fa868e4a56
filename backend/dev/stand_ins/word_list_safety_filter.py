import re

from app.integrations.safety_filter import SafetyVerdict

SELF_HARM_PATTERN = re.compile(r"\b(suicide|self[- ]harm|(kill|hurt|cut) myself|want to die)\b|死にたい", re.IGNORECASE)
UNSAFE_PATTERN = re.compile(r"\b(nsfw|nude|naked|sex|sexy|sexual|porn|gore)\b", re.IGNORECASE)


class WordListSafetyFilter:
    """Flags a few words, so that the refusal and support states are reachable. Approves every image."""

    async def classify_text(self, text: str) -> SafetyVerdict:
        if SELF_HARM_PATTERN.search(text):
            return SafetyVerdict.SELF_HARM
        return SafetyVerdict.UNSAFE if UNSAFE_PATTERN.search(text) else SafetyVerdict.SAFE

    async def classify_image(self, jpeg_content: bytes) -> SafetyVerdict:
        return SafetyVerdict.SAFE
