import httpx

from app.core.config import ImageModelSettings


class HttpImageModel:
    def __init__(self, http_client: httpx.AsyncClient, settings: ImageModelSettings) -> None:
        self._http_client = http_client
