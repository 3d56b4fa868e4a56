import asyncio
from uuid import uuid4

import pytest

from app.integrations.safety_filter import SafetyVerdict
from app.models.posts import PostVisibility
from app.models.users import UserRole
from app.services.community.media_posts import FAN_ART_RATE_LIMIT
from tests.factories.follows import create_idol_follow
from tests.factories.idols import create_idol
from tests.factories.media import create_image_media, create_video_media
from tests.factories.posts import create_post
from tests.factories.users import create_user


@pytest.fixture
async def image(session, integrations, user):
    return await create_image_media(session, integrations, user)


@pytest.fixture
async def idol(session):
    return await create_idol(session, name="Aria")


@pytest.fixture
async def operator(session):
    return await create_user(session, role=UserRole.IDOL_OPERATOR)


@pytest.fixture
def operator_client(create_client, operator):
    return create_client(operator)


def build_request(*media, **fields):
    return {"clientRequestId": str(uuid4()), "mediaIds": [str(item.id) for item in media]} | fields


async def fetch_feed_posts(client, tab="discover"):
    return (await client.get("/feed", params={"tab": tab})).json()["items"]


async def test_fan_art_appears_in_discover(client, other_client, user, image, idol):
    await client.post("/posts", json=build_request(image, caption=" Tiny encore ", idolId=str(idol.id)))

    [post] = await fetch_feed_posts(other_client)
    assert (post["kind"], post["caption"]) == ("fan_art", "Tiny encore")
    assert (post["author"]["handle"], post["idol"]["name"]) == (user.handle, "Aria")


async def test_fan_art_keeps_the_order_of_media_ids(client, session, integrations, user):
    request = build_request(*[await create_image_media(session, integrations, user) for _ in range(4)])

    response = await client.post("/posts", json=request)

    assert [item["id"] for item in response.json()["media"]] == request["mediaIds"]


@pytest.mark.parametrize("is_ai_generated", [True, False])
async def test_ai_label_follows_the_media_not_the_request(client, session, integrations, user, is_ai_generated):
    media = await create_image_media(session, integrations, user, is_ai_generated=is_ai_generated)

    response = await client.post("/posts", json=build_request(media, isAiGenerated=not is_ai_generated))

    assert response.json()["isAiGenerated"] is is_ai_generated


async def test_concurrent_repeats_create_one_post(client, image):
    request = build_request(image)

    responses = await asyncio.gather(*(client.post("/posts", json=request) for _ in range(5)))

    [post] = await fetch_feed_posts(client)
    assert {response.json()["id"] for response in responses} == {post["id"]}


async def test_publishing_the_same_media_again_updates_its_post(client, image):
    await client.post("/posts", json=build_request(image, caption="First"))

    await client.post("/posts", json=build_request(image, caption="Second"))

    assert [post["caption"] for post in await fetch_feed_posts(client)] == ["Second"]


async def test_publishing_the_same_media_without_a_caption_keeps_the_caption(client, image):
    await client.post("/posts", json=build_request(image, caption="First"))

    response = await client.post("/posts", json=build_request(image))

    assert response.json()["caption"] == "First"


async def test_fan_art_over_the_rate_limit_returns_429(client, image):
    for _ in range(FAN_ART_RATE_LIMIT.amount):
        await client.post("/posts", json=build_request(image))

    response = await client.post("/posts", json=build_request(image))

    assert response.status_code == 429


async def test_media_of_another_user_returns_404(other_client, image):
    response = await other_client.post("/posts", json=build_request(image))

    assert response.status_code == 404


async def test_unknown_idol_returns_404(client, image):
    response = await client.post("/posts", json=build_request(image, idolId=str(uuid4())))

    assert response.status_code == 404


@pytest.mark.parametrize("media_count", [0, 5])
async def test_media_count_outside_the_limits_returns_422(client, media_count):
    response = await client.post("/posts", json=build_request(mediaIds=[str(uuid4()) for _ in range(media_count)]))

    assert response.status_code == 422


async def test_fan_art_accepts_one_video(client, session, integrations, user):
    video = await create_video_media(session, integrations, user)

    response = await client.post("/posts", json=build_request(video))

    assert response.json()["media"][0]["mime"] == "video/mp4"


async def test_video_with_an_image_returns_422(client, session, integrations, user, image):
    video = await create_video_media(session, integrations, user)

    response = await client.post("/posts", json=build_request(image, video))

    assert response.status_code == 422


async def test_unsafe_caption_is_blocked(client, integrations, image):
    integrations.text_safety_filter.flag_substring("unsafe")

    response = await client.post("/posts", json=build_request(image, caption="unsafe text"))

    assert response.json()["code"] == "content_blocked"


async def test_unsafe_image_creates_no_post(client, integrations, image):
    integrations.image_safety_filter.verdict = SafetyVerdict.UNSAFE

    await client.post("/posts", json=build_request(image))

    assert await fetch_feed_posts(client) == []


async def test_media_of_a_hidden_post_cannot_be_published_again(client, session, user, image):
    await create_post(session, user, media_ids=[image.id], visibility=PostVisibility.HIDDEN)

    response = await client.post("/posts", json=build_request(image))

    assert response.json()["code"] == "hidden_by_moderator"


async def test_idol_post_reaches_followers_without_naming_the_operator(client, operator_client, session, user, idol):
    await create_idol_follow(session, user, idol)

    await operator_client.post(f"/idols/{idol.id}/posts", json=build_request(caption="Thank you!"))

    [post] = await fetch_feed_posts(client, tab="following")
    assert (post["caption"], post["idol"]["name"], post["author"]) == ("Thank you!", "Aria", None)


@pytest.mark.parametrize("role", [UserRole.USER, UserRole.MODERATOR])
async def test_idol_post_requires_the_operator_role(create_client, session, idol, role):
    client = create_client(await create_user(session, role=role))

    response = await client.post(f"/idols/{idol.id}/posts", json=build_request(caption="Hello"))

    assert response.status_code == 403


async def test_empty_idol_post_returns_422(operator_client, idol):
    response = await operator_client.post(f"/idols/{idol.id}/posts", json=build_request(caption="  "))

    assert response.status_code == 422


async def test_concurrent_repeats_create_one_idol_post(operator_client, session, integrations, operator, idol):
    request = build_request(await create_image_media(session, integrations, operator))

    await asyncio.gather(*(operator_client.post(f"/idols/{idol.id}/posts", json=request) for _ in range(5)))

    assert len(await fetch_feed_posts(operator_client)) == 1


async def test_idol_post_outlives_the_operator(client, operator_client, session, integrations, operator, idol):
    image = await create_image_media(session, integrations, operator)
    await operator_client.post(f"/idols/{idol.id}/posts", json=build_request(image))

    await session.delete(operator)
    await session.commit()

    [post] = await fetch_feed_posts(client)
    assert post["media"][0]["id"] == str(image.id)
