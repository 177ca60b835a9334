import { expect, type Schemas, test } from './support/test';

test('dragging a step reorders the template', async ({ app, firm, page }) => {
  const template = await firm.createTemplate();
  await app.signIn(firm.admin);
  await app.pressButton(/^Look over your templates/);
  await app.pressButton(/^Three steps/);

  // The list accepts a drag once it has measured its rows and positioned them absolutely.
  const handle = page.getByTestId('step-handle-1');
  await expect(handle.locator('xpath=ancestor::*[contains(@style, "position:")][1]')).toHaveCSS(
    'position',
    'absolute',
  );
  await handle.hover();
  await page.mouse.down();
  await expect(async () => {
    const target = await page.getByTestId('step-handle-3').boundingBox();
    await page.mouse.move(target!.x + target!.width / 2, target!.y + target!.height, { steps: 10 });
    const draggedStep = await app.getField('Step 1').boundingBox();
    const lastStep = await app.getField('Step 3').boundingBox();
    expect(draggedStep!.y).toBeGreaterThan(lastStep!.y);
  }).toPass();
  await page.mouse.up();
  await expect(app.getField('Step 3')).toHaveValue('Collect documents');
  await app.pressButton('Save template');
  await expect(app.getText('Template saved')).toBeVisible();

  const saved = await firm.admin.api.get<Schemas['TemplateRead']>(`/templates/${template.id}`);
  expect(saved.steps.map((step) => step.title)).toEqual([
    'Prepare return',
    'Review return',
    'Collect documents',
  ]);
});
