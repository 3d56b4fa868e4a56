from uuid import uuid4

import pytest

from app.services.text_generation.conversation_locks import lock_conversation


async def test_lock_expires_within_10_seconds_unless_renewed(integrations):
    async with lock_conversation(integrations, uuid4(), uuid4()):
        [lock_key] = await integrations.redis.keys()

        assert 0 < await integrations.redis.ttl(lock_key) <= 10


async def test_lock_is_released_after_an_exception(integrations):
    with pytest.raises(RuntimeError):
        async with lock_conversation(integrations, uuid4(), uuid4()):
            raise RuntimeError

    assert await integrations.redis.keys() == []


async def test_lock_of_another_user_does_not_block_the_owner(integrations, chat, other_user):
    async with lock_conversation(integrations, other_user.id, chat.oc.id):
        response = await chat.send_message()

    assert response.status_code == 200
