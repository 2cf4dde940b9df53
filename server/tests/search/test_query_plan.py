"""Guards the plan that keeps search time independent of the number of providers."""

import pytest
from sqlalchemy import event

from tests.builders.accounts import create_customer
from tests.builders.catalog import get_category_id
from tests.builders.locations import KADIKOY
from tests.harness import read_json

ALL_FILTERS = {"category": get_category_id("cleaning"), "minRating": 4, "availableNow": True}


def explain_search(customer, path, filters):
    """Return the plan of the route's last statement, with its parameters."""
    server, executions = customer.server, []

    def record(_connection, _cursor, statement, parameters, *_arguments):
        executions.append((statement, parameters))

    app_engine = server.runtime.database.engine.sync_engine
    event.listen(app_engine, "before_cursor_execute", record)
    read_json(customer.get(path, params={**KADIKOY, **filters}))
    event.remove(app_engine, "before_cursor_execute", record)

    statement, parameters = executions[-1]
    with server.engine.begin() as connection:
        # A table this small is otherwise cheapest to read whole.
        connection.exec_driver_sql("SET LOCAL enable_seqscan = off")
        return "\n".join(connection.exec_driver_sql(f"EXPLAIN {statement}", parameters).scalars())


@pytest.mark.parametrize("path", ["/providers", "/providers/pins"])
def test_the_index_serves_the_order_and_every_filter(server, path):
    plan = explain_search(create_customer(server), path, ALL_FILTERS)

    _, index_scan = plan.split("Index Scan using ix_provider_profiles_search")
    _, index_condition, index_order, *_ = index_scan.splitlines()
    for column in ("search_position", "catalog_numbers", "search_rating", "available_now"):
        assert column in index_condition
    assert "Order By: (search_position <->" in index_order
