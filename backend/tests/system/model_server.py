import asyncio
import json
from base64 import b64encode

from aiohttp import web

from tests.factories.media import build_image_bytes, build_video_bytes

FIRST_SENTENCE = "The stage lights dim."
FULL_TEXT = f"{FIRST_SENTENCE} She takes a bow."


class ScriptedModelServer:
    """Serves the text, guard, image and video routes on a loopback port.

    Clearing is_responsive blocks a text stream after FIRST_SENTENCE, and an image request before its response.
    While is_failing is true, a generation request gets a 500 response that quotes the request body.
    """

    def __init__(self, port):
        self.url = f"http://127.0.0.1:{port}/v1"
        self.is_responsive = asyncio.Event()
        self.open_image_request_count = 0
        self._port = port
        app = web.Application()
        app.router.add_post("/v1/chat/completions", self._complete_chat)
        app.router.add_post("/v1/images/generations", self._generate_image)
        app.router.add_post("/v1/videos", self._create_video)
        app.router.add_route("*", "/v1/videos/video-1", self._get_video_status)
        app.router.add_get("/v1/videos/video-1/content", self._get_video_content)
        self._runner = web.AppRunner(app, handler_cancellation=True, access_log=None)
        self.reset_state()

    def reset_state(self):
        self.is_responsive.set()
        self.is_failing = False

    async def start(self):
        await self._runner.setup()
        await web.TCPSite(self._runner, "127.0.0.1", self._port).start()

    async def stop(self):
        await self._runner.cleanup()

    async def _complete_chat(self, request):
        is_guard_request = not (await request.json()).get("stream")
        if is_guard_request:
            return web.json_response({"choices": [{"message": {"content": "safe"}}]})
        await self._raise_if_failing(request)
        response = web.StreamResponse(headers={"Content-Type": "text/event-stream"})
        await response.prepare(request)
        # A sentence is approved once the next one has begun.
        split_index = len(FIRST_SENTENCE) + len(" She")
        await response.write(_encode_stream_event(FULL_TEXT[:split_index], finish_reason=None))
        await self.is_responsive.wait()
        await response.write(_encode_stream_event(FULL_TEXT[split_index:], finish_reason="stop"))
        return response

    async def _generate_image(self, request):
        await self._raise_if_failing(request)
        self.open_image_request_count += 1
        try:
            await self.is_responsive.wait()
        finally:
            self.open_image_request_count -= 1
        return web.json_response({"data": [{"b64_json": b64encode(build_image_bytes()).decode()}]})

    async def _create_video(self, request):
        return web.json_response({"id": "video-1", "status": "queued"})

    async def _get_video_status(self, request):
        return web.json_response({"id": "video-1", "status": "completed"})

    async def _get_video_content(self, request):
        return web.Response(body=build_video_bytes(), content_type="video/mp4")

    async def _raise_if_failing(self, request):
        if self.is_failing:
            raise web.HTTPInternalServerError(text=await request.text())


def _encode_stream_event(text, finish_reason):
    event = {"choices": [{"delta": {"content": text}, "finish_reason": finish_reason}]}
    return f"data: {json.dumps(event)}\n\n".encode()
