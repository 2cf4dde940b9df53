"""Real `civar serve` processes on loopback, for tests and benchmarks."""

import secrets
import subprocess
import sys
import tempfile
from collections.abc import Iterator
from contextlib import contextmanager
from dataclasses import dataclass, field
from pathlib import Path

import httpx2

from dev.ports import find_free_port
from dev.smtp_server import LocalSmtpServer
from dev.waiting import TIMEOUT_SECONDS, wait_until

CIVAR_EXECUTABLE = Path(sys.executable).with_name("civar")


class ServerProcess:
    """Restarts on the same port, and appends its output to `log_path`."""

    process: subprocess.Popen[bytes]

    def __init__(self, command: list[str], environment: dict[str, str], directory: Path) -> None:
        port = find_free_port()
        self.url = f"http://127.0.0.1:{port}"
        self.command = [*command, "--port", str(port)]
        self.environment = environment
        self.log_path = directory / f"server-{port}.log"

    def start(self) -> None:
        with self.log_path.open("ab") as log_file:
            self.process = subprocess.Popen(
                self.command,
                env=self.environment,
                cwd=self.log_path.parent,
                stdout=log_file,
                stderr=log_file,
            )
        wait_until(self.is_ready)

    def is_ready(self) -> bool:
        if (exit_code := self.process.poll()) is not None:
            raise RuntimeError(f"The server exited with {exit_code}:\n{self.log_path.read_text()}")
        try:
            return httpx2.get(f"{self.url}/health/ready").is_success
        except httpx2.TransportError:
            return False

    def stop(self) -> None:
        self.process.terminate()
        self.process.wait(TIMEOUT_SECONDS)

    def kill(self) -> None:
        self.process.kill()
        self.process.wait(TIMEOUT_SECONDS)


@dataclass
class Deployment:
    """What server processes share: the settings, an SMTP server and a temporary directory."""

    environment: dict[str, str]
    smtp_server: LocalSmtpServer
    directory: Path
    processes: list[ServerProcess] = field(default_factory=list)

    def start_server(self, *options: str, executable: Path = CIVAR_EXECUTABLE) -> ServerProcess:
        """Run `civar serve` with `options`, and wait until it is ready."""
        command = [str(executable), "serve", *options]
        process = ServerProcess(command, self.environment, self.directory)
        self.processes.append(process)
        process.start()
        return process


@contextmanager
def create_deployment(database_url: str, **environment_overrides: str) -> Iterator[Deployment]:
    """Yield a deployment on `database_url`, and stop all of its processes on exit."""
    smtp_server = LocalSmtpServer()
    with tempfile.TemporaryDirectory() as directory:
        photo_directory = Path(directory, "photos")
        photo_directory.mkdir()
        environment = {
            "DATABASE_URL": database_url,
            "SECRET_KEY": secrets.token_hex(32),
            "PHOTO_DIRECTORY": str(photo_directory),
            "OPERATOR_NAME": "Civar (demo)",
            "SUPPORT_EMAIL": "support@example.com",
            "SMTP_HOST": "127.0.0.1",
            "SMTP_PORT": str(smtp_server.port),
            "SMTP_SECURITY": "none",
            "SMTP_SENDER": "civar@example.com",
            **environment_overrides,
        }
        deployment = Deployment(environment, smtp_server, Path(directory))
        smtp_server.start()
        try:
            yield deployment
        finally:
            for process in deployment.processes:
                process.stop()
            smtp_server.stop()
