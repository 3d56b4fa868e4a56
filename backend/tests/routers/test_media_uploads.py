import pytest
from sqlalchemy import func, select

from app.models.media import Media
from app.services.media.media_uploads import MAX_IMAGE_BYTES, MAX_VIDEO_BYTES, UPLOAD_RATE_LIMIT
from tests.factories.media import build_image_bytes, build_video_bytes

CHUNK_BYTES = 1024 * 1024
MULTIPART_HEADERS = {"Content-Type": "multipart/form-data; boundary=boundary"}
PART_HEADER = b'--boundary\r\nContent-Disposition: form-data; name="file"; filename="file"\r\n\r\n'


class UnboundedBody:
    """A multipart body whose file starts with file_prefix and never ends."""

    def __init__(self, file_prefix):
        self.file_prefix = file_prefix
        self.sent_byte_count = 0

    async def __aiter__(self):
        yield PART_HEADER + self.file_prefix
        while True:
            self.sent_byte_count += CHUNK_BYTES
            yield bytes(CHUNK_BYTES)


def upload_file(client, content, filename="upload", content_type="application/octet-stream"):
    return client.post("/media", files={"file": (filename, content, content_type)})


async def test_upload_media_returns_the_image(client):
    response = await upload_file(client, build_image_bytes((40, 50)))

    assert response.status_code == 201
    assert response.json().items() >= {"mime": "image/png", "width": 40, "height": 50, "durationSec": None}.items()


async def test_upload_media_converts_a_mov_video_to_mp4(client):
    response = await upload_file(client, build_video_bytes(duration_sec=2, container_format="mov"))

    assert response.json().items() >= {"mime": "video/mp4", "durationSec": 2}.items()


async def test_upload_media_serves_the_processed_content(client):
    response = await upload_file(client, build_image_bytes() + b"trailing data")

    assert (await client.get(response.json()["url"])).content == build_image_bytes()


async def test_upload_media_detects_the_type_from_the_bytes(client):
    response = await upload_file(client, build_image_bytes(image_format="JPEG"), "clip.mp4", "video/mp4")

    assert response.json()["mime"] == "image/jpeg"


async def test_upload_media_accepts_an_image_at_the_size_limit(client):
    response = await upload_file(client, build_image_bytes().ljust(MAX_IMAGE_BYTES, b"\0"))

    assert response.status_code == 201


async def test_upload_media_accepts_a_video_at_the_size_limit(client):
    response = await upload_file(client, build_video_bytes().ljust(MAX_VIDEO_BYTES, b"\0"))

    assert response.status_code == 201


@pytest.mark.parametrize("content", [b"", b"plain text", b"\0\0\0\x18ftypheic\0\0\0\0mif1heic"])
async def test_upload_media_stores_nothing_for_an_unsupported_file(client, session, content):
    response = await upload_file(client, content, "photo.png", "image/png")

    assert (response.status_code, response.json()["code"]) == (422, "media_unsupported")
    assert await session.scalar(select(func.count(Media.id))) == 0


@pytest.mark.parametrize(
    ("build_prefix", "max_bytes"), [(build_image_bytes, MAX_IMAGE_BYTES), (build_video_bytes, MAX_VIDEO_BYTES)]
)
async def test_upload_media_stops_reading_an_oversized_file(client, build_prefix, max_bytes):
    body = UnboundedBody(build_prefix())

    response = await client.post("/media", content=body, headers=MULTIPART_HEADERS)

    assert (response.status_code, response.json()["code"]) == (413, "media_too_large")
    assert body.sent_byte_count == max_bytes


async def test_upload_media_rejects_an_oversized_content_length_before_reading(client):
    body = UnboundedBody(build_video_bytes())
    headers = MULTIPART_HEADERS | {"Content-Length": str(2 * MAX_VIDEO_BYTES)}

    response = await client.post("/media", content=body, headers=headers)

    assert (response.status_code, body.sent_byte_count) == (413, 0)


async def test_upload_media_authenticates_before_reading(create_client):
    body = UnboundedBody(build_image_bytes())

    response = await create_client().post("/media", content=body, headers=MULTIPART_HEADERS)

    assert (response.status_code, body.sent_byte_count) == (401, 0)


async def test_upload_media_applies_the_rate_limit_before_reading(client, integrations, user):
    for _ in range(UPLOAD_RATE_LIMIT.amount):
        await integrations.rate_limiter.enforce_limit(UPLOAD_RATE_LIMIT, "upload_media", user.id)
    body = UnboundedBody(build_image_bytes())

    response = await client.post("/media", content=body, headers=MULTIPART_HEADERS)

    assert (response.status_code, body.sent_byte_count) == (429, 0)


async def test_upload_media_holds_no_database_connection_while_reading(app, client):
    connection_counts = []

    async def stream_body():
        yield PART_HEADER
        connection_counts.append(app.state.engine.pool.checkedout())
        yield build_image_bytes() + b"\r\n--boundary--\r\n"

    response = await client.post("/media", content=stream_body(), headers=MULTIPART_HEADERS)

    assert (response.status_code, connection_counts) == (201, [0])


@pytest.mark.parametrize(
    "request_options",
    [
        {},
        {"json": {"file": "text"}},
        {"files": {"photo": ("photo.png", b"content")}},
        {"content": b"not multipart", "headers": MULTIPART_HEADERS},
    ],
    ids=["no_body", "json", "other_field", "malformed"],
)
async def test_upload_media_returns_422_without_a_file_field(client, request_options):
    response = await client.post("/media", **request_options)

    assert (response.status_code, response.json()["code"]) == (422, "validation_failed")
