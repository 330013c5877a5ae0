import { expect, type Page } from '@playwright/test';
import { getTextbox } from './appActions';

export async function fillTextboxes(page: Page, valuesByLabel: Record<string, string>) {
  for (const [label, value] of Object.entries(valuesByLabel)) await getTextbox(page, label).fill(value);
}

export async function expectTextboxValues(page: Page, valuesByLabel: Record<string, string>) {
  for (const [label, value] of Object.entries(valuesByLabel)) await expect(getTextbox(page, label)).toHaveValue(value);
}
