import schemathesis

from app.export_openapi import build_openapi_document
from app.models.users import UserRole

_schema = schemathesis.openapi.from_dict(build_openapi_document())

# A label is a method and a path template, such as "GET /oc/{oc_id}".
OPERATIONS_BY_LABEL = {result.ok().label: result.ok() for result in _schema.get_all_operations()}

PUBLIC_LABELS = {
    "GET /health",
    "GET /policy",
    "POST /auth/code",
    "POST /auth/verify",
    # The signature in the query authorizes this request.
    "GET /media/{media_id}/{variant}",
}

STAFF_ROLES_BY_LABEL = {
    "POST /idols/{idol_id}/posts": UserRole.IDOL_OPERATOR,
    "GET /reports": UserRole.MODERATOR,
    "POST /reports/{report_id}/hide": UserRole.MODERATOR,
    "POST /reports/{report_id}/dismiss": UserRole.MODERATOR,
}
