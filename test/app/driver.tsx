import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { AppState, TextInput } from 'react-native';
import { App } from '../../app/App';
import { PRODUCT_IDS } from '../../lib/subscription/billing';
import { fakePhone } from '../fakePhone';

/** Takes its value as typed text, and shows the app's wording of it as its placeholder. */
function TypedPicker({ label, text, value, onChange }) {
  return (
    <TextInput aria-label={label} placeholder={text} value={value ?? ''} onChangeText={onChange} />
  );
}

export async function launch(phone, Picker = TypedPicker) {
  jest.mocked(AppState.addEventListener).mockClear();
  render(<App services={{ ...phone, Picker }} />);
  await screen.findAllByRole('heading');
  return phone;
}

export async function openApp(records) {
  return launch(await fakePhone(records));
}

export async function openSubscribed(records) {
  const phone = await fakePhone(records);
  await phone.billing.purchase(PRODUCT_IDS.month);
  return launch(phone);
}

export function relaunch(phone) {
  screen.unmount();
  return launch(phone);
}

export async function returnToForeground() {
  await act(async () =>
    jest.mocked(AppState.addEventListener).mock.calls.forEach(([, listener]) => listener('active')),
  );
}

/** Presses the control whose label, or a line of whose text, starts with these words. */
export async function press(start, role = 'button') {
  const name = new RegExp(`^${start.replace(/[$()+.?]/g, '\\$&')}`);
  const controls = await screen.findAllByRole(role, { name });
  // A sheet is drawn after the screen that it covers.
  await act(async () => void fireEvent.press(controls.at(-1)));
}

export function choose(start) {
  return press(start, 'radio');
}

export function openTab(name) {
  return press(`${name}, tab`);
}

export async function openInsight(name) {
  await openTab('Insights');
  await press(name);
}

export async function type(label, text) {
  const fields = await screen.findAllByLabelText(label);
  await act(async () => fireEvent.changeText(fields.at(-1), text));
}

export async function switchOn(name) {
  const control = await screen.findByRole('switch', { name });
  await act(async () => fireEvent(control, 'valueChange', true));
}

export async function save() {
  await press('Save');
}

export function shown(text) {
  return screen.findByText(text);
}
