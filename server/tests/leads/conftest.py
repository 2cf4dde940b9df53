from tests.quotes.conftest import customer, provider, quote, quote_request

__all__ = ["customer", "provider", "quote", "quote_request"]
