import {useTranslation} from 'react-i18next';
import {KeyboardAvoidingView, ScrollView, StatusBar, StyleSheet} from 'react-native';
import {SafeAreaView} from 'react-native-safe-area-context';

import {Box} from '@components/Box/Box';
import {BrandMark} from '@components/BrandMark/BrandMark';
import {Button} from '@components/Button/Button';
import {Notice} from '@components/Notice/Notice';
import {Text} from '@components/Text/Text';
import {FormTextField} from '@components/TextField/FormTextField';
import {CURRENT_PASSWORD_INPUT, EMAIL_INPUT} from '@components/TextField/inputPresets';
import {LAYOUT, useTheme} from '@theme/theme';

import {useSignInScreen} from './useSignInScreen';

export function SignInScreen() {
  const {t} = useTranslation();
  const {isDark} = useTheme();
  const {control, submit, isSubmitting, formError, ...screen} = useSignInScreen();

  return (
    <KeyboardAvoidingView behavior="padding" style={styles.fill}>
      <StatusBar barStyle={isDark ? 'light-content' : 'dark-content'} />
      <SafeAreaView style={styles.fill}>
        <ScrollView contentContainerStyle={styles.centred} keyboardShouldPersistTaps="handled">
          <Box width="100%" maxWidth={LAYOUT.formWidth} gap="md" padding="xl">
            <Box alignItems="center" gap="xs" marginBottom="md">
              <BrandMark size={96} />
              <Text variant="display" color="blue" role="heading" marginTop="xs">
                {t('common.appName')}
              </Text>
              <Text color="textSecond" textAlign="center" maxWidth={260}>
                {t('auth.tagline')}
              </Text>
            </Box>
            {screen.hasSessionExpired && <Notice tone="amber" message={t('auth.sessionExpired')} />}
            <FormTextField
              {...EMAIL_INPUT}
              control={control}
              name="email"
              label={t('auth.email')}
              enterKeyHint="next"
              submitBehavior="submit"
              onSubmitEditing={screen.focusPassword}
            />
            <Box>
              <FormTextField
                {...CURRENT_PASSWORD_INPUT}
                control={control}
                name="password"
                label={t('auth.password')}
                enterKeyHint="done"
                onSubmitEditing={submit}
              />
              <Box alignSelf="flex-end">
                <Button
                  variant="text"
                  isCompact
                  label={t('auth.forgotPassword')}
                  onPress={screen.openRequestCode}
                />
              </Box>
            </Box>
            {formError !== undefined && <Notice tone="red" message={formError} />}
            <Button label={t('auth.signIn')} isBusy={isSubmitting} onPress={submit} />
            <Button variant="outline" label={t('auth.useCode')} onPress={screen.openEnterCode} />
          </Box>
        </ScrollView>
      </SafeAreaView>
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  fill: {flex: 1},
  centred: {flexGrow: 1, alignItems: 'center', justifyContent: 'center'},
});
