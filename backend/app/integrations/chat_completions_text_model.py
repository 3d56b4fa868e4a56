import httpx

from app.core.config import TextModelSettings


class ChatCompletionsTextModel:
    def __init__(self, http_client: httpx.AsyncClient, settings: TextModelSettings) -> None:
        self._http_client = http_client
