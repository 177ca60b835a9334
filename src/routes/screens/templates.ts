import { TemplateEditorScreen } from '../../pages/templates/TemplateEditorScreen';
import { TemplatesScreen } from '../../pages/templates/TemplatesScreen';
import type { AreaScreens } from '../types';

export const templatesScreens: AreaScreens = {
  admin: { Templates: TemplatesScreen, TemplateEditor: TemplateEditorScreen },
};
