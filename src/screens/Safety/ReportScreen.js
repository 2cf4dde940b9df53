import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { Button, EmptyState, Notice, Screen, ScreenHeader } from '../../components/Common';
import {
  buildChoiceSchema,
  buildTextSchema,
  ChoiceField,
  FormFooter,
  TextField,
  useApiForm,
  useDiscardGuard,
} from '../../components/Form';
import { useCreateReport } from '../../hooks/useSafety';
import constraints from '../../services/api/constraints.json';
import { listReportReasons, REASON_ICONS } from './reportReasons';

const schema = z.object({
  reason: buildChoiceSchema(),
  details: buildTextSchema(constraints.ReportCreate.details, { isOptional: true }),
});

export function ReportScreen({ navigation, route }) {
  const { t } = useTranslation('safety');
  const { targetType, targetId, isOwnProfile } = route.params ?? {};
  const createReport = useCreateReport();
  const form = useApiForm({
    schema,
    defaultValues: { reason: null, details: '' },
    onSubmit: (values) => createReport.mutateAsync({ targetType, targetId, ...values }),
  });
  const isAlreadyReported = form.formError?.code === 'already_reported';
  const isReported = createReport.isSuccess || isAlreadyReported;
  useDiscardGuard(form, { isEnabled: !isReported });

  const reasons = listReportReasons({ targetType, isOwnProfile });
  const header = <ScreenHeader title={t([`report.titles.${targetType}`, 'report.label'])} />;

  if (reasons.length === 0) {
    return (
      <Screen header={header}>
        <EmptyState artwork={['search']} title={t('common:error.notFoundTitle')} />
      </Screen>
    );
  }

  if (isReported) {
    return (
      <Screen
        header={header}
        footer={<Button label={t('common:done')} onPress={() => navigation.goBack()} />}
      >
        <EmptyState
          artwork={['shield', 'check', 'bell']}
          title={t(isAlreadyReported ? 'report.duplicateTitle' : 'report.successTitle')}
          message={t('report.successMessage')}
        />
      </Screen>
    );
  }

  return (
    <Screen header={header} footer={<FormFooter form={form} submitLabel={t('report.submit')} />}>
      <ChoiceField
        control={form.control}
        name="reason"
        label={t('report.reasonLabel')}
        labelVariant="title"
        options={reasons.map((reason) => ({
          value: reason,
          label: t(`reasons.${reason}`),
          icon: REASON_ICONS[reason],
        }))}
      />
      <TextField
        control={form.control}
        name="details"
        label={t('report.detailsLabel')}
        placeholder={t('report.detailsPlaceholder')}
        maxLength={constraints.ReportCreate.details.maxLength}
        isOptional
        multiline
      />
      <Notice
        icon="shield-lock-outline"
        message={t('report.privacyNotice', { context: targetType })}
      />
    </Screen>
  );
}
