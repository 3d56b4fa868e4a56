class FakeTextModel:
    pass
