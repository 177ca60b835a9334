import type { StaticScreenProps } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';

import { EmptyState } from '../../components/EmptyState';
import { TaskSquare } from '../../components/icons';
import { QueryContent } from '../../components/QueryContent';
import { Screen } from '../../components/Screen';
import { useGetTemplatesQuery } from '../../services/templates';
import type { TemplateRouteParams } from './routeParams';
import { TemplateForm } from './TemplateForm';

export function TemplateEditorScreen({
  route,
}: StaticScreenProps<TemplateRouteParams['TemplateEditor']>): ReactElement {
  const { templateId, isCopy } = route.params ?? {};
  const { data: templates, error, refetch } = useGetTemplatesQuery();
  const listedTemplate = templates?.find(({ id }) => id === templateId);
  // The form stays open, with its input, if the template is deleted meanwhile.
  const [source, setSource] = useState(listedTemplate);
  if (listedTemplate && listedTemplate !== source) setSource(listedTemplate);

  if (source || templateId === undefined) return <TemplateForm source={source} isCopy={isCopy} />;
  return (
    <Screen title="Edit template">
      <QueryContent data={templates} error={error} onRetry={refetch}>
        {() => (
          <EmptyState
            icon={TaskSquare}
            tone="neutral"
            title="Not found."
            message="This template has been deleted."
          />
        )}
      </QueryContent>
    </Screen>
  );
}
