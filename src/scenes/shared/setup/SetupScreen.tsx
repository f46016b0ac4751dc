import type {ReactElement} from 'react';
import {Screen, type ScreenProps} from 'components/Screen';
import {LiveHeader} from '../LiveHeader';
import {useProgram} from '../ProgramProvider';
import {ReadOnlyBanner} from './ReadOnlyBanner';

/** The frame of a scene that edits one part of the set-up. */
export function SetupScreen({
  title,
  ...screenProps
}: Omit<ScreenProps, 'header'> & {title: string}): ReactElement {
  const {competition} = useProgram();
  return (
    <Screen
      {...screenProps}
      header={
        <>
          <LiveHeader title={title} subtitle={competition.name} />
          <ReadOnlyBanner />
        </>
      }
    />
  );
}
