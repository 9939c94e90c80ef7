import { useIsFocused } from 'expo-router';
import { useEffect, useState } from 'react';

import { FormScreen } from '@/components/navigation/FormScreen';
import { navigateBack } from '@/components/navigation/routing';
import { useStoreSelector } from '@/store/hooks';
import { selectIsSignedIn, selectUser } from '@/store/slices/sessionSlice';

import { type CodeChallenge, CodeStep } from './CodeStep';
import { EmailStep } from './EmailStep';

export function SignInScreen() {
  const isFocused = useIsFocused();
  const isSignedIn = useStoreSelector(selectIsSignedIn);
  const expiredUser = useStoreSelector(selectUser);
  const [email, setEmail] = useState(expiredUser?.email ?? '');
  const [challenge, setChallenge] = useState<CodeChallenge>();

  useEffect(() => {
    if (isSignedIn && isFocused) navigateBack();
  }, [isSignedIn, isFocused]);

  return (
    <FormScreen icon="close">
      {challenge ? (
        <CodeStep challenge={challenge} onChangeEmail={() => setChallenge(undefined)} />
      ) : (
        <EmailStep email={email} onEmailChange={setEmail} onCodeSent={setChallenge} />
      )}
    </FormScreen>
  );
}
