import type {ReactElement} from 'react';
import {Screen} from 'components/Screen';
import {TabLayout} from 'components/TabLayout';
import {useTranslation} from 'i18n';
import {COMPETITION_TABS, type SceneProps} from 'scenes/routes';
import {LiveHeader} from 'scenes/shared/LiveHeader';
import {useProgram} from 'scenes/shared/ProgramProvider';
import {TAB_DEFINITIONS} from './tabs';

export function CompetitionDetailScene({
  navigation,
  route,
}: SceneProps<'CompetitionDetail'>): ReactElement {
  const {t} = useTranslation();
  const {competition} = useProgram();
  const tab =
    COMPETITION_TABS.find(value => value === route.params.tab) ??
    (competition.status === 'live' ? 'progress' : 'start-list');
  const {Content} = TAB_DEFINITIONS[tab];
  return (
    <Screen
      layout="fill"
      width="wide"
      header={<LiveHeader title={competition.name} />}>
      <TabLayout
        label={t('competitions.tabsLabel')}
        tabs={COMPETITION_TABS.map(value => ({
          value,
          label: t(`competitions.tabs.${value}`),
          icon: TAB_DEFINITIONS[value].icon,
        }))}
        value={tab}
        onChange={value => navigation.setParams({tab: value})}>
        <Content />
      </TabLayout>
    </Screen>
  );
}
