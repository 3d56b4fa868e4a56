class ArtworkVideoModel:
    pass
