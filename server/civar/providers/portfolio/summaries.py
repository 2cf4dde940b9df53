from civar.models.portfolio import CertificationState, PortfolioItem
from civar.photos.urls import build_photo_url
from civar.providers.portfolio.schemas import OwnPortfolioItem, PublicPortfolioItem


def build_public_item(item: PortfolioItem) -> PublicPortfolioItem:
    return PublicPortfolioItem(
        id=item.id,
        title=item.title,
        description=item.description,
        photo_urls=[build_photo_url(photo_id) for photo_id in item.photo_ids],
        is_certification=item.certification_state is not None,
        cert_verified=item.certification_state is CertificationState.VERIFIED,
        created_at=item.created_at,
    )


def build_own_item(item: PortfolioItem) -> OwnPortfolioItem:
    return OwnPortfolioItem(
        **dict(build_public_item(item)),
        certification_state=item.certification_state,
        document_url=build_photo_url(item.document_photo_id),
        hidden=item.hidden,
    )
