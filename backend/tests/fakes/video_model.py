class FakeVideoModel:
    pass
