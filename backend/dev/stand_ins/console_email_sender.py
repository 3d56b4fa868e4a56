class ConsoleEmailSender:
    async def send_email(self, recipient: str, subject: str, body: str) -> None:
        print(f"To: {recipient}\nSubject: {subject}\n\n{body}", flush=True)
