import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { createDeferred } from '../../../test/deferred';
import { buildPage, FIRM_ID } from '../../../test/factories';
import { createFakeServer, FakeServerError } from '../../../test/fakeServer';
import { actAndFlush, flushPromises } from '../../../test/flush';
import { fillFields, pressButton } from '../../../test/formActions';
import { renderScreen } from '../../../test/render';
import { FULL_TAX_ID_MESSAGE } from '../../domain/taxId';
import { api } from '../../services/base';
import type { Template } from '../../services/templates';
import { TemplateEditorScreen } from './TemplateEditorScreen';
import { TemplatesScreen } from './TemplatesScreen';

const collectStep = { title: 'Collect statements', needsReview: false };
const reviewStep = { title: 'Review financials', needsReview: true };
const template: Template = {
  id: 'template-id',
  firmId: FIRM_ID,
  name: 'Monthly close',
  jobType: 'bookkeeping',
  taxForm: null,
  budgetMinutes: 180,
  steps: [collectStep, reviewStep],
};

function createServer(templates = [template]) {
  const server = createFakeServer();
  server.on('GET /templates', () => buildPage(templates));
  server.on('POST /templates', () => template);
  server.on('PATCH /templates/:id', () => template);
  server.on('DELETE /templates/:id', () => undefined);
  return server;
}

async function renderEditor(params: object = { templateId: template.id }) {
  const app = await renderScreen(TemplateEditorScreen, { server: createServer(), params });
  await screen.findByLabelText('Step 1');
  return app;
}

describe('TemplatesScreen', () => {
  it('summarizes each template', async () => {
    await renderScreen(TemplatesScreen, { server: createServer() });

    expect(await screen.findByText('2 steps · 1 review · 3h budget')).toBeVisible();
  });

  it('finds a template by its tax form', async () => {
    const partnership: Template = {
      ...template,
      id: 'other-id',
      name: 'Partnership',
      taxForm: '1065',
    };
    await renderScreen(TemplatesScreen, { server: createServer([template, partnership]) });
    await screen.findByText('Monthly close');

    await fillFields({ 'Search templates': '1065' });

    expect(screen.getByText('Partnership')).toBeVisible();
    expect(screen.queryByText('Monthly close')).toBeNull();
  });

  it('offers to create the first template', async () => {
    const app = await renderScreen(TemplatesScreen, { server: createServer([]) });

    await pressButton('Create template');

    expect(app.getCurrentRoute()?.name).toBe('TemplateEditor');
  });
});

