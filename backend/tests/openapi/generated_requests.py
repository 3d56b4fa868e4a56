"""Generates requests with schemathesis. A request is a dict with the keys path, query, content_type and body."""

import json
import re
from collections import defaultdict
from urllib.parse import quote, unquote, urlencode
from uuid import UUID, uuid4

from hypothesis import HealthCheck, Phase, given, seed, settings
from requests import Request

RANDOM_SEED = 20_270_109
EXAMPLE_COUNT = 15
VARIED_REQUESTS_PER_FIELD = 3
# PostgreSQL cannot store NUL, and UTF-8 cannot encode a lone surrogate.
UNSTORABLE_CHARACTERS = ("\x00", "\ud83d")
UUID_PATTERN = re.compile(r"[0-9a-f]{8}(-[0-9a-f]{4}){3}-[0-9a-f]{12}", re.IGNORECASE)


def generate_requests(operation, generation_mode, fixed_path_parameters=None):
    requests = []

    @seed(RANDOM_SEED)
    @settings(
        max_examples=EXAMPLE_COUNT,
        phases=[Phase.generate],
        database=None,
        deadline=None,
        suppress_health_check=list(HealthCheck),
    )
    @given(operation.as_strategy(generation_mode, path_parameters=fixed_path_parameters))
    def collect_request(case):
        request = _convert_case(case)
        if request not in requests:
            requests.append(request)

    collect_request()
    return requests


def build_unstorable_variants(requests):
    """Append each unstorable character to each string field, in copies of the first requests that have the field."""
    requests_by_field_name = defaultdict(list)
    for request in requests:
        for field_name in _list_string_fields(request):
            requests_by_field_name[field_name].append(request)
    return [
        _append_to_field(request, field_name, character)
        for field_name, field_requests in requests_by_field_name.items()
        for request in field_requests[:VARIED_REQUESTS_PER_FIELD]
        for character in UNSTORABLE_CHARACTERS
    ]


def substitute_ids(request, ids_by_field_name):
    """Replace each UUID with the id for its field, or with a new one, so that no request is treated as a resend."""

    def substitute_id(field_name, text):
        if not UUID_PATTERN.fullmatch(text):
            return text
        if field_name == "targetId":
            field_name = f"{request['body'].get('targetType')}_target_id"
        return str(ids_by_field_name.get(field_name, uuid4()))

    return _map_strings(request, substitute_id)


async def send_request(client, operation, request):
    """Encodes the request here, because httpx raises an error for a lone surrogate."""
    path_parameters = {name: quote(value, safe="", errors="surrogatepass") for name, value in request["path"].items()}
    query = urlencode(request["query"], doseq=True, errors="surrogatepass")
    url = f"{operation.path.format(**path_parameters)}?{query}"
    content = request["body"] if isinstance(request["body"], bytes) else json.dumps(request["body"])
    return await client.request(
        operation.method, url, content=content, headers={"Content-Type": request["content_type"]}
    )


def _convert_case(case):
    """Every UUID becomes the nil UUID, so that requests that differ only in their ids are equal."""
    arguments = case.as_transport_kwargs(base_url="http://test")
    encoded_request = Request(**arguments).prepare()
    request = {
        "path": {name: unquote(str(value)) for name, value in case.path_parameters.items()},
        "query": arguments["params"] or {},
        "content_type": encoded_request.headers.get("Content-Type", "application/json"),
        "body": arguments.get("json", encoded_request.body or b""),
    }
    return _map_strings(request, lambda _, text: UUID_PATTERN.sub(str(UUID(int=0)), text))


def _list_string_fields(request):
    field_names = set()
    _map_strings(request, lambda field_name, _: field_names.add(field_name))
    return sorted(field_names - {"content_type"})


def _append_to_field(request, field_name, suffix):
    return _map_strings(request, lambda name, text: text + suffix if name == field_name else text)


def _map_strings(value, transform, field_name=None):
    """Return a copy of value with each nested string replaced by transform(field_name, string)."""
    if isinstance(value, dict):
        return {name: _map_strings(item, transform, name) for name, item in value.items()}
    if isinstance(value, list):
        return [_map_strings(item, transform, field_name) for item in value]
    return transform(field_name, value) if isinstance(value, str) else value
