export type TemplateRouteParams = {
  Templates: undefined;
  TemplateEditor: { templateId?: string } | undefined;
};
