from functools import partial

import pytest

from app.core.errors import ForbiddenError
from app.models.posts import PostKind, PostVisibility
from app.services.community.post_publishing import publish_post, withdraw_post
from app.services.community.post_responses import load_post_response
from tests.factories.cards import create_card
from tests.factories.fanfics import create_snapshot
from tests.factories.media import create_image_media
from tests.factories.ocs import create_oc


@pytest.fixture
async def publish_oc_post(session, integrations, user):
    oc = await create_oc(session, user)
    return partial(publish_post, session, integrations, user, PostKind.OC_SHARE, oc.id)


async def test_repeated_publish_keeps_the_id_and_the_time(publish_oc_post):
    post = await publish_oc_post()
    expected_values = (post.id, post.created_at)

    repeated_post = await publish_oc_post()

    assert (repeated_post.id, repeated_post.created_at) == expected_values


async def test_publish_restores_a_withdrawn_post_with_its_likes(session, publish_oc_post):
    post = await publish_oc_post()
    post.like_count = 3
    await withdraw_post(session, post.ref_id)

    restored_post = await publish_oc_post()

    assert (restored_post.visibility, restored_post.like_count) == (PostVisibility.PUBLIC, 3)


async def test_withdrawing_a_hidden_post_does_not_allow_publishing_it(session, publish_oc_post):
    post = await publish_oc_post()
    post.visibility = PostVisibility.HIDDEN
    await withdraw_post(session, post.ref_id)

    with pytest.raises(ForbiddenError):
        await publish_oc_post()


async def test_oc_post_shows_the_current_name_and_image(session, integrations, user):
    oc = await create_oc(session, user)
    post = await publish_post(session, integrations, user, PostKind.OC_SHARE, oc.id)
    image = await create_image_media(session, integrations, user)
    oc.name, oc.main_media_id = "Juno", image.id

    response = await load_post_response(session, integrations, user, post.id)

    assert (response.oc.name, response.media[0].id) == ("Juno", image.id)


async def test_card_post_with_a_generated_image_has_the_ai_label(session, integrations, user):
    card = await create_card(session, user, await create_image_media(session, integrations, user, is_ai_generated=True))
    post = await publish_post(session, integrations, user, PostKind.CARD, card.id)

    response = await load_post_response(session, integrations, user, post.id)

    assert (response.card.id, response.is_ai_generated) == (card.id, True)


async def test_fanfic_post_shows_the_summary_of_its_snapshot(session, integrations, user):
    snapshot = await create_snapshot(session, user)
    post = await publish_post(session, integrations, user, PostKind.FANFIC, snapshot.id)

    response = await load_post_response(session, integrations, user, post.id)

    assert (response.fanfic.title, response.fanfic.excerpt) == (snapshot.title, snapshot.excerpt)
