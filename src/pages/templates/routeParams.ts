export type TemplateRouteParams = {
  Templates: undefined;
  /** With `isCopy`, the editor creates a new template that starts as a copy of `templateId`. */
  TemplateEditor: { templateId?: string; isCopy?: boolean } | undefined;
};
