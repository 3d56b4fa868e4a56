import socket
from uuid import uuid4

from app.integrations.job_queue import CeleryJobQueue


async def test_unreachable_broker_is_logged_instead_of_raised(caplog):
    job_id = uuid4()
    # A bound socket that does not listen refuses connections.
    with socket.socket() as broker_socket:
        broker_socket.bind(("127.0.0.1", 0))
        job_queue = CeleryJobQueue(f"redis://127.0.0.1:{broker_socket.getsockname()[1]}/0")

        await job_queue.enqueue_gen_job(job_id)

    assert f"GenJob {job_id} was not enqueued" in caplog.text
