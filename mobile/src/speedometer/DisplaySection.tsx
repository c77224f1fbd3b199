import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { LinkRow } from '../components/ListRow';
import { Section } from '../components/Section';
import { ColorsRow } from '../displayColors/ColorsRow';
import { useSettings } from '../settings/useSettings';
import { getLayoutPair } from './layouts/layouts';

export function DisplaySection(): ReactElement {
  const { layoutId } = useSettings();
  return (
    <Section title="Display">
      <LinkRow
        icon="grid-outline"
        label="Layouts"
        caption="Portrait and landscape"
        value={getLayoutPair(layoutId).portrait.name}
        onPress={() => router.navigate('/settings/layouts')}
      />
      <ColorsRow />
    </Section>
  );
}
