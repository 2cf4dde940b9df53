import { useTranslation } from 'react-i18next';

import {
  hasDisplayableData,
  OfflineNotice,
  QueryFallback,
  Screen,
  ScreenHeader,
} from '../../components/Common';
import { FormFooter, FormSkeleton, useApiForm, useDiscardGuard } from '../../components/Form';
import { useSnackbar } from '../../context/FeedbackContext';
import { useOwnProviderProfile } from '../../hooks/useProviderProfile';
import { profileFieldNames, profileSchema, toFormValues } from './profileForm';
import { editableSectionNames, sections } from './sections';
import { useSubmitProfile } from './useSubmitProfile';

export function ProviderEditSectionScreen({ navigation, route }) {
  const { t } = useTranslation('providerSetup');
  const query = useOwnProviderProfile();
  // A deep link can name any section.
  const sectionName = editableSectionNames.find((name) => name === route.params.section) ?? 'about';
  const header = <ScreenHeader title={t(`sections.${sectionName}`)} />;

  if (!hasDisplayableData(query)) {
    return (
      <Screen header={header}>
        <QueryFallback query={query} skeleton={<FormSkeleton />} />
      </Screen>
    );
  }
  return (
    <SectionForm
      key={sectionName}
      header={header}
      section={sections[sectionName]}
      query={query}
      onSaved={navigation.goBack}
    />
  );
}

function SectionForm({ header, section: { Fields, valueNames }, query, onSaved }) {
  const { t } = useTranslation('providerSetup');
  const showSnackbar = useSnackbar();
  const submitProfile = useSubmitProfile();
  const pickValues = (source) => Object.fromEntries(valueNames.map((name) => [name, source[name]]));

  const form = useApiForm({
    schema: profileSchema.pick(Object.fromEntries(valueNames.map((name) => [name, true]))),
    defaultValues: pickValues(toFormValues(query.data)),
    fieldNames: profileFieldNames,
    onSubmit: async (sectionValues) => {
      // The whole profile is sent, and the cached one may lack a change from another phone.
      const { data: profile } = await query.refetch({ throwOnError: true });
      const savedValues = profileSchema.omit({ avatarUrl: true }).parse(toFormValues(profile));
      await submitProfile({ ...savedValues, ...sectionValues });
      showSnackbar(t('saved'));
      onSaved();
    },
  });
  useDiscardGuard(form);

  return (
    <Screen header={header} footer={<FormFooter form={form} submitLabel={t('common:save')} />}>
      <OfflineNotice query={query} />
      <Fields form={form} />
    </Screen>
  );
}
