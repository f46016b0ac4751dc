import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import Layers from 'lucide-react-native/icons/layers';
import UsersRound from 'lucide-react-native/icons/users-round';
import type {ReactElement} from 'react';
import {ListRow} from 'components/ListRow';
import {Section} from 'components/Section';
import {Stack} from 'components/Stack';
import {useTranslation} from 'i18n';
import {useSceneNavigation} from 'scenes/routes';
import {useProgram} from 'scenes/shared/ProgramProvider';

const LINKS = [
  {scene: 'Categories', topic: 'categories', icon: Layers},
  {scene: 'Schedule', topic: 'schedule', icon: CalendarClock},
  {scene: 'Teams', topic: 'teams', icon: UsersRound},
] as const;

export function SetupLinks(): ReactElement {
  const {t} = useTranslation();
  const navigation = useSceneNavigation();
  const competitionId = useProgram().competition.id;
  return (
    <Section
      title={t('panels.links.title')}
      description={t('panels.links.description')}>
      <Stack gap="sm">
        {LINKS.map(({scene, topic, icon}) => (
          <ListRow
            key={scene}
            icon={icon}
            title={t(`${topic}.title`)}
            subtitle={t(`panels.links.${topic}`)}
            onPress={() => navigation.navigate(scene, {competitionId})}
          />
        ))}
      </Stack>
    </Section>
  );
}
