from email import message_from_bytes

import httpx


class ScriptedMediaModelServer:
    """Answers each request with the next of responses, raising it if it is an exception, and then with 204."""

    def __init__(self, *responses):
        self.requests = []
        self.http_client = httpx.AsyncClient(transport=httpx.MockTransport(self._handle_request))
        self._responses = iter(responses)

    def _handle_request(self, request):
        self.requests.append(request)
        response = next(self._responses, httpx.Response(204))
        if isinstance(response, Exception):
            raise response
        return response


def get_multipart_values(request, field_name):
    message = message_from_bytes(f"Content-Type: {request.headers['Content-Type']}\r\n\r\n".encode() + request.content)
    return [
        part.get_payload(decode=True)
        for part in message.get_payload()
        if part.get_param("name", header="Content-Disposition") == field_name
    ]
