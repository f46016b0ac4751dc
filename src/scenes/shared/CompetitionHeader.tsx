import type {ReactElement} from 'react';
import type {HeaderProps} from 'components/Header';
import {LiveHeader} from './LiveHeader';
import {useProgram} from './ProgramProvider';

/** A live header that names the competition under the scene's title. */
export function CompetitionHeader(
  props: Pick<HeaderProps, 'title' | 'actions'>,
): ReactElement {
  const {competition} = useProgram();
  return <LiveHeader {...props} subtitle={competition.name} />;
}
