import type {RoutineScore} from '@chalkmark/contract';
import ClipboardPen from 'lucide-react-native/icons/clipboard-pen';
import Scale from 'lucide-react-native/icons/scale';
import ScrollText from 'lucide-react-native/icons/scroll-text';
import Smartphone from 'lucide-react-native/icons/smartphone';
import {memo, type PropsWithChildren, type ReactElement} from 'react';
import {ScrollView} from 'react-native';
import {Banner} from 'components/Banner';
import {Button} from 'components/Button';
import {Row} from 'components/Row';
import type {RoutineIndex} from 'data/queries/routineIndex';
import {useTranslation} from 'i18n';
import {useTheme} from 'theme';
import {ApparatusCard} from './ApparatusCard';
import {OpenItemList} from './OpenItemList';
import {useDashboardViewModel} from './useDashboardViewModel';

const SCENE_LINKS = [
  {scene: 'PaperEntry', icon: ClipboardPen, labelKey: 'paperEntry.title'},
  {scene: 'AuditLog', icon: ScrollText, labelKey: 'audit.title'},
  {scene: 'JudgeReport', icon: Scale, labelKey: 'judgeReport.title'},
] as const;

/** Scrolls horizontally on a phone, where wrapping would push the grid off the screen. */
function OverflowRow({children}: PropsWithChildren): ReactElement {
  const {isPhone} = useTheme();
  const row = (
    <Row align="stretch" canWrap={!isPhone}>
      {children}
    </Row>
  );
  return isPhone ? <ScrollView horizontal>{row}</ScrollView> : row;
}

function DashboardView({
  scores,
}: {
  scores: RoutineIndex<RoutineScore> | null;
}): ReactElement {
  const {t, formatTime} = useTranslation();
  const viewModel = useDashboardViewModel(scores);
  return (
    <>
      <OverflowRow>
        {SCENE_LINKS.map(({scene, icon, labelKey}) => (
          <Button
            key={scene}
            isCompact
            icon={icon}
            label={t(labelKey)}
            onPress={() => viewModel.openScene(scene)}
          />
        ))}
      </OverflowRow>
      {viewModel.rejectedSlipCount > 0 && (
        <Banner
          tone="error"
          message={t('progress.openItems.paperSlips', {
            count: viewModel.rejectedSlipCount,
          })}
          action={{
            label: t('paperEntry.review'),
            onPress: () => viewModel.openScene('PaperEntry'),
          }}
        />
      )}
      {viewModel.deviceReplacements.map(({id, label, replacedAt}) => (
        <Banner
          key={id}
          icon={Smartphone}
          message={t('progress.apparatus.deviceReplaced', {
            label,
            time: formatTime(replacedAt),
          })}
        />
      ))}
      <OpenItemList items={viewModel.openItems} />
      <OverflowRow>
        {viewModel.apparatusStates.map(state => (
          <ApparatusCard key={state.apparatus.id} {...state} />
        ))}
      </OverflowRow>
    </>
  );
}

export const Dashboard = memo(DashboardView);
