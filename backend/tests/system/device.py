import re
from contextlib import asynccontextmanager
from uuid import uuid4

import httpx

from tests.fixtures.sockets import RecordingSocket
from tests.gen_job_requests import get_gen_job
from tests.polling import wait_until
from tests.system.polling import TIMEOUT_SECONDS, poll_until


def build_message_request(body, **fields):
    return {"clientRequestId": str(uuid4()), "body": body, **fields}


def create_http_client(api_url, access_token=None):
    return httpx.AsyncClient(
        base_url=api_url,
        headers={"Authorization": f"Bearer {access_token}"} if access_token else {},
        timeout=TIMEOUT_SECONDS,
        # A kept-alive connection would be stale after the API process restarts.
        limits=httpx.Limits(max_keepalive_connections=0),
        trust_env=False,
    )


def get_sign_in_code(email):
    return re.search(r"\d{6}", email.get_content()).group()


async def sign_in(deployment):
    """Create an account with the code that the SMTP server receives, and return the sign-in response."""
    address = f"{uuid4().hex}@example.com"
    async with create_http_client(deployment.first_api_url) as client:
        (await client.post("/auth/code", json={"email": address})).raise_for_status()
        [email] = [email for email in deployment.emails if email["To"] == address]
        response = await client.post("/auth/verify", json={"email": address, "code": get_sign_in_code(email)})
    return response.raise_for_status().json()


@asynccontextmanager
async def open_device(api_url, account):
    device = Device(api_url, account)
    async with device.http:
        await device.connect_socket()
        yield device
        await device.socket.disconnect()


class Device:
    """A signed-in app: an HTTP client and a socket, both connected to the API process at api_url."""

    def __init__(self, api_url, account):
        self._api_url = api_url
        self.account = account
        self.http = create_http_client(api_url, account["accessToken"])
        self.socket = RecordingSocket()

    async def connect_socket(self):
        await self.socket.disconnect()
        self.socket = RecordingSocket()
        handshake = {"token": self.account["accessToken"]}
        await self.socket.connect(self._api_url, auth=handshake, transports=["websocket"], wait_timeout=TIMEOUT_SECONDS)

    async def get_json(self, path):
        return (await self.http.get(path)).raise_for_status().json()

    async def post_json(self, path, body=None):
        return (await self.http.post(path, json=body)).raise_for_status().json()

    async def emit_event(self, event_name, payload):
        """Return the acknowledgement."""
        return await self.socket.call(event_name, payload, timeout=TIMEOUT_SECONDS)

    async def wait_for_event(self, event_name, **expected_fields):
        """Return the first payload of event_name that has expected_fields."""

        def find_payload():
            payloads = self.socket.get_payloads(event_name)
            return next((payload for payload in payloads if expected_fields.items() <= payload.items()), None)

        await wait_until(find_payload, TIMEOUT_SECONDS)
        return find_payload()

    async def create_chat(self):
        """Create an OC, and return the path of its messages."""
        oc = await self.post_json("/oc", {"name": "Mira"})
        return f"/oc/{oc['id']}/messages"

    async def create_room(self, guest):
        """Create a room that guest joins, and return its id."""
        room = await self.post_json("/rooms", {"name": "Starship Lullaby", "isPublic": True})
        await guest.post_json(f"/rooms/{room['id']}/join")
        return room["id"]

    async def list_message_bodies(self, messages_path):
        """Return the bodies, oldest first."""
        page = await self.get_json(messages_path)
        return [message["body"] for message in reversed(page["items"])]

    async def list_credit_amounts(self):
        """Return the amounts of the ledger entries, oldest first."""
        page = await self.get_json("/credits/entries")
        return [entry["amount"] for entry in reversed(page["items"])]

    async def wait_for_finished_job(self, job_id):
        return await poll_until(
            lambda: get_gen_job(self.http, job_id), lambda job: job["status"] in ("succeeded", "failed")
        )
