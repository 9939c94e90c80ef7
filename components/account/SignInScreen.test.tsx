import { screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';

import { advanceTime, enterText, pressButton, renderApp } from '@/test/components/renderApp';
import { createUniqueEmail, readEmailCode } from '@/test/serverClient';
import { createTestServices } from '@/test/testServices';

/** Returns the mailed code. */
async function openCodeStep() {
  const email = createUniqueEmail();
  await renderApp({ url: '/settings' });
  await pressButton('Sign in');
  await enterText('Email', email);
  await pressButton('Email me a code');
  return readEmailCode(email);
}

function buildWrongCode(code: string) {
  return code.replace(/\d/g, (digit) => String((Number(digit) + 1) % 10));
}

describe('the email step', () => {
  it('shows and announces an invalid address', async () => {
    const expected = 'Enter an email address like you@example.com.';
    await renderApp({ url: '/sign-in' });
    await enterText('Email', 'sam.example.com');

    await pressButton('Email me a code');

    expect(screen.getByText(expected)).toBeOnTheScreen();
    expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith(expected);
  });

  it('keeps the address when the server is unreachable', async () => {
    await renderApp({ url: '/sign-in', services: createTestServices({ networkMode: 'offline' }) });
    await enterText('Email', 'sam@example.com');

    await pressButton('Email me a code');

    expect(screen.getByText(/^Can’t reach Dueout/)).toBeOnTheScreen();
    expect(screen.getByLabelText('Email')).toHaveDisplayValue('sam@example.com');
  });
});

describe('the code field', () => {
  it('asks for one-time code autofill and the number pad', async () => {
    await openCodeStep();

    expect(screen.getByLabelText('Sign-in code').props).toMatchObject({
      autoComplete: 'one-time-code',
      autoFocus: true,
      inputMode: 'numeric',
    });
  });

  it('has no prop that hides the Paste menu or cuts pasted text', async () => {
    await openCodeStep();

    expect(screen.getByLabelText('Sign-in code')).not.toHaveProp('caretHidden');
    expect(screen.getByLabelText('Sign-in code')).not.toHaveProp('maxLength');
  });

  it('signs in with a pasted code that contains a space', async () => {
    const code = await openCodeStep();

    await enterText('Sign-in code', `${code.slice(0, 3)} ${code.slice(3)}`);

    expect(screen.getByText('Synced just now')).toBeOnTheScreen();
  });

  it.each([2, 6])('signs in with a code pasted after %d wrong digits', async (digitCount) => {
    const code = await openCodeStep();
    const wrongDigits = buildWrongCode(code).slice(0, digitCount);
    await enterText('Sign-in code', wrongDigits);

    await enterText('Sign-in code', wrongDigits + code);

    expect(screen.getByText('Synced just now')).toBeOnTheScreen();
  });

  it('explains a wrong code', async () => {
    const code = await openCodeStep();

    await enterText('Sign-in code', buildWrongCode(code));

    expect(screen.getByText(/^That code is wrong/)).toBeOnTheScreen();
  });
});

describe('resending', () => {
  it('is disabled during the countdown', async () => {
    await openCodeStep();

    await advanceTime(10_000);

    expect(screen.getByRole('button', { name: 'Send a new code in 20 s' })).toBeDisabled();
  });

  it('counts the time during which timers were paused', async () => {
    await openCodeStep();
    jest.setSystemTime(Date.now() + 29_000);

    await advanceTime(1_000);

    expect(screen.getByRole('button', { name: 'Send a new code' })).toBeEnabled();
  });

  it('restarts the countdown', async () => {
    await openCodeStep();
    await advanceTime(30_000);

    await pressButton('Send a new code');

    expect(screen.getByRole('button', { name: 'Send a new code in 30 s' })).toBeDisabled();
  });
});
