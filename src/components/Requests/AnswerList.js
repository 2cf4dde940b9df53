import { useFormat } from '../../hooks/useFormat';
import { Stack, Text } from '../Common';

/** `answers` has the shape of a request's `answerDetails`. */
export function AnswerList({ answers }) {
  const { formatNumber, localizeText } = useFormat();

  function formatAnswer({ value, optionText, unit }) {
    if (optionText) return localizeText(optionText);
    if (typeof value === 'string') return value;
    return unit ? `${formatNumber(value)} ${localizeText(unit)}` : formatNumber(value);
  }

  return answers.map((answer) => (
    <Stack key={answer.questionId} gap="none" accessible>
      <Text variant="caption" color="textSecondary">
        {localizeText(answer.questionText)}
      </Text>
      <Text variant="bodyStrong">{formatAnswer(answer)}</Text>
    </Stack>
  ));
}
