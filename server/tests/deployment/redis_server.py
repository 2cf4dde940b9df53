import subprocess
from contextlib import contextmanager
from signal import SIGCONT, SIGSTOP

from redis import Redis, RedisError

from civar.realtime.managers import REDIS_CHANNEL
from dev.ports import find_free_port
from dev.waiting import wait_until


class RedisServer:
    """A redis-server process that belongs to the test."""

    def __init__(self, directory):
        port = find_free_port()
        self.url = f"redis://127.0.0.1:{port}"
        self.command = ["redis-server", "--bind", "127.0.0.1", "--port", str(port), "--save", ""]
        self.directory = directory

    def start(self):
        self.process = subprocess.Popen(self.command, cwd=self.directory, stdout=subprocess.DEVNULL)
        wait_until(lambda: self.count_subscribers() is not None)

    def kill(self):
        self.process.kill()
        self.process.wait()

    def count_subscribers(self):
        try:
            with Redis.from_url(self.url) as redis:
                return redis.pubsub_numsub(REDIS_CHANNEL)[0][1]
        except RedisError:
            return None

    @contextmanager
    def simulate_crash(self):
        self.kill()
        try:
            yield
        finally:
            self.start()

    @contextmanager
    def simulate_hang(self):
        self.process.send_signal(SIGSTOP)
        try:
            yield
        finally:
            self.process.send_signal(SIGCONT)
