import { fireEvent, screen } from '@testing-library/react-native';
import { flushUpdates, pressControl } from './render-app';

export function buildSignInRoutes(account) {
  return {
    'POST /auth/request': {},
    'POST /auth/verify': { token: 'new-token', account },
    'GET /me': account,
  };
}

export async function requestCode(email = 'ada@example.org') {
  fireEvent.changeText(screen.getByLabelText('Email'), email);
  await pressControl('Send code');
}

export async function enterCode(text = '012345') {
  fireEvent.changeText(screen.getByLabelText('Six-digit code'), text);
  await flushUpdates();
}
