import pytest
from schemathesis import GenerationMode

from app.models.users import UserRole
from tests.factories.users import create_user
from tests.openapi.generated_requests import build_unstorable_variants, generate_requests, send_request, substitute_ids
from tests.openapi.operations import OPERATIONS_BY_LABEL, STAFF_ROLES_BY_LABEL
from tests.openapi.resources import create_resources

LABELS_WITH_INPUT = [
    label
    for label, operation in OPERATIONS_BY_LABEL.items()
    if operation.body or operation.query or operation.path_parameters
]

# These operations require a secret or a media file, which random data never matches.
ALWAYS_REFUSED_LABELS = {
    "POST /auth/verify",
    "POST /media",
    "GET /media/{media_id}/{variant}",
}
REFUSAL_STATUS_CODES = {400, 401, 403, 404, 405, 422}


@pytest.mark.parametrize("label", LABELS_WITH_INPUT)
async def test_generated_requests_cause_no_server_error(create_client, session, integrations, label):
    operation = OPERATIONS_BY_LABEL[label]
    user = await create_user(session, role=STAFF_ROLES_BY_LABEL.get(label, UserRole.USER))
    client = create_client(user)
    ids_by_field_name = await create_resources(session, integrations, user, operation.path)
    fixed_path_parameters = {"code": ids_by_field_name["invite_code"]} if "{code}" in label else None
    valid_requests = generate_requests(operation, GenerationMode.POSITIVE, fixed_path_parameters)
    invalid_requests = generate_requests(operation, GenerationMode.NEGATIVE)
    unstorable_requests = build_unstorable_variants(valid_requests)

    status_codes = set()
    # The valid requests are last, because one of them may delete the resource.
    for request in [*unstorable_requests, *invalid_requests, *valid_requests]:
        response = await send_request(client, operation, substitute_ids(request, ids_by_field_name))
        assert not response.is_server_error, ascii(request)
        status_codes.add(response.status_code)
        # Resets the rate limits.
        await integrations.redis.flushdb()

    assert status_codes - REFUSAL_STATUS_CODES or label in ALWAYS_REFUSED_LABELS, "No request reached the service"
