import type {ReactElement} from 'react';
import type {HeaderProps} from 'components/Header';
import {useProgram} from 'scenes/shared/program/ProgramProvider';
import {LiveHeader} from './LiveHeader';

/** A live header that names the competition under the scene's title. */
export function CompetitionHeader(
  props: Pick<HeaderProps, 'title' | 'actions'>,
): ReactElement {
  const {competition} = useProgram();
  return <LiveHeader {...props} subtitle={competition.name} />;
}
