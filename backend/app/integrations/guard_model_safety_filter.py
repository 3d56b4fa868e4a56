import httpx

from app.core.config import ModelSettings


class GuardModelSafetyFilter:
    def __init__(self, http_client: httpx.AsyncClient, settings: ModelSettings) -> None:
        self._http_client = http_client
