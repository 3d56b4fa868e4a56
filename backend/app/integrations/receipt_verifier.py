from typing import Protocol


class ReceiptVerifier(Protocol):
    pass
