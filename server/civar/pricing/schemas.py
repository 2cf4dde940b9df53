from civar.core.schemas import Schema


class PriceGuide(Schema):
    """The quartiles of recent final prices for one service in one province."""

    province: str
    period_days: int
    job_count: int
    p25_try: int
    median_try: int
    p75_try: int
