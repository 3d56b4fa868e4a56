class ArtworkImageModel:
    pass