describe('TemplateEditorScreen', () => {
  it('creates a template with a budget and a review step', async () => {
    const { server } = await renderEditor({});
    await fillFields({ Name: 'Sales tax', 'Time budget': '1:30', 'Step 1': 'Prepare' });
    await pressButton('Add step');
    await fillFields({ 'Step 2': 'Check' });
    await act(async () =>
      fireEvent.press(screen.getByRole('switch', { name: 'Step 2 needs review' })),
    );

    await pressButton('Save template');

    expect(server.getRequests('POST /templates')[0]?.body).toMatchObject({
      name: 'Sales tax',
      budgetMinutes: 90,
      steps: [
        { title: 'Prepare', needsReview: false },
        { title: 'Check', needsReview: true },
      ],
    });
  });

  it('sends only the steps after they were reordered', async () => {
    const { server } = await renderEditor();
    await pressButton('Options for step 2');
    await pressButton('Move up');

    await pressButton('Save template');

    expect(server.getRequests('PATCH /templates/:id')[0]?.body).toEqual({
      steps: [reviewStep, collectStep],
    });
  });

  it('does not remove the only step', async () => {
    await renderEditor({});

    await pressButton('Options for step 1');

    expect(screen.getByRole('button', { name: /^Remove step/ })).toBeDisabled();
  });

  it.each([
    ['Name', ' ', 'Enter a name.'],
    ['Time budget', 'soon', 'Enter a time such as 2h 30m.'],
    ['Step 2', '', 'Name this step, or remove it.'],
    ['Step 1', 'Ask about 123-45-6789', FULL_TAX_ID_MESSAGE],
  ])('refuses %s "%s"', async (label, text, expectedError) => {
    await renderEditor();
    await fillFields({ [label]: text });

    await pressButton('Save template');

    expect(await screen.findByText(expectedError)).toBeVisible();
  });

  it('keeps the edits when the save fails', async () => {
    const { server } = await renderEditor();
    server.fail('PATCH /templates/:id', 500, 'internal_error');
    await fillFields({ Name: 'Quarterly close' });

    await pressButton('Save template');

    expect(await screen.findByRole('alert')).toBeVisible();
    expect(screen.getByLabelText('Name')).toHaveDisplayValue('Quarterly close');
  });

  it('cannot be saved offline', async () => {
    const app = await renderEditor();

    await app.goOffline();

    expect(screen.getByRole('button', { name: 'Save template' })).toBeDisabled();
  });

  it('asks before discarding edits', async () => {
    const app = await renderEditor();
    await fillFields({ Name: 'Quarterly close' });

    await pressButton('Back');
    expect(app.getCurrentRoute()?.name).toBe('TemplateEditor');
    await pressButton('Discard');

    expect(app.getCurrentRoute()?.name).toBe('Previous');
  });

  it('leaves without a question after a save', async () => {
    const app = await renderEditor();
    await fillFields({ Name: 'Quarterly close' });

    await pressButton('Save template');

    expect(app.getCurrentRoute()?.name).toBe('Previous');
  });

  describe('when the user goes back during a save', () => {
    async function leaveDuringSave(respond: () => unknown) {
      const app = await renderEditor();
      const delay = createDeferred();
      app.server.on('PATCH /templates/:id', () => delay.promise.then(respond));
      await fillFields({ Name: 'Quarterly close' });
      await pressButton('Save template');
      await pressButton('Back');
      await actAndFlush(() => app.navigation.navigate('Templates'));
      await actAndFlush(delay.resolve);
      return app;
    }

    it('does not close the screen that is then in front', async () => {
      const app = await leaveDuringSave(() => template);

      expect(app.getCurrentRoute()?.name).toBe('Templates');
    });

    it('reports a failure', async () => {
      await leaveDuringSave(() => Promise.reject(new FakeServerError(500, 'internal_error')));

      expect(screen.getByText(/^Not saved\. The server ran into a problem/)).toBeOnTheScreen();
    });
  });

  it('saves a duplicate as a new template', async () => {
    const { server } = await renderEditor();
    await pressButton('Template options');
    await pressButton(/^Duplicate/);

    await pressButton('Save template');

    expect(server.getRequests('POST /templates')[0]?.body).toMatchObject({
      name: 'Monthly close (copy)',
      steps: template.steps,
    });
  });

  it('deletes an edited template after one confirmation', async () => {
    const app = await renderEditor();
    await fillFields({ Name: 'Quarterly close' });
    await pressButton('Template options');
    await pressButton('Delete template');

    await pressButton('Delete template');
    await act(flushPromises);

    expect(app.server.getRequests('DELETE /templates/:id')).toHaveLength(1);
    expect(app.getCurrentRoute()?.name).toBe('Previous');
  });

  it('keeps the input when another admin deletes the template', async () => {
    const { server, store } = await renderEditor();
    await fillFields({ Name: 'Quarterly close' });
    server.on('GET /templates', () => buildPage([]));

    await actAndFlush(() => store.dispatch(api.util.invalidateTags(['Template'])));

    await waitFor(() => expect(server.getRequests('GET /templates')).toHaveLength(2));
    expect(screen.getByLabelText('Name')).toHaveDisplayValue('Quarterly close');
  });

  it('says when the template no longer exists', async () => {
    await renderScreen(TemplateEditorScreen, {
      server: createServer([]),
      params: { templateId: template.id },
    });

    expect(await screen.findByText('Not found.')).toBeVisible();
  });
});
