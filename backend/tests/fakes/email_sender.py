from types import SimpleNamespace


class FakeEmailSender:
    def __init__(self):
        self.emails = []

    async def send_email(self, recipient, subject, body):
        self.emails.append(SimpleNamespace(recipient=recipient, subject=subject, body=body))
