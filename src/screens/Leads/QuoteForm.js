import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { Button, Card, Notice, Screen, ScreenHeader, Text } from '../../components/Common';
import { FormFooter, useApiForm, useDiscardGuard } from '../../components/Form';
import { LeadHeading } from '../../components/Leads/LeadHeading';
import { useSnackbar } from '../../context/FeedbackContext';
import { useIsOnline } from '../../hooks/useIsOnline';
import { useSaveQuote } from '../../hooks/useLeads';
import { QuotePriceFields } from './QuotePriceFields';
import { getQuoteFormValues, quoteSchema } from './quoteSchema';
import { QuoteTextFields } from './QuoteTextFields';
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
      <Card>
        <LeadHeading lead={lead} />
        <Text variant="caption" numberOfLines={3}>
          {lead.description}
        </Text>
      </Card>
      {!isOnline && <Notice tone="warning" icon="wifi-off" message={t('form.offline')} />}
      <QuotePriceFields control={form.control} lead={lead} />
      <QuoteTextFields form={form} lastMessage={lead.lastQuoteMessage} />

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
