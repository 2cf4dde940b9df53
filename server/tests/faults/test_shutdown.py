from signal import SIGTERM

from dev.waiting import TIMEOUT_SECONDS
from tests.builders.accounts import create_customer
from tests.builders.quote_requests import post_quote_request
from tests.processes import LiveSocket, pause_at_insert, start_live_server


def test_sigterm_closes_sockets_and_finishes_running_requests(deployment, fault_database_url):
    with start_live_server(deployment) as server:
        customer = create_customer(server)
        with (
            LiveSocket(customer) as socket,
            pause_at_insert(
                fault_database_url, "quote_requests", lambda: post_quote_request(customer)
            ) as running_request,
        ):
            server.process.process.terminate()
            socket.wait_until_disconnected()

        assert running_request.result().is_success
        assert server.process.process.wait(TIMEOUT_SECONDS) == -SIGTERM
        assert server.list_log_records(level="error") == []
