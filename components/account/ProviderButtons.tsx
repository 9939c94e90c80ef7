import { AuthRequest, makeRedirectUri } from 'expo-auth-session';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { ActionButton } from '@/components/ui/ActionButton';
import { AppText } from '@/components/ui/AppText';
import { getErrorText } from '@/components/ui/errorText';
import { InlineError } from '@/components/ui/InlineError';
import { useAsyncAction } from '@/hooks/useAsyncAction';
import { usePalette } from '@/hooks/usePalette';
import { useServices } from '@/hooks/useServices';
import type { SignInProvider } from '@/lib/api.gen';
import { useGetConfigQuery } from '@/store/api/accountEndpoints';
import { isApiError } from '@/store/api/apiError';
import { useStoreDispatch, useStoreSelector } from '@/store/hooks';
import { selectIsOffline } from '@/store/slices/deviceSlice';
import { signInWithOidcCode } from '@/store/thunks/session';

import type { CodeChallenge } from './CodeStep';

interface ProviderButtonsProps {
  /** Called when the provider's email belongs to an account, whose owner must confirm the link. */
  onLinkRequired: (challenge: CodeChallenge) => Promise<void>;
}

/** A button for each provider that the server has configured. */
export function ProviderButtons({ onLinkRequired }: ProviderButtonsProps) {
  const { t } = useTranslation();
  const palette = usePalette();
  const isOffline = useStoreSelector(selectIsOffline);
  const { data: config } = useGetConfigQuery(undefined, { skip: isOffline });
  if (!config?.signInProviders.length) return null;

  const line = <View style={[styles.line, { backgroundColor: palette.border }]} />;
  return (
    <>
      <View style={styles.divider}>
        {line}
        <AppText variant="secondary" color="secondaryText">
          {t('account.or')}
        </AppText>
        {line}
      </View>
      {config.signInProviders.map((provider) => (
        <ProviderButton key={provider.id} provider={provider} onLinkRequired={onLinkRequired} />
      ))}
    </>
  );
}

function ProviderButton({
  provider,
  onLinkRequired,
}: ProviderButtonsProps & { provider: SignInProvider }) {
  const { t } = useTranslation();
  const dispatch = useStoreDispatch();
  const { server } = useServices();
  const [errorMessage, setErrorMessage] = useState<string>();

  async function signInWithProvider() {
    setErrorMessage(undefined);
    // The Dueout server acts as the authorization server, and itself talks to the provider.
    const redirectUri = makeRedirectUri({ path: 'sign-in' });
    const request = new AuthRequest({ clientId: 'dueout', redirectUri });
    const response = await request.promptAsync({
      authorizationEndpoint: `${server.baseUrl}/auth/oidc/${provider.id}/authorize`,
    });

    if (response.type === 'error' && response.params.error !== 'access_denied') {
      setErrorMessage(t('errors.sign_in_failed'));
    }
    if (response.type !== 'success') return;
    try {
      await dispatch(
        signInWithOidcCode({
          code: response.params.code ?? '',
          codeVerifier: request.codeVerifier ?? '',
          redirectUri,
        }),
      );
    } catch (error) {
      const details =
        isApiError(error) && error.code === 'identity_link_required' ? error.details : undefined;
      if (!details?.email) throw error;
      await onLinkRequired({ email: details.email, linkToken: details.linkToken });
    }
  }

  const [startSignIn, isPending] = useAsyncAction(signInWithProvider, (error) =>
    setErrorMessage(getErrorText(error)),
  );

  return (
    <>
      <ActionButton
        variant="outline"
        icon="person-circle-outline"
        label={t('account.continueWith', { provider: provider.name })}
        isBusy={isPending}
        onPress={startSignIn}
      />
      {errorMessage && <InlineError message={errorMessage} />}
    </>
  );
}

const styles = StyleSheet.create({
  divider: { flexDirection: 'row', alignItems: 'center', gap: 12 },
  line: { flex: 1, height: 1 },
});
