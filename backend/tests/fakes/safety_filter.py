from app.integrations.safety_filter import SafetyVerdict


class FakeTextSafetyFilter:
    """Approves text unless it contains a flagged substring. Raises error if that is set."""

    def __init__(self):
        self.classified_texts = []
        self.error = None
        self._verdicts_by_substring = {}

    def flag_substring(self, substring, verdict=SafetyVerdict.UNSAFE):
        self._verdicts_by_substring[substring] = verdict

    async def classify_text(self, text):
        if self.error:
            raise self.error
        self.classified_texts.append(text)
        verdicts = (verdict for substring, verdict in self._verdicts_by_substring.items() if substring in text)
        return next(verdicts, SafetyVerdict.SAFE)


class FakeImageSafetyFilter:
    """Returns verdict for every image. Raises error if that is set."""

    def __init__(self):
        self.classified_images = []
        self.error = None
        self.verdict = SafetyVerdict.SAFE

    async def classify_image(self, jpeg_content):
        if self.error:
            raise self.error
        self.classified_images.append(jpeg_content)
        return self.verdict
