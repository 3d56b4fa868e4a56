class FakeJobQueue:
    def __init__(self):
        self.job_ids = []

    async def enqueue_gen_job(self, job_id):
        self.job_ids.append(job_id)
