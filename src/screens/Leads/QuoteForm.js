import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { Button, Notice, Screen, ScreenHeader, Text } from '../../components/Common';
import { FormFooter, useApiForm, useDiscardGuard } from '../../components/Form';
import { useSnackbar } from '../../context/FeedbackContext';
import { useIsOnline } from '../../hooks/useIsOnline';
import { useSaveQuote } from '../../hooks/useLeads';
import { LeadSummaryCard } from './LeadSummaryCard';
import { QuoteDurationField } from './QuoteDurationField';
import { QuoteMessageField } from './QuoteMessageField';
import { QuotePriceField } from './QuotePriceField';
import { getQuoteFormValues, quoteSchema } from './quoteSchema';
import { QuoteTermsFields } from './QuoteTermsFields';
import { useLeadActions } from './useLeadActions';

/** Sends a quote on `lead`, or edits the one that the provider has already sent. */
export function QuoteForm({ lead }) {
  const { t } = useTranslation('leads');
  const navigation = useNavigation();
  const showSnackbar = useSnackbar();
  const isOnline = useIsOnline();
  const saveQuote = useSaveQuote(lead);
  const { withdrawQuote, isWithdrawing } = useLeadActions();
  const isEditing = lead.quote !== null;

  const form = useApiForm({
    schema: quoteSchema,
    // A cached lead can be out of date. Its refetch updates the fields that are still untouched.
    values: getQuoteFormValues(lead.quote),
    resetOptions: { keepDirtyValues: true },
    onSubmit: async (terms) => {
      await saveQuote.mutateAsync(terms);
      showSnackbar(t(isEditing ? 'form.updated' : 'form.sent'));
      navigation.goBack();
    },
  });
  useDiscardGuard(form);

  return (
    <Screen
      header={<ScreenHeader title={t(isEditing ? 'editQuote' : 'form.title')} />}
      footer={
        <FormFooter form={form} submitLabel={t(isEditing ? 'form.saveChanges' : 'form.send')} />
      }
    >
      <LeadSummaryCard lead={lead} />
      {!isOnline && <Notice tone="warning" icon="wifi-off" message={t('form.offline')} />}
      <QuotePriceField control={form.control} lead={lead} />
      <QuoteDurationField control={form.control} />
      <QuoteTermsFields control={form.control} />
      <QuoteMessageField control={form.control} lastMessage={lead.lastQuoteMessage} />
      <Text variant="caption" color="textSecondary" align="center">
        {t(isEditing ? 'form.editNote' : 'form.sendNote')}
      </Text>
      {isEditing && (
        <Button
          label={t('withdraw.confirm')}
          variant="destructiveText"
          isBusy={isWithdrawing}
          onPress={() => withdrawQuote(lead, { onEditInstead: () => form.setFocus('priceTry') })}
        />
      )}
    </Screen>
  );
}
