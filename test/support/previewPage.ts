import type { Page } from '@playwright/test';
import type { FakeDeviceState } from '../../dev/fakes/fakeDevice';

/** Opens the app alone, reset to `scenario`. */
export async function openApp(page: Page, scenario: string, parameters = {}) {
  await page.goto(`/app?${new URLSearchParams({ scenario, ...parameters })}`);
  await page.getByRole('button').first().waitFor();
}

export function pressControl(page: Page, role, name: string | RegExp) {
  return page.getByRole(role, { name, exact: true }).last().click();
}

export async function pressButtons(page: Page, ...names: (string | RegExp)[]) {
  for (const name of names) {
    await pressControl(page, 'button', name);
  }
}

export function openTab(page: Page, name: string) {
  return pressControl(page, 'tab', name);
}

export function getField(page: Page, name: string) {
  return page.getByRole('textbox', { name, exact: true });
}

export async function fillNewHold(page: Page, title: string, price: string) {
  await pressButtons(page, 'Add a hold');
  await getField(page, 'Title').fill(title);
  await getField(page, 'Price').fill(price);
}

/** Calls a method of `window.devControls`. */
export function callControl(page: Page, methodName: string, ...args: unknown[]) {
  return page.evaluate(([name, values]) => window.devControls[name](...values), [methodName, args]);
}

export function setDeviceState(page: Page, state: Partial<FakeDeviceState>) {
  return page.evaluate(changes => window.devControls.device.setState(changes), state);
}
