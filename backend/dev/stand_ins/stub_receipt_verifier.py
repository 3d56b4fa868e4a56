class StubReceiptVerifier:
    pass
