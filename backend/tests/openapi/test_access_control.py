import re
from uuid import uuid4

import pytest

from app.models.users import UserRole
from tests.factories.users import create_user
from tests.openapi.operations import OPERATIONS_BY_LABEL, PUBLIC_LABELS, STAFF_ROLES_BY_LABEL


async def send_empty_request(client, label):
    method, path_template = label.split()
    return await client.request(method, re.sub(r"{\w+}", str(uuid4()), path_template))


async def test_every_route_except_public_ones_refuses_missing_token(create_client):
    client = create_client()

    responses = {label: await send_empty_request(client, label) for label in OPERATIONS_BY_LABEL}

    assert {label for label, response in responses.items() if response.status_code != 401} == PUBLIC_LABELS


@pytest.mark.parametrize("role", UserRole)
async def test_role_is_refused_by_exactly_the_staff_routes_of_other_roles(create_client, session, role):
    # Each request has its own user, because one route revokes the token.
    responses = {
        label: await send_empty_request(create_client(await create_user(session, role=role)), label)
        for label in OPERATIONS_BY_LABEL
    }

    expected_labels = {label for label, staff_role in STAFF_ROLES_BY_LABEL.items() if staff_role is not role}
    assert {label for label, response in responses.items() if response.status_code == 403} == expected_labels
