class FakeImageModel:
    pass
