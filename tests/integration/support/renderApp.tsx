import { act, render, screen } from '@testing-library/react-native';

import { App } from '@/App';

import { createTestPhone, type TestPhone, type TestPhoneOptions } from './testPhone';

export async function launchApp(phone: TestPhone) {
  render(<App services={phone.services} />);
  await screen.findAllByRole('heading');
}

export async function renderApp(options?: TestPhoneOptions) {
  const phone = await createTestPhone(options);
  await launchApp(phone);
  return phone;
}

/** Terminates the app without letting it write anything more, then launches it again. */
export async function relaunchApp(phone: TestPhone) {
  await act(phone.dropConnection);
  await screen.unmountAsync();
  await launchApp(phone);
}
