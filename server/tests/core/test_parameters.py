from datetime import timedelta

from sqlalchemy import select

from civar.core.parameters import NOW


def test_now_is_evaluated_at_each_execution_of_a_statement(server, advance_clock):
    statement = select(NOW)
    with server.open_session() as session:
        first_time = session.scalar(statement)
        advance_clock(days=1)

        assert session.scalar(statement) - first_time >= timedelta(days=1)
