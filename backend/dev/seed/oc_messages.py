from datetime import timedelta
from uuid import uuid4

from app.models.oc_messages import OcMessage, OcMessageSender
from dev.seed.chat_transcripts import CONVERSATIONS_BY_OC_NAME, MEMORIES_BY_OC_NAME, Conversation
from dev.seed.context import SeedContext

MESSAGE_INTERVAL = timedelta(seconds=40)


async def seed_oc_messages(context: SeedContext) -> None:
    now = context.integrations.clock.get_time()
    for oc_name, conversations in CONVERSATIONS_BY_OC_NAME.items():
        oc = context.ocs_by_name[oc_name]
        oc.memories = MEMORIES_BY_OC_NAME[oc_name]
        for conversation in conversations:
            for index, message in enumerate(_build_messages(conversation)):
                message.oc_id = oc.id
                message.created_at = oc.last_activity_at = now - conversation.age + index * MESSAGE_INTERVAL
                message.read_at = message.created_at if conversation.exchanges else None
                if message.proactive:
                    oc.last_proactive_at = message.created_at
                context.session.add(message)


def _build_messages(conversation: Conversation) -> list[OcMessage]:
    messages = []
    if conversation.proactive_message:
        messages.append(OcMessage(sender=OcMessageSender.OC, body=conversation.proactive_message, proactive=True))
    for user_text, reply_text in conversation.exchanges:
        client_request_id = uuid4()
        messages.append(OcMessage(sender=OcMessageSender.USER, body=user_text, client_request_id=client_request_id))
        if reply_text:
            messages.append(OcMessage(sender=OcMessageSender.OC, body=reply_text, client_request_id=client_request_id))
    return messages
