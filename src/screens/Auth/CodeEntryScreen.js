import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import {
  ArtworkTile,
  Button,
  Notice,
  Row,
  Screen,
  ScreenHeader,
  Stack,
  Text,
} from '../../components/Common';
import { useSnackbar } from '../../context/FeedbackContext';
import { useRequestCode, useVerifyCode } from '../../hooks/useSignIn';
import { CODE_LENGTH, CodeInput } from './CodeInput';
import { ResendButton } from './ResendButton';

export function CodeEntryScreen({ navigation, route }) {
  const { email, resendAvailableAt } = route.params;
  const { t } = useTranslation('auth');
  const showSnackbar = useSnackbar();
  const requestCode = useRequestCode();
  const verifyCode = useVerifyCode();
  const [code, setCode] = useState('');
  const error = requestCode.error ?? verifyCode.error;

  function submitCode(completeCode) {
    requestCode.reset();
    verifyCode.mutate(
      { email, code: completeCode },
      { onError: ({ isNetworkError }) => setCode(isNetworkError ? completeCode : '') },
    );
  }

  function changeCode(nextCode) {
    // Each submission of a wrong code counts toward the lock, so none is sent twice.
    if (verifyCode.isPending || nextCode === code) return;
    setCode(nextCode);
    if (nextCode.length === CODE_LENGTH) submitCode(nextCode);
  }

  function resendCode() {
    verifyCode.reset();
    requestCode.mutate(email, {
      onSuccess: (result) => {
        navigation.setParams({ resendAvailableAt: result.resendAvailableAt });
        if (result.isNewCode) {
          setCode('');
          showSnackbar(t('code.resent'));
        } else {
          showSnackbar(t('code.alreadySent'), { tone: 'info' });
        }
      },
    });
  }

  return (
    <Screen
      header={<ScreenHeader />}
      footer={
        <Button
          label={verifyCode.error?.isNetworkError ? t('common:retry') : t('code.submit')}
          isBusy={verifyCode.isPending}
          isDisabled={code.length < CODE_LENGTH}
          onPress={() => submitCode(code)}
        />
      }
    >
      <ArtworkTile name="envelope" size={72} />
      <Stack gap="none">
        <Stack gap="sm">
          <Text variant="display" role="heading">
            {t('code.title')}
          </Text>
          <Text color="textSecondary">{t('code.description')}</Text>
        </Stack>
        <Row gap="none">
          <Text variant="bodyStrong">{email}</Text>
          <Button
            variant="text"
            size="small"
            label={t('code.changeEmail')}
            onPress={navigation.goBack}
          />
        </Row>
      </Stack>
      <CodeInput
        value={code}
        onChange={changeCode}
        isInvalid={error?.code === 'code_incorrect' && code === ''}
      />
      {error && <Notice tone="error" message={error.message} />}
      <Stack gap="none">
        <ResendButton
          key={resendAvailableAt}
          availableAt={resendAvailableAt}
          isBusy={requestCode.isPending}
          onPress={resendCode}
        />
        <Text variant="caption" color="textSecondary" align="center">
          {t('code.spamHint')}
        </Text>
      </Stack>
    </Screen>
  );
}
