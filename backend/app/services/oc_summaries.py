from app.models.ocs import Oc
from app.schemas.ocs import OcSummary
from app.services.media_access import MediaResponsesById


def build_oc_summary(oc: Oc, media_by_id: MediaResponsesById) -> OcSummary:
    """media_by_id must have been loaded with oc.image_media_id."""
    return OcSummary(id=oc.id, name=oc.name, image=media_by_id.get(oc.image_media_id))
