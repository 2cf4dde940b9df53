import { Stack } from '../../../components/Common';
import { ChoiceField, NumberField, TextField } from '../../../components/Form';
import { useFormat } from '../../../hooks/useFormat';
import { CoverageBanner } from '../CoverageBanner';
import { InvitedProviderNotice } from '../InvitedProviderNotice';

function QuestionField({ control, question: { id, type, text, options, unit } }) {
  const { localizeText } = useFormat();
  const props = {
    control,
    name: `answers.${id}`,
    label: localizeText(text),
    labelVariant: 'title',
  };

  if (type === 'choice') {
    const choices = options.map((option) => ({
      value: option.id,
      label: localizeText(option.text),
    }));
    return <ChoiceField {...props} options={choices} />;
  }
  if (type === 'text') return <TextField {...props} isOptional />;
  if (unit) return <NumberField {...props} isOptional unit={localizeText(unit)} />;
  return <NumberField {...props} isOptional variant="stepper" />;
}

export function QuestionsStep({ form, service }) {
  return (
    <>
      <InvitedProviderNotice form={form} />
      <CoverageBanner control={form.control} />
      <Stack gap="xxl">
        {service.questions.map((question) => (
          <QuestionField key={question.id} control={form.control} question={question} />
        ))}
      </Stack>
    </>
  );
}
