"""Bound parameters for statements that are built once.

Building a large statement and its cache key takes more CPU time than PostgreSQL takes to run it.
"""

from sqlalchemy import DateTime, Uuid, bindparam

from civar.core.clock import get_now

# Evaluated at each execution.
NOW = bindparam("execution_time", callable_=get_now, type_=DateTime(timezone=True))
VIEWER_ID = bindparam("viewer_id", type_=Uuid)
PROVIDER_ID = bindparam("provider_id", type_=Uuid)
REQUEST_ID = bindparam("request_id", type_=Uuid)
QUOTE_ID = bindparam("quote_id", type_=Uuid)
JOB_ID = bindparam("job_id", type_=Uuid)
