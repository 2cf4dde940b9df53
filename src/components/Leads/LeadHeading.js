import { useFormat } from '../../hooks/useFormat';
import { formatDistrictName } from '../../utils/placeName';
import { joinDetails } from '../../utils/text';
import { ArtworkTile, Row, TitleBlock } from '../Common';

/** The service of `lead`, over its district, distance and age. */
export function LeadHeading({ lead, variant = 'heading' }) {
  const { formatDistance, formatRelativeTime, localizeText } = useFormat();
  const subtitle = joinDetails([
    formatDistrictName(lead),
    formatDistance(lead.distanceKm),
    formatRelativeTime(lead.createdAt),
  ]);

  return (
    <Row gap="md">
      <ArtworkTile name={lead.service.artwork} size={48} />
      <TitleBlock title={localizeText(lead.service.name)} subtitle={subtitle} variant={variant} />
    </Row>
  );
}
