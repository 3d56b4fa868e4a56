from datetime import UTC, datetime, timedelta


class FakeClock:
    """System time plus an adjustable offset, so that consecutive timestamps remain distinct."""

    def __init__(self):
        self._offset = timedelta()

    def get_time(self):
        return datetime.now(UTC) + self._offset

    def set_time(self, time):
        self._offset = time - datetime.now(UTC)

    def advance_time(self, duration):
        self._offset += duration
