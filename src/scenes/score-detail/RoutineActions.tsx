import {listMarkedFields} from '@chalkmark/scoring';
import {compact} from 'es-toolkit';
import ArrowLeftRight from 'lucide-react-native/icons/arrow-left-right';
import MoveRight from 'lucide-react-native/icons/move-right';
import type {ReactElement} from 'react';
import {Button} from 'components/Button';
import {Row} from 'components/Row';
import {Section} from 'components/Section';
import {STATUS_APPEARANCES} from 'components/StatusPill';
import {useTranslation} from 'i18n';
import type {ScoreDetailViewModel} from './useScoreDetailViewModel';

const ICONS = {
  dispute: STATUS_APPEARANCES.disputed.icon,
  move: MoveRight,
  swap: ArrowLeftRight,
  zero: STATUS_APPEARANCES.zero.icon,
  didNotStart: STATUS_APPEARANCES.didNotStart.icon,
};

export function RoutineActions({
  viewModel: {routine, isAdmin, setDraft},
}: {
  viewModel: ScoreDetailViewModel;
}): ReactElement {
  const {t} = useTranslation();
  const {version = 0, outcome = 'judged', fields = {}} = routine ?? {};
  const canTransfer = isAdmin && listMarkedFields(fields).length > 0;
  const drafts = compact([
    routine?.status !== 'disputed' && ({kind: 'dispute'} as const),
    outcome !== 'zero' && ({kind: 'zero'} as const),
    outcome !== 'didNotStart' && ({kind: 'didNotStart'} as const),
    canTransfer && ({kind: 'move', version} as const),
    canTransfer && ({kind: 'swap', version} as const),
  ]);
  return (
    <Section title={t('scoreDetail.wholeRoutine')}>
      <Row canWrap>
        {drafts.map(draft => (
          <Button
            key={draft.kind}
            isCompact
            icon={ICONS[draft.kind]}
            label={t(`scoreDetail.dialogs.${draft.kind}.title`)}
            onPress={() => setDraft(draft)}
          />
        ))}
      </Row>
    </Section>
  );
}
