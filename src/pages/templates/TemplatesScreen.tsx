import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';

import { Add, TaskSquare } from '../../components/icons';
import { JOB_TYPE_APPEARANCE, JOB_TYPE_OPTIONS } from '../../components/jobAppearance';
import { List } from '../../components/List';
import { RoundButton } from '../../components/RoundButton';
import { Row } from '../../components/Row';
import { RowGroup } from '../../components/RowGroup';
import { Screen } from '../../components/Screen';
import { SearchField } from '../../components/SearchField';
import { SectionHeader } from '../../components/SectionHeader';
import { useIsCompact } from '../../components/useIsCompact';
import { formatCount } from '../../domain/plural';
import { matchesSearch } from '../../domain/search';
import { type Template, useGetTemplatesQuery } from '../../services/templates';
import { describeTemplate } from './describeTemplate';

interface TemplateGroup {
  title: string;
  templates: Template[];
}

function groupTemplates(templates: Template[], search: string): TemplateGroup[] {
  const matches = templates.filter(({ name, taxForm }) => matchesSearch(search, [name, taxForm]));
  return JOB_TYPE_OPTIONS.map(({ value, label }) => ({
    title: label,
    templates: matches.filter(({ jobType }) => jobType === value),
  })).filter((group) => group.templates.length > 0);
}

export function TemplatesScreen(): ReactElement {
  const navigation = useNavigation();
  const { data: templates, error, refetch } = useGetTemplatesQuery();
  const [search, setSearch] = useState('');
  const isCompact = useIsCompact();
  const openNewTemplate = (): void => navigation.navigate('TemplateEditor');

  return (
    <Screen
      title="Templates"
      subtitle={templates && formatCount(templates.length, 'template')}
      actions={
        <RoundButton icon={Add} label="New template" variant="primary" onPress={openNewTemplate} />
      }
      toolbar={
        <SearchField placeholder="Search templates" value={search} onChangeText={setSearch} />
      }
      scrollable={false}
    >
      <List
        items={templates && groupTemplates(templates, search)}
        keyExtractor={(group) => group.title}
        renderItem={(group) => (
          <>
            <SectionHeader title={group.title} />
            <RowGroup>
              {group.templates.map((template) => (
                <Row
                  key={template.id}
                  title={template.name}
                  subtitle={describeTemplate(template)}
                  icon={JOB_TYPE_APPEARANCE[template.jobType].icon}
                  tone="accent"
                  trailing={isCompact ? null : undefined}
                  onPress={() => navigation.navigate('TemplateEditor', { templateId: template.id })}
                />
              ))}
            </RowGroup>
          </>
        )}
        error={error}
        onRefresh={refetch}
        onClearFilters={search === '' ? undefined : () => setSearch('')}
        empty={{
          icon: TaskSquare,
          title: 'No templates yet',
          message:
            'A template lays out the steps of a job, so every job of its kind runs the same way.',
          action: { label: 'Create template', icon: Add, onPress: openNewTemplate },
        }}
      />
    </Screen>
  );
}
