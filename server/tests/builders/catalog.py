from civar.catalog.entries import derive_id


def get_service_id(slug):
    return str(derive_id("service", slug))


def get_category_id(slug):
    return str(derive_id("category", slug))
