import { act, fireEvent, screen } from '@testing-library/react-native';
import { TAB_ROLE } from '../../src/components/tabRole';
import { flushPromises } from './testEnvironment';

/** Presses the control with that role and accessible name, and waits for the app to react. */
export async function pressControl(role, name) {
  const control = await screen.findByRole(role, { name });
  await act(async () => {
    fireEvent.press(control);
    await flushPromises();
  });
  await act(flushPromises);
}

export function pressButton(name) {
  return pressControl('button', name);
}

export function openTab(name) {
  return pressControl(TAB_ROLE, name);
}

export function getTab(name) {
  return screen.getByRole(TAB_ROLE, { name });
}

/** Replaces the text of the field in one change, as a paste does. */
export async function fillField(label, text) {
  const field = await screen.findByLabelText(label);
  await act(async () => {
    fireEvent.changeText(field, text);
    await flushPromises();
  });
}

export async function fillNewHold(title, price) {
  await pressButton('Add a hold');
  await fillField('Title', title);
  await fillField('Price', price);
}

export async function addHold(title, price) {
  await fillNewHold(title, price);
  await pressButton('Save');
}

export async function decideHold(title, choice) {
  await pressButton(`Decide on ${title}`);
  await pressButton(choice);
}
