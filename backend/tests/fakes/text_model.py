import asyncio

from app.integrations.text_model import ModelOutput


class FakeTextModel:
    """Outputs chunks, then raises error if that is set. An asyncio.Event among chunks pauses it until set."""

    def __init__(self):
        self.chunks = ["Hello there. ", "How are you?"]
        self.is_truncated = False
        self.error = None
        self.proactive_errors_by_oc_id = {}
        self.chat_contexts = []
        self.story_contexts = []
        self.open_stream_count = 0

    def stream_reply(self, context):
        return self._stream_chunks(context, self.chat_contexts)

    async def generate_proactive_message(self, context):
        if error := self.proactive_errors_by_oc_id.get(context.oc.id):
            raise error
        texts = [output.text async for output in self.stream_reply(context)]
        return ModelOutput("".join(texts), self.is_truncated)

    def stream_continuation(self, context):
        return self._stream_chunks(context, self.story_contexts)

    async def _stream_chunks(self, context, received_contexts):
        received_contexts.append(context)
        self.open_stream_count += 1
        try:
            for chunk in self.chunks:
                if isinstance(chunk, asyncio.Event):
                    await chunk.wait()
                else:
                    yield ModelOutput(chunk)
                    # Yields to the event loop, as a network read does.
                    await asyncio.sleep(0)
            if self.error:
                raise self.error
            yield ModelOutput("", self.is_truncated)
        finally:
            self.open_stream_count -= 1
