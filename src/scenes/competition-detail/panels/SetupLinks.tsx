import type {ReactElement} from 'react';
import {ListRow} from 'components/ListRow';
import {Section} from 'components/Section';
import {Stack} from 'components/Stack';
import {useTranslation} from 'i18n';
import {SETUP_SCENES, useSceneLinks} from '../useSceneLinks';

export function SetupLinks(): ReactElement {
  const {t} = useTranslation();
  const links = useSceneLinks(SETUP_SCENES);
  return (
    <Section
      title={t('panels.links.title')}
      description={t('panels.links.description')}>
      <Stack gap="sm">
        {links.map(({scene, icon, label, onPress}) => (
          <ListRow
            key={scene}
            icon={icon}
            title={label}
            subtitle={t(`panels.links.${scene}`)}
            onPress={onPress}
          />
        ))}
      </Stack>
    </Section>
  );
}
