import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { ListRow, RowGroup } from '../../components/Common';
import { useFormat } from '../../hooks/useFormat';
import { useOwnPortfolio } from '../../hooks/usePortfolio';
import { useWeeklyHoursRows } from '../../hooks/useWeeklyHoursRows';
import { Routes } from '../../navigation/routeNames';
import { formatPlaceName } from '../../utils/placeName';
import { joinDetails } from '../../utils/text';
import { editableSectionNames } from './sections';

const MAX_LISTED_SERVICE_COUNT = 3;

/** A row for each part of `profile`, with a summary of what it holds. */
export function SectionRows({ profile }) {
  const { t } = useTranslation('providerSetup');
  const { localizeText } = useFormat();
  const navigation = useNavigation();
  const itemCount = useOwnPortfolio().data?.items.length;
  const hoursRows = useWeeklyHoursRows(profile.weeklyHours).filter((row) => row.isOpen);

  const serviceNames = profile.services.map(({ service }) => localizeText(service.name));
  const listedNames = serviceNames.slice(0, MAX_LISTED_SERVICE_COUNT).join(', ');
  const unlistedCount = serviceNames.length - MAX_LISTED_SERVICE_COUNT;
  const callSetting = t(profile.showPhone ? 'hub.callsAllowed' : 'hub.callsOff');
  const rows = {
    about: { icon: 'account-outline', tone: 'accent', summary: t('hub.aboutSummary') },
    services: {
      icon: 'toolbox-outline',
      tone: 'warning',
      summary: unlistedCount > 0 ? `${listedNames} +${unlistedCount}` : listedNames,
    },
    area: {
      icon: 'map-marker-radius-outline',
      tone: 'info',
      summary: joinDetails([formatPlaceName(profile), `${profile.radiusKm} km`]),
    },
    hours: {
      icon: 'clock-outline',
      tone: 'success',
      summary: hoursRows.map((row) => `${row.days} ${row.times}`).join('\n'),
    },
    contact: {
      icon: 'phone-outline',
      tone: 'accent',
      summary: profile.phone && joinDetails([profile.formattedPhone, callSetting]),
    },
  };

  return (
    <RowGroup>
      {editableSectionNames.map((section) => (
        <ListRow
          key={section}
          icon={rows[section].icon}
          tone={rows[section].tone}
          title={t(`sections.${section}`)}
          subtitle={rows[section].summary || t('hub.notSet')}
          onPress={() => navigation.navigate(Routes.ProviderEditSection, { section })}
        />
      ))}
      <ListRow
        icon="image-multiple-outline"
        tone="info"
        title={t('portfolio:title')}
        subtitle={itemCount ? t('hub.itemCount', { count: itemCount }) : t('hub.portfolioSummary')}
        onPress={() => navigation.navigate(Routes.Portfolio)}
      />
    </RowGroup>
  );
}
