import { expect, type Locator } from '@playwright/test';

import type { AppDriver } from './AppDriver';

interface JobForm {
  clientName: string;
  templateName: string;
  assigneeName: string;
  reviewerName: string;
  dueDate?: string;
}

export function getStep(app: AppDriver, title: string): Locator {
  return app.page.getByRole('checkbox', { name: title, exact: true });
}

export async function expectStatus(app: AppDriver, label: string): Promise<void> {
  await expect(app.getButton(`Status: ${label}`)).toBeVisible();
}

export async function tickSteps(app: AppDriver, titles: string[]): Promise<void> {
  for (const title of titles) {
    await getStep(app, title).click();
    await expect(getStep(app, title)).toBeChecked();
  }
}

/** Opens a job from the Jobs tab. */
export async function openJob(app: AppDriver, clientName: string): Promise<void> {
  await app.openTab('Jobs');
  await app.pressButton(new RegExp(`^${clientName}`));
}

/** Fills and saves the Job editor, starting from the Dashboard of a firm without jobs. */
export async function createJobInEditor(app: AppDriver, form: JobForm): Promise<void> {
  await app.pressButton('Create job');
  await app.pressButton(/^Client\b/);
  await app.page.getByRole('radio', { name: form.clientName }).click();
  await app.selectOption('Template', form.templateName);
  await app.selectOption('Assignee', form.assigneeName);
  await app.selectOption('Reviewer', form.reviewerName);
  if (form.dueDate) {
    await app.pressButton(/^Due date/);
    await app.pickDate(form.dueDate);
  } else {
    await expect(app.getText(/^Federal deadline/)).toBeVisible();
  }
  await app.pressButton('Create job');
}

/** Logs time on the job that is open. `duration` is what a user would type. */
export async function logTime(app: AppDriver, duration: string): Promise<void> {
  await app.pressButton('Log time');
  await app.getField('Time worked').fill(duration);
  await app.pressButton('Save');
  await expect(app.getField('Time worked')).toBeHidden();
}
